import { calendarDateOf, rangeEnding, shiftDay } from '@/rules/days';
import { dateOf, isInRange, kindOf } from '@/rules/health/samples';
import { summarise } from '@/rules/health/summarise';
import type { Database } from '@/services/database/database';
import { replaceSyncedSamples, selectSyncedSamples } from '@/services/database/healthRepository';
import { replaceLastRead, selectLastReads } from '@/services/database/healthSyncRepository';
import type { Ports } from '@/services/ports';
import type { HealthKind, HealthSample, KindOutcome } from '@/types/health';
import type { DayRange, Moment } from '@/types/time';

export const FIRST_READ_DAYS = 90;
/** Read again by each sync, to pick up late, changed and deleted samples. */
const TRAILING_DAYS = 7;
/** Health Connect hides records from 30 days before the grant, so an older absence is no deletion. */
const DELETION_WINDOW_DAYS = 28;

export interface SyncContext {
  db: Database;
  ports: Pick<Ports, 'health' | 'clock'>;
  signal: AbortSignal;
}

interface SampleDiff {
  current: HealthSample[];
  /** Stored samples that the health store has since changed or deleted. */
  stale: HealthSample[];
  hasChanges: boolean;
}

/** Ignores UTC offsets: HealthKit reports old samples in the phone's current time zone. */
function isSameSample(a: HealthSample, b: HealthSample): boolean {
  return a.id === b.id && a.value === b.value && a.end.epochMs === b.end.epochMs;
}

async function diffSamples(
  { db, ports }: SyncContext,
  kind: HealthKind,
  { from, to }: DayRange
): Promise<SampleDiff> {
  // The sleep dated `from` starts on the previous date.
  const paddedRange = { from: shiftDay(from, -1), to };
  const readings = await ports.health.read(kind, paddedRange);
  const synced = await db.read((sql) => selectSyncedSamples(sql, paddedRange));
  const stored = synced.filter((sample) => kindOf(sample) === kind);
  const isRequested = (sample: HealthSample): boolean =>
    dateOf(sample) >= from && dateOf(sample) <= to;

  const current = summarise(readings.filter(isInRange))
    .map((sample) => stored.find((existing) => isSameSample(existing, sample)) ?? sample)
    .filter((sample) => isRequested(sample) && isInRange(sample));
  const deletionWindowStart = shiftDay(to, -DELETION_WINDOW_DAYS);
  const stale = stored.filter(
    (sample) =>
      !current.includes(sample) && isRequested(sample) && dateOf(sample) >= deletionWindowStart
  );
  const hasChanges = stale.length > 0 || current.some((sample) => !stored.includes(sample));
  return { current, stale, hasChanges };
}

async function getReadRange(
  { db, ports }: SyncContext,
  kind: HealthKind,
  now: Moment
): Promise<DayRange> {
  const today = calendarDateOf(now);
  const lastReadMs = (await db.read(selectLastReads))[kind];
  if (lastReadMs === undefined) return rangeEnding(today, FIRST_READ_DAYS);
  // `lastReadMs` is in the future after the clock has been set back.
  const lastReadDate = calendarDateOf(ports.clock.at(Math.min(lastReadMs, now.epochMs)));
  return { from: shiftDay(lastReadDate, -TRAILING_DAYS), to: today };
}

/** Updates the stored samples of `kind`. Rejects when the read fails; an empty read changes nothing. */
export async function syncKind(context: SyncContext, kind: HealthKind): Promise<KindOutcome> {
  const { db, ports, signal } = context;
  const now = ports.clock.now();
  const range = await getReadRange(context, kind, now);

  let diff = await diffSamples(context, kind, range);
  // Revoked access also reads as empty. Older samples prove that the stale ones were deleted.
  if (diff.current.length === 0 && diff.stale.length > 0) {
    diff = await diffSamples(context, kind, rangeEnding(range.to, FIRST_READ_DAYS));
  }
  const { current, stale, hasChanges } = diff;
  if (current.length === 0) return 'empty';

  try {
    await db.write(hasChanges ? ['health'] : [], async (sql) => {
      if (signal.aborted) return;
      if (hasChanges) await replaceSyncedSamples(sql, current, stale);
      await replaceLastRead(sql, kind, now.epochMs);
    });
    return 'read';
  } catch {
    return 'unsaved';
  }
}
