const MAX_NAME_LENGTH = 40;

/** Truncates and quotes user-typed `text` on one line, so it cannot imitate a summary field. */
export function quoteUserText(text: string): string {
  const singleLine = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  const codePoints = [...singleLine.replaceAll('"', "'")];
  return `"${codePoints.slice(0, MAX_NAME_LENGTH).join('')}"`;
}

/** Joins the leading `parts` that fit in `maxLength`, and appends the count of omitted parts. */
export function joinWithinLength(parts: string[], separator: string, maxLength: number): string {
  const includedParts: string[] = [];
  let length = 0;
  for (const part of parts) {
    length += part.length + separator.length;
    if (length > maxLength) break;
    includedParts.push(part);
  }
  const omittedCount = parts.length - includedParts.length;
  if (omittedCount > 0) includedParts.push(`${omittedCount} not listed`);
  return includedParts.join(separator);
}
