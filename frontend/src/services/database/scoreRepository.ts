import { DEFAULT_SETTINGS } from '@/rules/settings';
import type { Sql } from '@/services/ports/sql';
import type { DailyScore, ScoreParts, ScoringBasis } from '@/types/diary';
import type { DayKey, DayRange } from '@/types/time';

import { selectJson } from './selectJson';

interface ScoreRow {
  day: DayKey;
  score: number;
  parts: string;
  complete: number;
}

const FIRST_BASIS: ScoringBasis = {
  dayStartHour: DEFAULT_SETTINGS.dayStartHour,
  waterGoalMl: DEFAULT_SETTINGS.waterGoalMl,
  pastWaterGoals: [],
};

export async function selectBasis(sql: Sql): Promise<ScoringBasis> {
  const [row] = await sql.all<{ body: string }>('SELECT body FROM scoring_basis');
  return row ? (JSON.parse(row.body) as ScoringBasis) : FIRST_BASIS;
}

export function replaceBasis(sql: Sql, basis: ScoringBasis): Promise<void> {
  return sql.run('REPLACE INTO scoring_basis VALUES (1, ?)', [JSON.stringify(basis)]);
}

export async function selectScores(sql: Sql, { from, to }: DayRange): Promise<DailyScore[]> {
  const rows = await sql.all<ScoreRow>(
    'SELECT * FROM daily_scores WHERE day BETWEEN ? AND ? ORDER BY day',
    [from, to]
  );
  return rows.map((row) => ({
    ...row,
    parts: JSON.parse(row.parts) as ScoreParts,
    complete: row.complete === 1,
  }));
}

/** Oldest first. Every logged day has a score, and no other day has. */
export function selectLoggedDays(sql: Sql): Promise<DayKey[]> {
  return selectJson(
    sql,
    'SELECT json_group_array(day) AS json FROM (SELECT day FROM daily_scores ORDER BY day)'
  );
}

export function selectDayCounts(sql: Sql): Promise<{ logged: number; complete: number }> {
  return selectJson(
    sql,
    "SELECT json_object('logged', count(*), 'complete', total(complete)) AS json FROM daily_scores"
  );
}

export async function replaceScores(
  sql: Sql,
  range: DayRange,
  scores: DailyScore[]
): Promise<void> {
  await sql.run('DELETE FROM daily_scores WHERE day BETWEEN ? AND ?', [range.from, range.to]);
  await sql.run(
    `INSERT INTO daily_scores (day, score, parts, complete)
     SELECT value ->> 'day', value ->> 'score', value -> 'parts', value ->> 'complete'
     FROM json_each(?)`,
    [JSON.stringify(scores)]
  );
}
