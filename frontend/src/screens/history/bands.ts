import type { Tone } from '@/theme';

interface Band {
  from: number;
  label: string;
  tone: Tone;
  barTone: Tone;
}

const HARD: Band = { from: 0, label: 'Under 60', tone: 'high', barTone: 'red' };

export const SCORE_BANDS: Band[] = [
  { from: 80, label: '80 and over', tone: 'low', barTone: 'green' },
  { from: 60, label: '60 to 79', tone: 'moderate', barTone: 'amber' },
  HARD,
];

export function bandOf(score: number): Band {
  return SCORE_BANDS.find((band) => score >= band.from) ?? HARD;
}
