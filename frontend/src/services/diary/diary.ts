import { dayOf, shiftDay } from '@/rules/days';
import { emptyDay, groupIntoDays } from '@/rules/diaryDays';
import { distinctSupplements } from '@/rules/supplements';
import { keepGoalUntil } from '@/rules/waterGoal';
import type { Database } from '@/services/database/database';
import {
  selectLatest,
  selectRecords,
  selectSupplements,
} from '@/services/database/entryRepository';
import {
  selectBasis,
  selectDayCounts,
  selectLoggedDays,
  selectScores,
} from '@/services/database/scoreRepository';
import type { Clock } from '@/services/ports/clock';
import type { Sql } from '@/services/ports/sql';
import type { DailyScore, DiaryDay, DiaryRecords, ScoringBasis } from '@/types/diary';
import type { Entry, EntryKind, EntryOf, Supplement } from '@/types/entries';
import type { DayKey, DayRange } from '@/types/time';

import { addRecords, changeBasis, markNoSymptoms, removeEntry, saveEntry } from './changes';

type ScoringSettings = Pick<ScoringBasis, 'dayStartHour' | 'waterGoalMl'>;

export interface Diary {
  readDay(day: DayKey): Promise<DiaryDay>;
  /**
   * The logged days in `range`, oldest first, with only the entries of `kinds` (default: all).
   * Use `readPeriod` for a long range of all kinds.
   */
  readDays(range: DayRange, kinds?: readonly EntryKind[]): Promise<DiaryDay[]>;
  readScores(range: DayRange): Promise<DailyScore[]>;
  readLoggedDays(): Promise<DayKey[]>;
  readDayCounts(): Promise<{ logged: number; complete: number }>;
  readLatest<Kind extends EntryKind>(kind: Kind, limit: number): Promise<EntryOf<Kind>[]>;
  /** The latest entry of each supplement, newest first. */
  readSupplements(): Promise<Supplement[]>;
  readBasis(): Promise<ScoringBasis>;
  /**
   * Upserts `entry` by kind and id. This and the next two return the days that rescoring last read,
   * which omit the earlier day of an entry moved by 60 days or more.
   */
  save(entry: Entry): Promise<DiaryDay[]>;
  remove(entry: Entry): Promise<DiaryDay[]>;
  markNoSymptoms(day: DayKey, isMarked: boolean): Promise<DiaryDay[]>;
  addRecords(records: DiaryRecords): Promise<void>;
  followSettings(settings: ScoringSettings): Promise<void>;
}

async function selectDays(
  sql: Sql,
  range: DayRange,
  basis: ScoringBasis,
  kinds?: readonly EntryKind[]
): Promise<DiaryDay[]> {
  return groupIntoDays(await selectRecords(sql, range, basis.dayStartHour, kinds), basis);
}

export function createDiary(db: Database, clock: Clock): Diary {
  function write<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
    return db.write(['diary'], work);
  }

  async function followSettings({ dayStartHour, waterGoalMl }: ScoringSettings): Promise<void> {
    const basis = await db.read(selectBasis);
    if (basis.dayStartHour === dayStartHour && basis.waterGoalMl === waterGoalMl) return;
    await write(async (sql) => {
      const yesterday = shiftDay(dayOf(clock.now(), dayStartHour), -1);
      const [firstDay] = await selectLoggedDays(sql);
      const oldGoalWasUsed = basis.waterGoalMl !== waterGoalMl && firstDay && firstDay <= yesterday;
      const kept = oldGoalWasUsed ? keepGoalUntil(yesterday, basis) : basis;
      await changeBasis(sql, { ...kept, dayStartHour, waterGoalMl });
    });
  }

  return {
    readDay: (day) =>
      db.read(async (sql) => {
        const basis = await selectBasis(sql);
        const [logged] = await selectDays(sql, { from: day, to: day }, basis);
        return logged ?? emptyDay(day, basis);
      }),
    readDays: (range, kinds) =>
      db.read(async (sql) => selectDays(sql, range, await selectBasis(sql), kinds)),
    readScores: (range) => db.read((sql) => selectScores(sql, range)),
    readLoggedDays: () => db.read(selectLoggedDays),
    readDayCounts: () => db.read(selectDayCounts),
    readLatest: (kind, limit) => db.read((sql) => selectLatest(sql, kind, limit)),
    readSupplements: async () => distinctSupplements(await db.read(selectSupplements)),
    readBasis: () => db.read(selectBasis),
    save: (entry) => write((sql) => saveEntry(sql, entry)),
    remove: (entry) => write((sql) => removeEntry(sql, entry)),
    markNoSymptoms: (day, isMarked) => write((sql) => markNoSymptoms(sql, day, isMarked)),
    addRecords: (records) => write((sql) => addRecords(sql, records)),
    followSettings,
  };
}
