import type { DiaryExport } from '@/types/diaryFile';
import type { Meal } from '@/types/entries';
import type { Settings } from '@/types/settings';
import type { Moment } from '@/types/time';

import { dayOf } from '../days';
import { ofKind } from '../diaryDays';
import { statusOf } from '../reintroduction/status';
import { streakOf } from '../streak';
import type { ListName } from './format';

/** The input of both the JSON and the CSV writer. */
export interface ExportContents {
  exportedAt: Moment;
  settings: Pick<Settings, 'dayStartHour'> & Record<string, unknown>;
  lists: Record<ListName, (object | string)[]>;
}

/** `kind` is implied by the list name, and `photoUri` is only valid on this device. */
export const UNEXPORTED_FIELDS = ['kind', 'photoUri'];

export function isMoment(value: unknown): value is Moment {
  return typeof value === 'object' && value !== null && 'epochMs' in value;
}

function buildSettings(diary: DiaryExport): ExportContents['settings'] {
  const { onboarded, lastExportDay, symptomsAskedForDay, ...preferences } = diary.settings;
  return {
    ...preferences,
    ...diary.entitlement,
    streak: streakOf(diary.loggedDays, dayOf(diary.exportedAt, preferences.dayStartHour)),
    lastLogDate: diary.loggedDays.at(-1) ?? null,
  };
}

/** Flags items without an `ingredientId` as `unlisted`, so restore does not resolve their labels. */
function buildMealRecord({ id, at, ...meal }: Meal): object {
  const items = meal.items.map((item) => (item.ingredientId ? item : { ...item, unlisted: true }));
  return { id, eatenAt: at, ...meal, items };
}

function buildCandidateRecords({ analysis, challenges }: DiaryExport): object[] {
  return (analysis?.candidates ?? []).map((candidate) => {
    const { ingredientId, name, confidence, ratio, exposures, linkedSymptomTypes } = candidate;
    const status = statusOf(ingredientId, challenges);
    return { ingredientId, name, confidence, ratio, exposures, linkedSymptomTypes, status };
  });
}

function buildLists(diary: DiaryExport): ExportContents['lists'] {
  const { entries, ...records } = diary.records;
  return {
    meals: ofKind(entries, 'meal').map(buildMealRecord),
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
    triggerCandidates: buildCandidateRecords(diary),
    challenges: diary.challenges.map(({ days, endedBy, washout, ...challenge }) => challenge),
    programs: diary.programs.map(({ days, ...program }) => program),
    chatMessages: records.chatMessages,
    weeklyReports: records.weeklyReports,
  };
}

export function buildExportContents(diary: DiaryExport): ExportContents {
  return { exportedAt: diary.exportedAt, settings: buildSettings(diary), lists: buildLists(diary) };
}
