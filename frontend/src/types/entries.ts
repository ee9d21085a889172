import type { FodmapGroup, FodmapLevel } from '@tumwell/common/fodmap';

import type { Moment } from './time';

export const ENTRY_KINDS = ['meal', 'symptom', 'stool', 'water', 'supplement', 'mood'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

export const SYMPTOM_TYPES = [
  'bloating',
  'pain',
  'gas',
  'nausea',
  'reflux',
  'diarrhoea urgency',
  'fatigue',
  'other',
] as const;
export type SymptomType = (typeof SYMPTOM_TYPES)[number];

export const BRISTOL_TYPES = [1, 2, 3, 4, 5, 6, 7] as const;
export type BristolType = (typeof BRISTOL_TYPES)[number];

export const MEAL_SOURCES = ['manual', 'photo', 'barcode'] as const;
export type MealSource = (typeof MEAL_SOURCES)[number];

interface EntryBase<Kind extends EntryKind> {
  kind: Kind;
  id: string;
  at: Moment;
}

export interface MealItem {
  ingredientId?: string;
  label: string;
  grams: number;
  fodmapGroups: FodmapGroup[];
  level: FodmapLevel;
}

export interface Meal extends EntryBase<'meal'> {
  name: string;
  items: MealItem[];
  source: MealSource;
  photoUri?: string;
  inflammatoryScore?: number;
}

/** What another screen hands to the meal form: a food, a scanned product or a photo's items. */
export type MealAddition = Pick<Meal, 'items'> &
  Partial<Pick<Meal, 'name' | 'source' | 'photoUri' | 'inflammatoryScore'>>;

export interface Symptom extends EntryBase<'symptom'> {
  type: SymptomType;
  severity: number;
  note?: string;
}

export interface Stool extends EntryBase<'stool'> {
  bristol: BristolType;
  blood: boolean;
  mucus: boolean;
}

export interface Water extends EntryBase<'water'> {
  ml: number;
}

export interface Supplement extends EntryBase<'supplement'> {
  name: string;
  dose: string;
  /** `HH:mm`. It belongs to the supplement, so saving it sets it on every entry of that name. */
  reminderTime?: string;
}

export interface MoodStress extends EntryBase<'mood'> {
  mood: number;
  stress: number;
}

export type Entry = Meal | Symptom | Stool | Water | Supplement | MoodStress;
export type EntryOf<Kind extends EntryKind> = Extract<Entry, { kind: Kind }>;

/** An entry before it has an id and a time. */
export type EntryDetails = { [Kind in EntryKind]: Omit<EntryOf<Kind>, 'id' | 'at'> }[EntryKind];
