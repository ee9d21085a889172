import type { DiaryExport } from '@/types/diaryFile';
import type { Settings } from '@/types/settings';
import type { Moment } from '@/types/time';

import { dayOf } from '../days';
import { ofKind } from '../diaryDays';
import { statusOf } from '../reintroduction/status';
import { streakOf } from '../streak';
import type { ListName } from './format';

/** What both formats hold. */
export interface ExportContents {
  exportedAt: Moment;
  settings: Pick<Settings, 'dayStartHour'> & Record<string, unknown>;
  lists: Record<ListName, (object | string)[]>;
}

/** The list names an entry's kind, and a photo's address means nothing off the phone. */
export const UNEXPORTED_FIELDS = ['kind', 'photoUri'];

export function isMoment(value: unknown): value is Moment {
  return typeof value === 'object' && value !== null && 'epochMs' in value;
}

function settingsOf(diary: DiaryExport): ExportContents['settings'] {
  const { onboarded, lastExportDay, symptomsAskedForDay, ...chosen } = diary.settings;
  return {
    ...chosen,
    ...diary.entitlement,
    streak: streakOf(diary.loggedDays, dayOf(diary.exportedAt, chosen.dayStartHour)),
    lastLogDate: diary.loggedDays.at(-1) ?? null,
  };
}

function candidatesOf({ analysis, challenges }: DiaryExport): object[] {
  return (analysis?.candidates ?? []).map((candidate) => {
    const { ingredientId, name, confidence, ratio, exposures, linkedSymptomTypes } = candidate;
    const status = statusOf(ingredientId, challenges);
    return { ingredientId, name, confidence, ratio, exposures, linkedSymptomTypes, status };
  });
}

function listsOf(diary: DiaryExport): ExportContents['lists'] {
  const { entries, ...records } = diary.records;
  return {
    meals: ofKind(entries, 'meal').map(({ id, at, ...meal }) => ({ id, eatenAt: at, ...meal })),
    symptoms: ofKind(entries, 'symptom'),
    stools: ofKind(entries, 'stool'),
    waters: ofKind(entries, 'water'),
    supplements: ofKind(entries, 'supplement'),
    moodStress: ofKind(entries, 'mood'),
    noSymptomDays: records.noSymptomDays,
    dailyScores: diary.scores.map(({ day, score, parts }) => ({ date: day, score, parts })),
    healthSamples: records.healthSamples,
    pastWaterGoals: diary.basis.pastWaterGoals,
    ingredients: records.ownFoods.map(({ aliases, category, serving, swaps, ...food }) => food),
    transitProfiles: diary.analysis ? [diary.analysis.transit] : [],
    triggerCandidates: candidatesOf(diary),
    challenges: diary.challenges.map(({ days, endedBy, washout, ...challenge }) => challenge),
    programs: diary.programs.map(({ days, ...program }) => program),
    chatMessages: records.chatMessages,
    weeklyReports: records.weeklyReports,
  };
}

export function exportContents(diary: DiaryExport): ExportContents {
  return { exportedAt: diary.exportedAt, settings: settingsOf(diary), lists: listsOf(diary) };
}
