import { useRuntime } from '@/hooks/useRuntime';
import { useWriteFeedback } from '@/hooks/useWriteFeedback';
import { challengeChanges } from '@/services/reintroduction/changes';
import type { Challenge, PerChallengeDay } from '@/types/program';
import type { DayKey, Moment } from '@/types/time';
import type { Food } from '@tumwell/common/foods/types';

interface ChallengeActions {
  startChallenge(
    food: Food,
    portionsGrams: PerChallengeDay<number>,
    firstPortion: 'now' | 'later'
  ): void;
  /** `eatenAt` defaults to the current time. */
  logPortion(food: Food, dayNumber: number, eatenAt?: Moment): void;
  logNoSymptoms(challenge: Challenge, dayNumber: number, day: DayKey): void;
  abandonChallenge(challenge: Challenge): void;
}

/** Each action reports its own success or failure to the user. */
export function useChallengeActions(): ChallengeActions {
  const changes = challengeChanges(useRuntime());
  const reportWrite = useWriteFeedback();
  return {
    startChallenge: (...args) => reportWrite(changes.start(...args)),
    logPortion: (...args) => reportWrite(changes.eat(...args)),
    logNoSymptoms: (...args) => reportWrite(changes.checkInClear(...args)),
    abandonChallenge: (...args) => reportWrite(changes.abandon(...args)),
  };
}
