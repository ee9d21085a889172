import { max, mean } from 'simple-statistics';

import { entriesIn, ofKind } from '@/rules/diaryDays';
import { hourOfDay } from '@/rules/moments';
import type { DiaryDay } from '@/types/diary';
import type { Moment } from '@/types/time';
import { type SymptomSummary, type TimeOfDay, TIMES_OF_DAY } from '@/types/trends';

import { commonestFirst, tally } from './tally';

const HOURS_IN_TIME_OF_DAY = 6;

export function timeOfDay(moment: Moment): TimeOfDay {
  return TIMES_OF_DAY[Math.floor(hourOfDay(moment) / HOURS_IN_TIME_OF_DAY)] ?? 'night';
}

export function summariseSymptoms(days: DiaryDay[]): SymptomSummary {
  const symptoms = entriesIn(days, 'symptom');
  const typesByDay = days.map((day) => ofKind(day.entries, 'symptom').map(({ type }) => type));
  const byType = commonestFirst(symptoms, ({ type }) => type).map((group) => {
    const [{ type }] = group;
    const severities = group.map(({ severity }) => severity);
    return {
      type,
      count: group.length,
      days: typesByDay.filter((types) => types.includes(type)).length,
      averageSeverity: mean(severities),
      worstSeverity: max(severities),
    };
  });
  const times = symptoms.map(({ at }) => timeOfDay(at));
  return {
    count: symptoms.length,
    symptomDays: typesByDay.filter((types) => types.length > 0).length,
    wellDays: days.filter((day) => day.noSymptoms).length,
    worstSeverity: symptoms.length > 0 ? max(symptoms.map(({ severity }) => severity)) : null,
    byType,
    byTimeOfDay: tally(TIMES_OF_DAY, times),
  };
}
