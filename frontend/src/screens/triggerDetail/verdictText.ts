import { isQuickReaction } from '@/rules/triggers/transit';
import type { TriggerCandidate, TriggerVerdict } from '@/types/triggers';
import { inSentence } from '@/utils/format';

export const VERDICT_TITLES: Record<TriggerVerdict, string> = {
  standsOut: 'A likely trigger',
  leans: 'Worth watching',
  noLink: 'No clear link',
};

export function explainVerdict(candidate: TriggerCandidate): string {
  const { verdict, explainedBy, counts } = candidate;
  if (isQuickReaction(candidate)) {
    return 'Symptoms come within a few hours, sooner than food passes through. That is common with reflux and lactose. It is a pattern, not a diagnosis.';
  }
  if (verdict === 'standsOut') {
    return 'Symptoms follow it clearly more often than is usual for you. It is a pattern, not a diagnosis, and is worth showing to your doctor or dietitian.';
  }
  if (verdict === 'leans') {
    return 'This could still be chance. A few more weeks of logging should settle it.';
  }
  if (explainedBy) {
    return `You mostly eat it with ${inSentence(explainedBy)}, which accounts for these symptoms better.`;
  }
  if (counts.baselineRate === null) {
    return 'Your diary has no days without it to compare with, so a link cannot be ruled in or out.';
  }
  return 'This is the closest match in your diary, and chance or another food can account for it.';
}
