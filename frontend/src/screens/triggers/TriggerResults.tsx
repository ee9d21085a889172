import type { ReactElement } from 'react';

import { Text } from '@/components/base/Text';
import { Section } from '@/components/layout/Section';
import { useStack } from '@/hooks/useStack';
import { selectByVerdict } from '@/rules/triggers/grouping';
import { WINDOW_DAYS } from '@/rules/triggers/limits';
import type { TriggerAnalysis, TriggerCandidate } from '@/types/triggers';
import { formatTriggerTitle, VERDICT_HEADINGS } from '@/utils/describeTrigger';

import { CandidateCard } from './CandidateCard';
import { SummaryHero } from './SummaryHero';
import { TransitCard } from './TransitCard';
import { UnlinkedFoods } from './UnlinkedFoods';

interface TriggerResultsProps {
  analysis: TriggerAnalysis;
  loggedDayCount: number;
}

export function TriggerResults({ analysis, loggedDayCount }: TriggerResultsProps): ReactElement {
  const stack = useStack();
  const { candidates, transit } = analysis;
  const likely = selectByVerdict('standsOut', candidates);
  const leaning = selectByVerdict('leans', candidates);

  function openDetail({ ingredientId }: TriggerCandidate): void {
    stack.navigate('TriggerDetail', { ingredientId });
  }

  function renderCard(candidate: TriggerCandidate): ReactElement {
    return (
      <CandidateCard
        key={candidate.ingredientId}
        candidate={candidate}
        title={formatTriggerTitle(candidate)}
        foods={[candidate, ...candidate.alwaysWith]}
        onPress={() => openDetail(candidate)}
      />
    );
  }

  return (
    <>
      <SummaryHero candidates={candidates} />
      {likely.length > 0 && (
        <Section title={VERDICT_HEADINGS.standsOut}>{likely.map(renderCard)}</Section>
      )}
      {leaning.length > 0 && (
        <Section title={VERDICT_HEADINGS.leans}>
          <Text variant="note" color="secondary">
            This could still be chance. More logging will tell.
          </Text>
          {leaning.map(renderCard)}
        </Section>
      )}
      <TransitCard transit={transit} />
      <UnlinkedFoods candidates={candidates} onSelect={openDetail} />
      <Text variant="caption" color="secondary" centered>
        {loggedDayCount > WINDOW_DAYS && `Based on your last ${WINDOW_DAYS} logged days. `}
        These are patterns in your diary, not a diagnosis.
      </Text>
    </>
  );
}
