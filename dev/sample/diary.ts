import { millisecondsInMinute } from 'date-fns/constants';

import { calendarDateOf, daysIn, rangeEnding } from '@/rules/days';
import { ofKind } from '@/rules/diaryDays';
import { itemOf } from '@/rules/mealItems';
import type { Clock } from '@/services/ports/clock';
import type { DiaryRecords } from '@/types/diary';
import type { Entry, EntryDetails, MealItem } from '@/types/entries';
import type { DayKey } from '@/types/time';
import { findFoodByName } from '@tumwell/common/foods/table';

import { sampleBodyOn, SHORT_NIGHT_MINUTES } from './body';
import { seededChance } from './chance';
import { getSampleSeed } from './cycle';
import { SAMPLE_MENU } from './menu';

const GARLIC_DELAY_HOURS = 18;
const REACTION_TYPES = [
  'bloating',
  'bloating',
  'bloating',
  'bloating',
  'bloating',
  'nausea',
] as const;
const TYPE_SEED_OFFSET = 0.25;
const MISSED_DAYS_AGO = [12, 27, 28, 44];

function itemNamed(name: string): MealItem {
  const food = findFoodByName(name);
  if (!food) throw new Error(`The sample menu has "${name}", which is not in the food table`);
  return itemOf(food);
}

/** Plants two links: bloating about 18 h after garlic, and more symptoms after a short night. */
function generateDayEntries(date: DayKey, clock: Clock): Entry[] {
  const chance = seededChance(getSampleSeed(date));
  const typeRandom = seededChance(getSampleSeed(date) + TYPE_SEED_OFFSET);
  const midnight = clock.atLocalTime(date, 0).epochMs;
  const entries: Entry[] = [];
  function log(hour: number, details: EntryDetails): void {
    const minutes = Math.round(chance.normal(hour, 0.25) * 12) * 5;
    const at = clock.at(midnight + minutes * millisecondsInMinute);
    entries.push({ ...details, id: `sample-${date}-${entries.length}`, at });
  }

  for (const { hour, meals } of SAMPLE_MENU.filter(({ share }) => chance.happens(share))) {
    const [name, ...foods] = chance.pick(meals);
    log(hour, { kind: 'meal', name, items: foods.map(itemNamed), source: 'manual' });
    if (foods.includes('garlic') && chance.happens(0.85)) {
      const onset = hour + chance.normal(GARLIC_DELAY_HOURS, 1.2);
      const type = typeRandom.pick(REACTION_TYPES);
      log(onset, { kind: 'symptom', type, severity: chance.pick([5, 5, 6, 7]) });
    }
  }

  const isTired = sampleBodyOn(date).sleepMinutes < SHORT_NIGHT_MINUTES;
  const variableType = typeRandom.pick(['gas', 'bloating'] as const);
  for (const type of ['pain', variableType, 'fatigue'] as const) {
    if (!chance.happens(isTired ? 0.7 : 0.1)) continue;
    log(chance.between(9, 21), { kind: 'symptom', type, severity: chance.pick([2, 3, 3, 4]) });
  }

  const bristol = chance.pick(isTired ? ([4, 5, 5, 6] as const) : ([2, 3, 3, 4, 4, 4, 5] as const));
  log(8.3, { kind: 'stool', bristol, blood: false, mucus: false });
  log(8, { kind: 'supplement', name: 'Vitamin D', dose: '25 µg', reminderTime: '08:00' });
  for (const hour of [7.2, 9.5, 11, 13.2, 15, 17.5, 20].filter(() => chance.happens(0.9))) {
    log(hour, { kind: 'water', ml: chance.pick([250, 250, 250, 330]) });
  }
  const mood = chance.pick(isTired ? [2, 3, 3] : [3, 4, 4, 5]);
  log(18, { kind: 'mood', mood, stress: chance.pick(isTired ? [3, 4] : [1, 2, 2, 3]) });
  return entries;
}

/** A believable diary that ends now. */
export function sampleDiary(clock: Clock, dayCount: number): DiaryRecords {
  const now = clock.now();
  const today = calendarDateOf(now);
  const days = daysIn(rangeEnding(today, dayCount)).filter(
    (_, index) => !MISSED_DAYS_AGO.includes(dayCount - 1 - index)
  );
  const logged = new Set(days);
  const entries = days
    .flatMap((day) => generateDayEntries(day, clock))
    .filter(({ at }) => at.epochMs <= now.epochMs && logged.has(calendarDateOf(at)));
  const unwell = new Set(ofKind(entries, 'symptom').map(({ at }) => calendarDateOf(at)));
  return { entries, noSymptomDays: days.filter((day) => day < today && !unwell.has(day)) };
}
