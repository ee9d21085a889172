import { millisecondsInHour } from 'date-fns/constants';

import type { Action } from '@/components/base/TextLink';
import { ENTRY_EMBLEMS } from '@/components/entries/emblems';
import type { Emblem } from '@/components/icons/IconTile';
import { useRuntime } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';
import { useStack } from '@/hooks/useStack';
import { useHour } from '@/hooks/useToday';
import { dayOf } from '@/rules/days';
import {
  type CheckInStep,
  type EatStep,
  getNextStep,
  type WaitStep,
} from '@/rules/reintroduction/nextStep';
import type { Challenge } from '@/types/program';
import { formatDay } from '@/utils/format';

import { describeAmount, formatWeekdayAndTime } from './challengeText';
import { useChallengeActions } from './useChallengeActions';
import { useChallengeFood } from './useChallengeFood';

export interface StepPrompt {
  emblem: Emblem;
  title: string;
  message: string;
  /** The primary action comes first. */
  actions: Action[];
}

/** The text and actions for the next step of `challenge`, or undefined once it has ended. */
export function useStepPrompt(challenge: Challenge): StepPrompt | undefined {
  const { clock } = useRuntime().ports;
  const { dayStartHour } = useSettings();
  const stack = useStack();
  const { logPortion, logNoSymptoms } = useChallengeActions();
  const food = useChallengeFood(challenge);
  // Re-renders each hour, because a portion becomes due on the hour.
  useHour();

  function buildEatPrompt({ day, missedAt }: EatStep): StepPrompt {
    const amount = describeAmount(food, day.grams);
    const header = { emblem: ENTRY_EMBLEMS.meal, title: `Day ${day.number} portion` };
    const logAction = { label: 'I’ve had it', onPress: () => logPortion(food, day.number) };
    if (!missedAt) {
      const message = `Have ${amount} today. It goes in your diary as a meal.`;
      return { ...header, message, actions: [logAction] };
    }

    const weekday = formatDay(dayOf(missedAt, dayStartHour), 'name');
    const backfillAction = {
      label: `I had it on ${weekday}`,
      onPress: () => logPortion(food, day.number, missedAt),
    };
    const message = `No portion is logged for ${weekday}. Carry on with ${amount} today.`;
    return { ...header, message, actions: [logAction, backfillAction] };
  }

  function buildWaitPrompt({ day, suggestedAt }: WaitStep): StepPrompt {
    return {
      emblem: { icon: 'time-outline', tone: 'blue' },
      title: `Day ${day.number - 1} done`,
      message: `Your next portion is ${describeAmount(food, day.grams)}. Aim for ${formatWeekdayAndTime(suggestedAt)}.`,
      actions: [],
    };
  }

  function buildCheckInPrompt({ day, portion, isLate }: CheckInStep): StepPrompt {
    const eatenAt = portion.meal.at;
    // A late symptom defaults to 1 h after the portion, so that it counts for this day.
    const symptomAt = isLate ? clock.at(eatenAt.epochMs + millisecondsInHour) : undefined;
    return {
      emblem: ENTRY_EMBLEMS.symptom,
      title: `Day ${day.number} check-in`,
      message: `Any symptoms in the hours after your portion on ${formatWeekdayAndTime(eatenAt)}?`,
      actions: [
        { label: 'No symptoms', onPress: () => logNoSymptoms(challenge, day.number, portion.day) },
        { label: 'Log a symptom', onPress: () => stack.navigate('SymptomForm', { at: symptomAt }) },
      ],
    };
  }

  const step = getNextStep(challenge, clock.now(), dayStartHour);
  if (!step) return undefined;
  switch (step.kind) {
    case 'eat':
      return buildEatPrompt(step);
    case 'wait':
      return buildWaitPrompt(step);
    case 'checkIn':
      return buildCheckInPrompt(step);
  }
}
