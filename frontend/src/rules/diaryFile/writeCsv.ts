import Papa from 'papaparse';

import { clockTime } from '../clockTime';
import { dayOf } from '../days';
import { isoOf } from '../isoTime';
import { minuteOfDay } from '../moments';
import { type ExportContents, isMoment, UNEXPORTED_FIELDS } from './exportContents';
import { type ListName, RECORD_NAMES } from './format';

type Fields = Record<string, unknown>;

/** A record's other fields share one last column, so the table stays narrow and loses nothing. */
const COLUMNS = [
  ...['record', 'day', 'time', 'name', 'grams', 'level', 'fodmapGroups', 'type', 'severity'],
  ...['note', 'bristol', 'blood', 'mucus', 'ml', 'dose', 'mood', 'stress', 'score'],
  ...['value', 'unit', 'start', 'end', 'text', 'at', 'id'],
];
const NOT_DETAILS = new Set([...COLUMNS, ...UNEXPORTED_FIELDS]);

/** Papa's own pattern misses a formula that runs over more than one line. */
const FORMULA = /^(\s*[=+\-@]|[\t\r])/;

function formatCell(value: unknown): unknown {
  if (isMoment(value)) return isoOf(value);
  if (Array.isArray(value)) return value.map(formatCell).join(', ');
  return typeof value === 'object' && value !== null ? `(${detailsOf(value)})` : value;
}

function detailsOf(fields: object): string {
  return Object.entries(fields)
    .filter(([field, value]) => !NOT_DETAILS.has(field) && String(value ?? '') !== '')
    .map(([field, value]) => `${field}: ${formatCell(value)}`)
    .join('; ');
}

/** A meal's row is followed by one for each ingredient, with the meal's day, time and id. */
function rowsOf(record: string, fields: Fields, dayStartHour: number): Fields[] {
  const { id, date, eatenAt, at = eatenAt, body, text = body, items = [], ...rest } = fields;
  const place = isMoment(at)
    ? { id, at, day: dayOf(at, dayStartHour), time: clockTime(minuteOfDay(at)) }
    : { id, day: date };
  const ingredients = (items as Fields[]).map(({ label, ...item }) => ({ ...item, name: label }));
  return [
    { ...rest, ...place, record, text },
    ...ingredients.map((ingredient) => ({ ...ingredient, ...place, record: 'ingredient' })),
  ];
}

function linesOf(rows: unknown[][]): string {
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;
}

/** One table of everything, a record at a time. */
export function* writeCsv({ settings, lists }: ExportContents): Generator<string> {
  const write = (record: string, fields: object): string =>
    linesOf(
      rowsOf(record, { ...fields }, settings.dayStartHour).map((row) => [
        ...COLUMNS.map((column) => formatCell(row[column])),
        detailsOf(row),
      ])
    );

  // The mark is how a spreadsheet knows that the text is UTF-8.
  yield Papa.BYTE_ORDER_MARK + linesOf([[...COLUMNS, 'details']]);
  for (const [list, records] of Object.entries(lists)) {
    for (const one of records) {
      yield write(RECORD_NAMES[list as ListName], typeof one === 'string' ? { date: one } : one);
    }
  }
  yield write('settings', settings);
}
