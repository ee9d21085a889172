import hash from '@emotion/hash';
import { z } from 'zod';

import type { Moment } from '@/types/time';
import type { Work } from '@/types/work';

import { hoursBetween } from '../moments';

interface Identified {
  id: string;
  /** Records of different kinds may share an id. */
  kind?: string;
}

/** What tells two records with one id apart. */
export interface Likeness<Value> {
  timeOf(record: Value): Moment;
  /** The fields to compare, at any depth. */
  fields: string[];
}

interface Match<Value> {
  added: Value[];
  editedCount: number;
}

const FURTHEST_MOVE_HOURS = 24;
const UUID = z.uuid();

/**
 * Finds the file's records that the phone lacks. The app's own ids are UUIDs, but a file from
 * elsewhere may call many things "1". A record whose id is taken by a different one gets an id made
 * from its content, so it is kept, and is recognised the next time.
 */
export function* matchById<Value extends Identified>(
  inFile: Value[],
  onPhone: Value[],
  { timeOf, fields }: Likeness<Value>
): Work<Match<Value>> {
  const keyOf = ({ kind = '', id }: Identified): string => `${kind} ${id}`;
  const detailsOf = (record: Value): string => JSON.stringify(record, fields);
  const contentOf = (record: Value): string => timeOf(record).epochMs + detailsOf(record);

  function isEditOf(stored: Value, record: Value): boolean {
    const hoursApart = Math.abs(hoursBetween(timeOf(stored), timeOf(record)));
    const wasMoved = hoursApart < FURTHEST_MOVE_HOURS && detailsOf(stored) === detailsOf(record);
    return hoursApart === 0 || wasMoved || UUID.safeParse(record.id).success;
  }

  const stored = new Map<string, Value>();
  for (const record of onPhone) {
    stored.set(keyOf(record), record);
    yield;
  }

  const added = new Map<string, Value>();
  let editedCount = 0;
  for (const record of inFile) {
    const key = keyOf(record);
    const namesake = stored.get(key) ?? added.get(key);
    if (!namesake) added.set(key, record);
    yield;
    if (!namesake || contentOf(namesake) === contentOf(record)) continue;

    const id = `${record.id}@${timeOf(record).epochMs}-${hash(detailsOf(record))}`;
    const renamed = { ...record, id };
    if (stored.has(keyOf(renamed))) continue;
    if (stored.has(key) && isEditOf(namesake, record)) editedCount += 1;
    else added.set(keyOf(renamed), renamed);
  }
  return { added: [...added.values()], editedCount };
}

/** For records that have a natural key, such as a date. */
export function missingByKey<Value>(
  inFile: Value[],
  onPhone: Value[],
  keyOf: (record: Value) => string
): Value[] {
  const taken = new Set(onPhone.map(keyOf));
  return inFile.filter((record) => !taken.has(keyOf(record)) && taken.add(keyOf(record)));
}
