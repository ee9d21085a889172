import type { ReactElement } from 'react';

import { Button } from '@/components/base/Button';
import { Meter } from '@/components/base/Meter';
import { StatusCard } from '@/components/base/StatusCard';
import { NOT_A_DIAGNOSIS } from '@/config/messages';
import { useStack } from '@/hooks/useStack';
import { PROGRAM_DAYS } from '@/rules/program/progress';
import { calculateAverageScore, getWeekDays } from '@/rules/program/weeks';
import type { Program } from '@/types/program';

import { WEEKS } from './weeks';

interface ClosingSummaryProps {
  program: Program;
  triggerCount: number;
}

const TRIGGER_FOUND = {
  emblem: { icon: 'ribbon-outline', tone: 'indigo' },
  title: 'You have a lead',
  message: `Talk it over with a clinician or dietitian before you cut a food out. ${NOT_A_DIAGNOSIS}`,
} as const;

const NO_TRIGGER_FOUND = {
  emblem: { icon: 'leaf-outline', tone: 'green' },
  title: 'No trigger found',
  message: `That is a real answer: these ${PROGRAM_DAYS} days give no reason to cut a food out. If symptoms go on, take your diary to a clinician.`,
} as const;

const COMPARED_WEEK_INDEXES = [0, WEEKS.length - 1];

export function ClosingSummary({ program, triggerCount }: ClosingSummaryProps): ReactElement {
  const stack = useStack();
  return (
    <StatusCard {...(triggerCount > 0 ? TRIGGER_FOUND : NO_TRIGGER_FOUND)}>
      {COMPARED_WEEK_INDEXES.map((weekIndex) => {
        const score = calculateAverageScore(getWeekDays(program.days, weekIndex));
        return (
          <Meter
            key={weekIndex}
            label={`Wellness score in week ${weekIndex + 1}`}
            value={score === undefined ? 'Not logged' : String(score)}
            share={(score ?? 0) / 100}
            faint={weekIndex === 0}
          />
        );
      })}
      <Button
        variant="tinted"
        icon="document-text-outline"
        label="Create a report"
        onPress={() => stack.navigate('Reports')}
      />
    </StatusCard>
  );
}
