import { calendarDateOf, rangeEnding, shiftDay } from '@/rules/days';
import { dateOf, isInRange, kindOf } from '@/rules/health/samples';
import { summarise } from '@/rules/health/summarise';
import type { Database } from '@/services/database/database';
import { replaceSyncedSamples, selectSyncedSamples } from '@/services/database/healthRepository';
import { replaceLastRead, selectLastReads } from '@/services/database/healthSyncRepository';
import type { Ports } from '@/services/ports';
import type { HealthKind, HealthSample, KindOutcome } from '@/types/health';
import type { DayRange } from '@/types/time';

export const FIRST_READ_DAYS = 90;
/** Read again at each sync, for samples that came late, changed or were deleted. */
const TRAILING_DAYS = 7;
/** Health Connect hides what is 30 days older than the grant, and hidden is not deleted. */
const ALWAYS_VISIBLE_DAYS = 28;

export interface SyncContext {
  db: Database;
  ports: Pick<Ports, 'health' | 'clock'>;
  signal: AbortSignal;
}

/** A store may give old times in the phone's new zone. A night stays where it was slept. */
function isUnchanged(a: HealthSample, b: HealthSample): boolean {
  return a.id === b.id && a.value === b.value && a.end.epochMs === b.end.epochMs;
}

/** What the store has in the range now, and the samples from it that it no longer has. */
async function compareWithStore(
  { db, ports }: SyncContext,
  kind: HealthKind,
  { from, to }: DayRange
): Promise<{ current: HealthSample[]; gone: HealthSample[]; hasNews: boolean }> {
  // The first date's night began the evening before.
  const withEve = { from: shiftDay(from, -1), to };
  const readings = await ports.health.read(kind, withEve);
  const synced = await db.read((sql) => selectSyncedSamples(sql, withEve));
  const stored = synced.filter((sample) => kindOf(sample) === kind);
  const isAskedFor = (sample: HealthSample): boolean =>
    dateOf(sample) >= from && dateOf(sample) <= to;

  const current = summarise(readings.filter(isInRange))
    .map((sample) => stored.find((old) => isUnchanged(old, sample)) ?? sample)
    .filter((sample) => isAskedFor(sample) && isInRange(sample));
  const visibleFrom = shiftDay(to, -ALWAYS_VISIBLE_DAYS);
  const gone = stored.filter(
    (old) => !current.includes(old) && isAskedFor(old) && dateOf(old) >= visibleFrom
  );
  const hasNews = gone.length > 0 || current.some((sample) => !stored.includes(sample));
  return { current, gone, hasNews };
}

/** Brings one kind up to date. It rejects when the read fails, and an empty read changes nothing. */
export async function syncKind(context: SyncContext, kind: HealthKind): Promise<KindOutcome> {
  const { db, ports, signal } = context;
  const now = ports.clock.now();
  const history = rangeEnding(calendarDateOf(now), FIRST_READ_DAYS);
  const { [kind]: lastReadMs } = await db.read(selectLastReads);
  const from = lastReadMs
    ? shiftDay(calendarDateOf(ports.clock.at(Math.min(lastReadMs, now.epochMs))), -TRAILING_DAYS)
    : history.from;

  let found = await compareWithStore(context, kind, { from, to: history.to });
  // Withdrawn access also reads as empty. Older samples prove that these really were deleted.
  if (found.current.length === 0 && found.gone.length > 0) {
    found = await compareWithStore(context, kind, history);
  }
  const { current, gone, hasNews } = found;
  if (current.length === 0) return 'empty';

  await db.write(hasNews ? ['health'] : [], async (sql) => {
    if (signal.aborted) return;
    if (hasNews) await replaceSyncedSamples(sql, current, gone);
    await replaceLastRead(sql, kind, now.epochMs);
  });
  return 'read';
}
