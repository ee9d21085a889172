import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import type { Moment } from '@/types/time';

import { clockTime } from './clockTime';
import { wallMs } from './moments';

const OFFSET_PATTERN = /(Z|[+-]\d\d:\d\d)$/;
const YEAR_CHECK = z.refine<string>(
  (text) => /^(19|20)/.test(text),
  'Its year must be from 1900 to 2099.'
);

/** As in "2026-10-05T12:50:00+02:00". */
export function isoOf(moment: Moment): string {
  const wall = new Date(wallMs(moment)).toISOString().replace(/(\.000)?Z$/, '');
  const sign = moment.offsetMinutes < 0 ? '-' : '+';
  return wall + sign + clockTime(Math.abs(moment.offsetMinutes));
}

/** Rewrites a space separator, omitted seconds and a "+0200" offset to the RFC 3339 form. */
function normaliseTimestamp(text: string): string {
  return text
    .trim()
    .replace(' ', 'T')
    .replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00')
    .replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

/** Parses an ISO 8601 timestamp, which must have a UTC offset. */
export const momentSchema = z
  .string()
  .transform(normaliseTimestamp)
  .pipe(z.iso.datetime({ offset: true }).check(YEAR_CHECK))
  .transform((text): Moment => {
    const epochMs = Date.parse(text);
    const localMs = Date.parse(text.replace(OFFSET_PATTERN, 'Z'));
    return { epochMs, offsetMinutes: (localMs - epochMs) / millisecondsInMinute };
  });

export const daySchema = z.iso.date().check(YEAR_CHECK);
