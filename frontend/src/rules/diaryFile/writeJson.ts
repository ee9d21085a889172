import { isoOf } from '../isoTime';
import { type ExportContents, isMoment, UNEXPORTED_FIELDS } from './exportContents';
import { FORMAT_VERSION } from './format';

function jsonOf(record: unknown): string {
  return JSON.stringify(record, (field, value: unknown) => {
    if (UNEXPORTED_FIELDS.includes(field)) return undefined;
    return isMoment(value) ? isoOf(value) : value;
  });
}

/** The file's text, a record at a time. Each record has a line to itself. */
export function* writeJson({ exportedAt, settings, lists }: ExportContents): Generator<string> {
  yield `{"formatVersion":${FORMAT_VERSION},\n"exportedAt":${jsonOf(exportedAt)}`;
  yield `,\n"settings":${jsonOf(settings)}`;
  for (const [name, records] of Object.entries(lists)) {
    yield `,\n"${name}":[`;
    for (const [index, record] of records.entries()) {
      yield `${index > 0 ? ',' : ''}\n${jsonOf(record)}`;
    }
    yield ']';
  }
  yield '}\n';
}
