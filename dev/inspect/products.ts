import { parseDumpLine } from '@tumwell/backend/adapters/dump/parseDumpLine';
import { readLines } from '@tumwell/backend/adapters/dump/readLines';
import { classifyLabel } from '@tumwell/backend/api/labels/classifyLabel';

function inspectLine(line: string): object {
  const { record, error } = parseDumpLine(line);
  if (!record) return { error: `The line is not a product record: ${error}.` };
  const { name, label } = record.product;
  return { code: record.code, name, ...classifyLabel(label, name) };
}

export async function* inspectProducts(paths: string[]): AsyncIterable<unknown> {
  for (const path of paths) {
    for await (const line of readLines(path)) {
      if (line) yield inspectLine(line);
    }
  }
}
