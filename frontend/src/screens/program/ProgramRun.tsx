import type { ReactElement } from 'react';

import { Notice } from '@/components/base/Notice';
import { useChallenges } from '@/hooks/useChallenges';
import { useTriggers } from '@/hooks/useTriggers';
import { collectFindings } from '@/rules/program/findings';
import type { Program } from '@/types/program';

import { ClosingSummary } from './ClosingSummary';
import { Findings } from './Findings';
import { MissedDays } from './MissedDays';
import { ProgramHero } from './ProgramHero';
import { RestartButton } from './RestartButton';
import { Timeline } from './Timeline';
import { TodayChecklist } from './TodayChecklist';

export function ProgramRun({ program }: { program: Program }): ReactElement {
  const triggers = useTriggers();
  const challenges = useChallenges();
  const findings =
    triggers.data && challenges.data && collectFindings(triggers.data.candidates, challenges.data);
  const failedQuery = [triggers, challenges].find((query) => query.isError);
  const isCompleted = program.state === 'completed';
  return (
    <>
      <ProgramHero program={program} triggerCount={findings?.triggerCount} />
      {program.state === 'active' && <TodayChecklist />}
      {!isCompleted && <MissedDays program={program} />}
      {failedQuery && (
        <Notice
          tone="red"
          message="Your triggers could not be read."
          actions={[{ label: 'Retry', onPress: () => void failedQuery.refetch() }]}
        />
      )}
      {findings && (
        <Findings title={isCompleted ? 'What you found' : 'Found so far'} findings={findings} />
      )}
      {findings && isCompleted && (
        <ClosingSummary program={program} triggerCount={findings.triggerCount} />
      )}
      <Timeline program={program} />
      {isCompleted && <RestartButton />}
    </>
  );
}
