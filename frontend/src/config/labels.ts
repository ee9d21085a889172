import type { ScorePart } from '@/types/diary';
import type { BristolType, EntryKind, SymptomType } from '@/types/entries';
import type { HealthKind } from '@/types/health';
import type { Condition, VolumeUnit } from '@/types/settings';
import type { FodmapGroup, FodmapLevel } from '@tumwell/common/fodmap';

export const ENTRY_LABELS: Record<EntryKind, string> = {
  meal: 'Meal',
  symptom: 'Symptom',
  stool: 'Stool',
  water: 'Water',
  supplement: 'Supplement',
  mood: 'Mood',
};

export const SYMPTOM_LABELS: Record<SymptomType, string> = {
  bloating: 'Bloating',
  pain: 'Pain',
  gas: 'Gas',
  nausea: 'Nausea',
  reflux: 'Reflux',
  'diarrhoea urgency': 'Diarrhoea urgency',
  fatigue: 'Fatigue',
  other: 'Other symptom',
};

export const BRISTOL_LABELS: Record<BristolType, { name: string; description: string }> = {
  1: { name: 'hard lumps', description: 'Separate pellets, hard to pass' },
  2: { name: 'lumpy', description: 'One piece, made of firm lumps' },
  3: { name: 'cracked', description: 'One piece, with surface cracks' },
  4: { name: 'smooth', description: 'One piece, smooth and soft' },
  5: { name: 'soft blobs', description: 'Soft pieces with clear edges' },
  6: { name: 'mushy', description: 'Loose pieces with ragged edges' },
  7: { name: 'liquid', description: 'Watery, with nothing solid' },
};

/** For the values 1 to 5, in order. */
export const MOOD_LABELS = ['Very low', 'Low', 'Okay', 'Good', 'Great'] as const;
export const STRESS_LABELS = [
  'Calm',
  'A little tense',
  'Tense',
  'Stressed',
  'Very stressed',
] as const;

export const SCORE_PART_LABELS: Record<ScorePart, string> = {
  symptom: 'Symptoms',
  stool: 'Stool',
  meal: 'Meals',
  hydration: 'Water',
};

export const LEVEL_LABELS: Record<FodmapLevel, string> = {
  low: 'Low',
  moderate: 'Moderate',
  high: 'High',
  unknown: 'Unknown',
};

export const GROUP_LABELS: Record<FodmapGroup, string> = {
  fructans: 'Fructans',
  GOS: 'GOS',
  lactose: 'Lactose',
  'excess fructose': 'Excess fructose',
  polyols: 'Polyols',
};

export const CONDITION_LABELS: Record<Condition, string> = {
  ibs: 'IBS',
  coeliac: 'Coeliac disease',
  sibo: 'SIBO',
  crohns: 'Crohn’s disease',
  gerd: 'Reflux (GERD)',
  sensitivities: 'Food sensitivities',
};

export const HEALTH_KIND_LABELS: Record<HealthKind, string> = {
  sleep: 'Sleep',
  steps: 'Steps',
  exercise: 'Exercise',
  restingHr: 'Resting heart rate',
  averageHr: 'Heart rate',
  hrv: 'Heart rate variability',
};

export const VOLUME_UNIT_LABELS: Record<VolumeUnit, string> = { ml: 'ml', flOz: 'fl oz' };
