import type { z } from 'zod';

import { DiaryFileError } from './fileErrors';

const LONGEST_QUOTE = 40;

const FIELD_NAMES: Record<string, string> = {
  at: 'time',
  eatenAt: 'time',
  startedAt: 'time',
  createdAt: 'time',
  items: 'ingredient list',
  grams: 'amount in grams',
  ml: 'amount in ml',
  bristol: 'Bristol type',
  waterGoalMl: 'water goal in ml',
};

const EXPECTED: Record<string, string> = {
  string: 'text',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
  object: 'a record',
  date: 'a real date, written like 2027-01-31',
  time: 'a time such as 08:30',
  datetime: 'a real date and time with its UTC offset, written like 2027-01-31T08:30:00+01:00',
};

/** In a file, null is another way to leave a field out. */
function withoutNulls(value: unknown, depth = 3): unknown {
  if (depth === 0 || value === null || typeof value !== 'object') return value;
  if (Array.isArray(value)) return value.map((member) => withoutNulls(member, depth - 1));
  const fields = Object.entries(value).filter(([, field]) => field !== null);
  return Object.fromEntries(fields.map(([key, field]) => [key, withoutNulls(field, depth - 1)]));
}

function subjectAt(path: PropertyKey[]): string {
  const field = path.filter((key) => typeof key === 'string').at(-1);
  if (!field) return 'it';
  const name = FIELD_NAMES[field] ?? field.replace(/[A-Z]/g, ' $&').toLowerCase();
  const item = path[0] === 'items' && path.length > 1 && `ingredient ${Number(path[1]) + 1}`;
  if (!item) return `the ${name}`;
  return path.length > 2 ? `the ${name} of ${item}` : item;
}

function quote(value: unknown): string {
  const text = typeof value === 'number' ? String(value) : JSON.stringify(value);
  return text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text;
}

function ruleBrokenIn(issue: z.core.$ZodIssue): string {
  switch (issue.code) {
    case 'invalid_type':
    case 'invalid_format':
      return `It must be ${EXPECTED['expected' in issue ? issue.expected : issue.format] ?? 'of another kind'}.`;
    case 'invalid_value':
      return `It must be one of: ${issue.values.join(', ')}.`;
    case 'too_big':
      return `${issue.origin === 'string' || issue.origin === 'array' ? 'Its length' : 'It'} must be ${issue.maximum} or less.`;
    case 'too_small':
      return `${issue.origin === 'string' || issue.origin === 'array' ? 'Its length' : 'It'} must be ${issue.minimum} or more.`;
    default:
      return issue.message;
  }
}

/** Refuses the file, naming the place and the cause, unless the record fits its schema. */
export function readRecord<Value>(record: unknown, schema: z.ZodType<Value>, place: string): Value {
  const { data, error } = schema.safeParse(withoutNulls(record));
  const [issue] = error?.issues ?? [];
  if (!issue) return data as Value;

  const found = issue.path.reduce<unknown>((parent, key) => Object(parent)[key], record) ?? null;
  const fault = found === null ? 'missing.' : `${quote(found)}. ${ruleBrokenIn(issue)}`;
  throw new DiaryFileError(
    `This file has a fault in ${place}: ${subjectAt(issue.path)} is ${fault}`
  );
}
