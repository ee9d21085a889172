import { useRuntime } from '@/hooks/useRuntime';
import { useWriteFeedback } from '@/hooks/useWriteFeedback';
import { createChallengeService } from '@/services/reintroduction/challengeService';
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
  const service = createChallengeService(useRuntime());
  const reportWrite = useWriteFeedback();
  return {
    startChallenge: (...args) => reportWrite(service.startChallenge(...args)),
    logPortion: (...args) => reportWrite(service.logPortion(...args)),
    logNoSymptoms: (...args) => reportWrite(service.logNoSymptoms(...args)),
    abandonChallenge: (...args) => reportWrite(service.abandonChallenge(...args)),
  };
}
