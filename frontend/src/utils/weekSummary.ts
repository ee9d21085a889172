import { CONDITION_LABELS, SYMPTOM_LABELS } from '@/config/labels';
import { ofKind, waterDrunk } from '@/rules/diaryDays';
import { scoreDay } from '@/rules/score';
import { summarisePeriod } from '@/rules/trends/summarisePeriod';
import type { DiaryDay } from '@/types/diary';
import type { Meal, MealItem, Stool, Symptom } from '@/types/entries';
import type { HealthDay } from '@/types/health';
import type { Condition } from '@/types/settings';
import type { DayKey } from '@/types/time';
import { API_LIMITS } from '@tumwell/common/wire';

import { formatMeasure, getMeasureName } from './describeHealth';
import { countOf, formatDay, formatTime, inSentence } from './format';
import { joinWithinLength, quoteUserText } from './summaryText';

export interface WeekSummaryInput {
  /** The dates to list, at most 7. */
  dates: DayKey[];
  days: DiaryDay[];
  healthDays: HealthDay[];
  conditions: Condition[];
  today: DayKey;
}

const INCLUDED_METRICS = ['sleep', 'hr'] as const;
const MAX_ITEM_LIST_LENGTH = 240;
const INITIAL_LINE_LENGTH = 2000;
const LINE_LENGTH_FACTOR = 0.8;

function isModerateOrHigh({ level }: MealItem): boolean {
  return level === 'moderate' || level === 'high';
}

function formatItem(item: MealItem): string {
  const label = quoteUserText(item.label);
  if (!isModerateOrHigh(item)) return label;
  return `${label} ${item.level} ${item.fodmapGroups.join('+') || 'FODMAP'}`;
}

function formatMeal({ at, name, items }: Meal, maxListLength: number): string {
  const heading = `${formatTime(at)} ${quoteUserText(name)}`;
  if (items.length === 0) return heading;
  const otherItems = items.filter((item) => !isModerateOrHigh(item));
  const itemTexts = [...items.filter(isModerateOrHigh), ...otherItems].map(formatItem);
  return `${heading} (${joinWithinLength(itemTexts, ', ', maxListLength)})`;
}

function formatSymptom({ at, type, severity }: Symptom): string {
  return `${formatTime(at)} ${inSentence(SYMPTOM_LABELS[type])} ${severity}/10`;
}

function formatStool({ at, bristol, blood, mucus }: Stool): string {
  const parts = [formatTime(at), `Bristol ${bristol}`];
  if (blood) parts.push('with blood');
  if (mucus) parts.push('with mucus');
  return parts.join(' ');
}

/** Severe symptoms and stools with blood are sorted first, so truncation drops them last. */
function formatDiaryLines(day: DiaryDay, maxLineLength: number): string[] {
  const meals = ofKind(day.entries, 'meal');
  const symptoms = ofKind(day.entries, 'symptom').sort((a, b) => b.severity - a.severity);
  const stools = ofKind(day.entries, 'stool').sort((a, b) => Number(b.blood) - Number(a.blood));
  const waterMl = waterDrunk(day);
  // Half of each meal's share of the line is reserved for its time and name.
  const maxListLength = Math.min(MAX_ITEM_LIST_LENGTH, maxLineLength / meals.length / 2);
  const noSymptomsText = day.noSymptoms ? 'none' : 'not logged';
  const fields = {
    Meals: meals.map((meal) => formatMeal(meal, maxListLength)),
    Symptoms: symptoms.length > 0 ? symptoms.map(formatSymptom) : [noSymptomsText],
    Stool: stools.map(formatStool),
    Stress: ofKind(day.entries, 'mood').map(({ stress }) => `${stress}/5`),
    Water: waterMl > 0 ? [`${waterMl} ml`] : [],
    'Wellness score': [`${scoreDay(day)?.score}/100`],
  };
  return Object.entries(fields)
    .filter(([, values]) => values.length > 0)
    .map(([name, values]) => `${name}: ${joinWithinLength(values, '; ', maxLineLength)}`);
}

function formatHealthLines(day: HealthDay): string[] {
  return INCLUDED_METRICS.flatMap((metric) => {
    const value = day[metric];
    const name = getMeasureName({ metric, basis: day.bases[metric] });
    return value === null ? [] : `${name}: ${formatMeasure(metric, value)}`;
  });
}

function formatDaySection(date: DayKey, input: WeekSummaryInput, maxLineLength: number): string {
  const diaryDay = input.days.find(({ day }) => day === date);
  const healthDay = input.healthDays.find((day) => day.date === date);
  const heading = formatDay(date, 'long') + (date === input.today ? ' (today, so far)' : '');
  const diaryLines = diaryDay ? formatDiaryLines(diaryDay, maxLineLength) : ['Nothing logged'];
  const healthLines = healthDay ? formatHealthLines(healthDay) : [];
  return [heading, ...diaryLines, ...healthLines].join('\n');
}

function formatOverview({ days, conditions }: WeekSummaryInput): string {
  const { loggedDays, averageScore, symptoms } = summarisePeriod(days);
  const conditionLabels = [...new Set(conditions)].map((condition) => CONDITION_LABELS[condition]);
  const lines = [
    'Overview',
    `Conditions: ${conditionLabels.join(', ') || 'none given'}`,
    `${countOf(loggedDays, 'day')} logged: ${symptoms.symptomDays} with symptoms, ${symptoms.wellDays} marked symptom-free`,
  ];
  if (averageScore !== null) lines.push(`Average wellness score: ${Math.round(averageScore)}/100`);
  return lines.join('\n');
}

/** Builds the text sent to the API, reducing the line length until it fits `summaryLength`. */
export function formatWeekSummary(input: WeekSummaryInput): string {
  const overview = formatOverview(input);
  let maxLineLength = INITIAL_LINE_LENGTH;
  let summary: string;
  do {
    const sections = input.dates.map((date) => formatDaySection(date, input, maxLineLength));
    summary = [overview, ...sections].join('\n\n');
    maxLineLength *= LINE_LENGTH_FACTOR;
  } while (summary.length > API_LIMITS.summaryLength);
  return summary;
}
