import { portionsFor } from '@/rules/reintroduction/portions';
import { createChallengeService } from '@/services/reintroduction/challengeService';
import { readChallenges } from '@/services/reintroduction/readChallenges';
import { openCore } from '@/store/core';
import { findFoodByName } from '@tumwell/common/foods/table';

import { symptom } from './entries';
import { testPorts } from './testPorts';

/** The time of each portion that `completeDays` logs. */
const PORTION_TIMES = ['2027-01-07T12:00Z', '2027-01-08T12:00Z', '2027-01-09T12:00Z'];

/** The challenge services on an in-memory database, with the clock at 7 January 2027, 12:00 UTC. */
export async function createChallengeFixture() {
  const ports = testPorts();
  const { clock } = ports;
  clock.set(PORTION_TIMES[0]!);
  const core = await openCore(ports);
  const changeSettings = core.settings.getState().change;
  const service = createChallengeService(core);

  const readAll = () => readChallenges(core);
  const readLatest = async () => (await readAll()).at(-1)!;

  function startChallenge(foodName = 'milk', firstPortion: 'now' | 'later' = 'now') {
    const food = findFoodByName(foodName)!;
    return service.startChallenge(food, portionsFor(food, []), firstPortion);
  }

  async function logPortion(dayNumber: number) {
    const { label } = await readLatest();
    await service.logPortion(findFoodByName(label)!, dayNumber);
  }

  async function logNoSymptoms(dayNumber: number) {
    const challenge = await readLatest();
    await service.logNoSymptoms(challenge, dayNumber, challenge.days[dayNumber - 1]!.eaten!.day);
  }

  /** Saves a symptom at the clock's current time, and returns it. */
  async function logSymptom(severity: number) {
    const entry = symptom(new Date(clock.now().epochMs).toISOString(), severity);
    await core.diary.save(entry);
    return entry;
  }

  /** Logs one portion and check-in for each of `severities`, where 0 means "no symptoms". */
  async function completeDays(severities: number[], foodName = 'milk') {
    await startChallenge(foodName, 'later');
    for (const [index, severity] of severities.entries()) {
      clock.set(PORTION_TIMES[index]!);
      await logPortion(index + 1);
      if (severity === 0) await logNoSymptoms(index + 1);
      else await logSymptom(severity);
    }
  }

  return {
    clock,
    diary: core.diary,
    service,
    changeSettings,
    readAll,
    readLatest,
    startChallenge,
    logPortion,
    logNoSymptoms,
    logSymptom,
    completeDays,
    abandonChallenge: async () => service.abandonChallenge(await readLatest()),
  };
}
