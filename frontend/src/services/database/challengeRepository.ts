import { millisecondsInHour } from 'date-fns/constants';

import { REACTION_HOURS } from '@/rules/reintroduction/challengeDays';
import type { Sql } from '@/services/ports/sql';
import type { DiaryRecords } from '@/types/diary';
import type { ChallengeRecord } from '@/types/program';

import { selectJson } from './selectJson';

/** Entries are indexed by the clock on the wall, and no two places' clocks differ by more. */
const ZONE_SPREAD_HOURS = 26;

/** Oldest first: all of them, or only the latest few. */
export function selectChallenges(sql: Sql, latest: number = -1): Promise<ChallengeRecord[]> {
  return selectJson<ChallengeRecord[]>(
    sql,
    `SELECT json_group_array(json(body)) AS json
     FROM (SELECT body FROM challenges
           ORDER BY body ->> '$.startedAt.epochMs' DESC, rowid DESC LIMIT ?)`,
    [latest]
  ).then((records) => records.reverse());
}

/** Adds the challenges that are not stored yet, and leaves the others as they are. */
export function insertChallenges(sql: Sql, challenges: ChallengeRecord[]): Promise<void> {
  return sql.run(
    "INSERT OR IGNORE INTO challenges SELECT value ->> 'id', value FROM json_each(?)",
    [JSON.stringify(challenges)]
  );
}

export function updateChallenge(
  sql: Sql,
  id: string,
  patch: Partial<ChallengeRecord>
): Promise<void> {
  return sql.run('UPDATE challenges SET body = json_patch(body, ?) WHERE id = ?', [
    JSON.stringify(patch),
    id,
  ]);
}

export function deleteChallenge(sql: Sql, id: string): Promise<void> {
  return sql.run('DELETE FROM challenges WHERE id = ?', [id]);
}

/** These meals, with the symptoms and "no symptoms" taps around them, however far apart they are. */
export function selectAroundMeals(sql: Sql, mealIds: string[]): Promise<DiaryRecords> {
  return selectJson(
    sql,
    `WITH meals AS MATERIALIZED (
       SELECT wall_ms, body FROM json_each(?) wanted
       CROSS JOIN entries ON kind = 'meal' AND entries.id = wanted.value
     )
     SELECT json_object(
       'entries', json((SELECT json_group_array(json(body)) FROM (
         SELECT body FROM meals
         UNION
         SELECT near.body FROM meals CROSS JOIN entries near
         ON near.kind = 'symptom' AND near.wall_ms BETWEEN meals.wall_ms - ? AND meals.wall_ms + ?
       ))),
       'noSymptomDays', json((SELECT json_group_array(day) FROM meals CROSS JOIN no_symptom_days
         ON day BETWEEN date(wall_ms / 1000, 'unixepoch', '-1 day')
                    AND date(wall_ms / 1000, 'unixepoch')))
     ) AS json`,
    [
      JSON.stringify(mealIds),
      ZONE_SPREAD_HOURS * millisecondsInHour,
      (REACTION_HOURS + ZONE_SPREAD_HOURS) * millisecondsInHour,
    ]
  );
}

/** A subquery for the ids of the meals that were logged as challenge portions. */
export const PORTION_MEAL_IDS_SQL = `SELECT portion.value ->> 'mealId'
  FROM challenges, json_each(challenges.body, '$.portions') portion`;
