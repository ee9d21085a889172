import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import type { Moment } from '@/types/time';

import { clockTime } from './clockTime';
import { wallMs } from './moments';

const ZONE = /(Z|[+-]\d\d:\d\d)$/;

/** As in "2026-10-05T12:50:00+02:00". */
export function isoOf(moment: Moment): string {
  const wall = new Date(wallMs(moment)).toISOString().replace(/(\.000)?Z$/, '');
  const sign = moment.offsetMinutes < 0 ? '-' : '+';
  return wall + sign + clockTime(Math.abs(moment.offsetMinutes));
}

/** Reads what `isoOf` writes. */
export const momentSchema = z.iso
  .datetime({ offset: true, error: 'It is not a real date and time with a UTC offset.' })
  .transform((text): Moment => {
    const epochMs = Date.parse(text);
    const wall = Date.parse(text.replace(ZONE, 'Z'));
    return { epochMs, offsetMinutes: (wall - epochMs) / millisecondsInMinute };
  });
