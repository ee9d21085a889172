import type { Entry } from '@/types/entries';

export type RedFlag = 'bloodyDiarrhoea' | 'blood' | 'worstSeverity';

export function redFlagOf(entry: Entry): RedFlag | null {
  if (entry.kind === 'stool' && entry.blood)
    return entry.bristol >= 6 ? 'bloodyDiarrhoea' : 'blood';
  return entry.kind === 'symptom' && entry.severity === 10 ? 'worstSeverity' : null;
}
