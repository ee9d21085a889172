import { dayOf } from '@/rules/days';
import { ofKind } from '@/rules/diaryDays';
import { evaluateChallenges } from '@/rules/reintroduction/challenge';
import { isBarred } from '@/rules/reintroduction/portions';
import { selectAroundMeals, selectChallenges } from '@/services/database/challengeRepository';
import type { Database } from '@/services/database/database';
import { selectOwnFoods } from '@/services/database/foodRepository';
import type { Ports } from '@/services/ports';
import type { Sql } from '@/services/ports/sql';
import type { Challenge } from '@/types/program';
import type { Settings } from '@/types/settings';
import { FOODS } from '@tumwell/common/foods/table';

export interface ChallengeSources {
  db: Database;
  ports: Pick<Ports, 'clock' | 'newId'>;
  settings: { getState(): { settings: Settings } };
}

/** Oldest first, each as the diary now makes it: all of them, or only the latest few. */
export async function judgeChallenges(
  sql: Sql,
  { ports, settings }: ChallengeSources,
  latest?: number
): Promise<Challenge[]> {
  const records = await selectChallenges(sql, latest);
  if (records.length === 0) return [];

  const { dayStartHour, conditions } = settings.getState().settings;
  const mealIds = records.flatMap((record) => record.portions.map((portion) => portion.mealId));
  const { entries, noSymptomDays } = await selectAroundMeals(sql, mealIds);
  const evidence = {
    meals: ofKind(entries, 'meal'),
    symptoms: ofKind(entries, 'symptom'),
    noSymptomDays,
    dayStartHour,
    today: dayOf(ports.clock.now(), dayStartHour),
  };
  const foods = [...FOODS, ...(await selectOwnFoods(sql))];
  const barredIds = foods.filter((food) => isBarred(food, conditions)).map((food) => food.id);
  return evaluateChallenges(records, evidence, barredIds);
}

export function readChallenges(sources: ChallengeSources, latest?: number): Promise<Challenge[]> {
  return sources.db.read((sql) => judgeChallenges(sql, sources, latest));
}
