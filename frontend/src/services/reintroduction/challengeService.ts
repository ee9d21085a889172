import { dayOf } from '@/rules/days';
import { LIMITS } from '@/rules/fields';
import { itemOf } from '@/rules/mealItems';
import { isCurrent, isRunning } from '@/rules/reintroduction/challenge';
import { isBarred } from '@/rules/reintroduction/portions';
import {
  deleteChallenge,
  insertChallenges,
  updateChallenge,
} from '@/services/database/challengeRepository';
import { selectRecords } from '@/services/database/entryRepository';
import { markNoSymptoms, saveEntry } from '@/services/diary/changes';
import type { Sql } from '@/services/ports/sql';
import type { Meal } from '@/types/entries';
import type { Challenge, PerChallengeDay } from '@/types/program';
import type { DayKey, Moment } from '@/types/time';
import type { Food } from '@tumwell/common/foods/types';

import { type ChallengeSources, judgeChallenges } from './readChallenges';

export interface ChallengeService {
  /** Does nothing if `food` is barred, or while another challenge is running or in its washout. */
  startChallenge(
    food: Food,
    dayPortionsGrams: PerChallengeDay<number>,
    firstPortion: 'now' | 'later'
  ): Promise<void>;
  /** Saves the portion as a meal, unless it is already logged. `backdatedAt` defaults to now. */
  logPortion(food: Food, dayNumber: number, backdatedAt?: Moment): Promise<void>;
  /** Checks in `dayNumber`, and marks the diary's `day` as symptom-free. */
  logNoSymptoms(challenge: Challenge, dayNumber: number, day: DayKey): Promise<void>;
  /** A challenge in the `planned` state is deleted instead. */
  abandonChallenge(challenge: Challenge): Promise<void>;
}

const WRITE_TOPICS = ['challenges', 'diary'] as const;

/** Truncates `foodName` so that the result fits `LIMITS.nameLength`, which a restore enforces. */
function formatMealName(foodName: string, dayNumber: number): string {
  const suffix = ` challenge, day ${dayNumber}`;
  return foodName.slice(0, LIMITS.nameLength - suffix.length) + suffix;
}

export function createChallengeService(sources: ChallengeSources): ChallengeService {
  const { db, ports, settings } = sources;

  async function selectLatestChallenge(sql: Sql): Promise<Challenge | undefined> {
    const [challenge] = await judgeChallenges(sql, sources, 1);
    return challenge;
  }

  async function hasNoSymptomsTap(sql: Sql, moment: Moment): Promise<boolean> {
    const { dayStartHour } = settings.getState().settings;
    const day = dayOf(moment, dayStartHour);
    const { noSymptomDays } = await selectRecords(sql, { from: day, to: day }, dayStartHour);
    return noSymptomDays.includes(day);
  }

  async function savePortion(
    sql: Sql,
    food: Food,
    dayNumber: number,
    backdatedAt?: Moment
  ): Promise<void> {
    const challenge = await selectLatestChallenge(sql);
    const challengeDay = challenge?.days[dayNumber - 1];
    if (!challengeDay || challengeDay.eaten || !isRunning(challenge)) return;

    const meal: Meal = {
      kind: 'meal',
      id: ports.newId(),
      at: backdatedAt ?? ports.clock.now(),
      name: formatMealName(food.name, dayNumber),
      items: [itemOf(food, challengeDay.grams)],
      source: 'manual',
    };
    await saveEntry(sql, meal);

    // A tap has no time. On a past day it covers the whole day, including a backdated portion.
    const tappedBefore = !backdatedAt && (await hasNoSymptomsTap(sql, meal.at));
    const portion = { number: dayNumber, mealId: meal.id, tappedBefore, clear: false };
    const otherPortions = challenge.portions.filter(({ number }) => number !== dayNumber);
    await updateChallenge(sql, challenge.id, { portions: [...otherPortions, portion] });
  }

  return {
    startChallenge: (food, dayPortionsGrams, firstPortion) =>
      db.write(WRITE_TOPICS, async (sql) => {
        const latestChallenge = await selectLatestChallenge(sql);
        if (latestChallenge && isCurrent(latestChallenge)) return;
        if (isBarred(food, settings.getState().settings.conditions)) return;

        const record = {
          id: ports.newId(),
          ingredientId: food.id,
          label: food.name,
          startedAt: ports.clock.now(),
          dayPortionsGrams,
          portions: [],
          abandoned: false,
        };
        await insertChallenges(sql, [record]);
        if (firstPortion === 'now') await savePortion(sql, food, 1);
      }),

    logPortion: (food, dayNumber, backdatedAt) =>
      db.write(WRITE_TOPICS, (sql) => savePortion(sql, food, dayNumber, backdatedAt)),

    logNoSymptoms: (challenge, dayNumber, day) =>
      db.write(WRITE_TOPICS, async (sql) => {
        const portions = challenge.portions.map((portion) =>
          portion.number === dayNumber ? { ...portion, clear: true } : portion
        );
        await updateChallenge(sql, challenge.id, { portions });
        await markNoSymptoms(sql, day, true);
      }),

    abandonChallenge: ({ id, state }) =>
      db.write(['challenges'], (sql) =>
        state === 'planned'
          ? deleteChallenge(sql, id)
          : updateChallenge(sql, id, { abandoned: true })
      ),
  };
}
