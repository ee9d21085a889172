import { dayOf } from '@/rules/days';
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
import type { Challenge, PerChallengeDay } from '@/types/program';
import type { DayKey, Moment } from '@/types/time';
import type { Food } from '@tumwell/common/foods/types';

import { type ChallengeSources, judgeChallenges } from './readChallenges';

export interface ChallengeChanges {
  /** Does nothing for a barred food, or while another challenge is running or in its washout. */
  start(food: Food, grams: PerChallengeDay<number>, when: 'now' | 'later'): Promise<void>;
  /** Logs the day's portion as a meal, unless it is logged already. */
  eat(food: Food, number: number, earlier?: Moment): Promise<void>;
  checkInClear(challenge: Challenge, number: number, day: DayKey): Promise<void>;
  /** One with no portion eaten leaves no trace. */
  abandon(challenge: Challenge): Promise<void>;
}

export function challengeChanges(sources: ChallengeSources): ChallengeChanges {
  const { db, ports, settings } = sources;
  const write = (work: (sql: Sql) => Promise<void>): Promise<void> =>
    db.write(['challenges', 'diary'], work);

  async function logPortion(sql: Sql, food: Food, number: number, earlier?: Moment): Promise<void> {
    const [challenge] = await judgeChallenges(sql, sources, 1);
    const due = challenge?.days[number - 1];
    if (!due || due.eaten || !isRunning(challenge)) return;

    const [id, at] = [ports.newId(), earlier ?? ports.clock.now()];
    const name = `${food.name} challenge, day ${number}`;
    const items = [itemOf(food, due.grams)];
    await saveEntry(sql, { kind: 'meal', id, at, name, items, source: 'manual' });

    const { dayStartHour } = settings.getState().settings;
    const day = dayOf(at, dayStartHour);
    const { noSymptomDays } = await selectRecords(sql, { from: day, to: day }, dayStartHour);
    const tappedBefore = !earlier && noSymptomDays.includes(day);
    const others = challenge.portions.filter((portion) => portion.number !== number);
    const portions = [...others, { number, mealId: id, tappedBefore, clear: false }];
    await updateChallenge(sql, challenge.id, { portions });
  }

  return {
    start: (food, dayPortionsGrams, when) =>
      write(async (sql) => {
        const isBlocked = (await judgeChallenges(sql, sources, 1)).some(isCurrent);
        if (isBlocked || isBarred(food, settings.getState().settings.conditions)) return;
        await insertChallenges(sql, [
          {
            id: ports.newId(),
            ingredientId: food.id,
            label: food.name,
            startedAt: ports.clock.now(),
            dayPortionsGrams,
            portions: [],
            abandoned: false,
          },
        ]);
        if (when === 'now') await logPortion(sql, food, 1);
      }),
    eat: (food, number, earlier) => write((sql) => logPortion(sql, food, number, earlier)),
    checkInClear: (challenge, number, day) =>
      write(async (sql) => {
        const portions = challenge.portions.map((portion) =>
          portion.number === number ? { ...portion, clear: true } : portion
        );
        await updateChallenge(sql, challenge.id, { portions });
        await markNoSymptoms(sql, day, true);
      }),
    abandon: ({ id, state }) =>
      db.write(['challenges'], (sql) =>
        state === 'planned'
          ? deleteChallenge(sql, id)
          : updateChallenge(sql, id, { abandoned: true })
      ),
  };
}
