import type { ReactElement } from 'react';

import { Button } from '@/components/base/Button';
import { Meter } from '@/components/base/Meter';
import { StatusCard } from '@/components/base/StatusCard';
import { NOT_A_DIAGNOSIS } from '@/config/messages';
import { useStack } from '@/hooks/useStack';
import { getConclusion } from '@/rules/program/findings';
import { calculateAverageScore, getWeekDays } from '@/rules/program/weeks';
import type { Program } from '@/types/program';

import { WEEKS } from './weeks';

interface ClosingSummaryProps {
  program: Program;
  triggerCount: number;
}

const CONCLUSION_CARDS = {
  triggerFound: {
    emblem: { icon: 'ribbon-outline', tone: 'indigo' },
    title: 'You have a lead',
    message: `Talk it over with a clinician or dietitian before you cut a food out. ${NOT_A_DIAGNOSIS}`,
  },
  noTrigger: {
    emblem: { icon: 'leaf-outline', tone: 'green' },
    title: 'No trigger found',
    message:
      'That is a real answer: your diary gives no clear reason to cut a food out. If symptoms go on, take it to a clinician.',
  },
  insufficientData: {
    emblem: { icon: 'calendar-outline', tone: 'amber' },
    title: 'No trigger found yet',
    message:
      'Under half of the days were logged, which is too few to rule one out. Keep logging, and Tumwell keeps looking.',
  },
} as const;

const COMPARED_WEEK_INDEXES = [0, WEEKS.length - 1];

export function ClosingSummary({ program, triggerCount }: ClosingSummaryProps): ReactElement {
  const stack = useStack();
  const conclusion = getConclusion(triggerCount, program.daysLogged);
  return (
    <StatusCard {...CONCLUSION_CARDS[conclusion]}>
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
