import escapeHtml from 'escape-html';

/** Markup that is already escaped. */
export interface Html {
  readonly markup: string;
}

/** As in JSX, `false`, `null` and `undefined` render nothing. */
export type Content = Html | string | number | false | null | undefined | Content[];

function serialiseContent(content: Content): string {
  if (Array.isArray(content)) return content.map(serialiseContent).join('');
  if (typeof content === 'string') return escapeHtml(content);
  if (typeof content === 'number') return String(content);
  return content ? content.markup : '';
}

/** Template tag that escapes every interpolated string, so user input is never parsed as markup. */
export function html(literals: TemplateStringsArray, ...values: Content[]): Html {
  const fragments = literals.map((literal, index) => literal + serialiseContent(values[index]));
  return { markup: fragments.join('') };
}

export function joinContent(items: Content[], separator: string): Content[] {
  return items.map((item, index) => [index > 0 && separator, item]);
}
