import type { ReactElement } from 'react';

import { DayMeters } from '@/components/base/DayMeters';
import { StatusCard } from '@/components/base/StatusCard';
import { useToday } from '@/hooks/useToday';
import { shiftDay } from '@/rules/days';
import type { Challenge } from '@/types/program';
import { formatDay, inSentence } from '@/utils/format';

import { formatWashoutCountdown } from './challengeText';

export function WashoutCard({ challenge }: { challenge: Challenge }): ReactElement | null {
  const today = useToday();
  const { washout, label } = challenge;
  if (!washout) return null;
  const nextStartWeekday = formatDay(shiftDay(washout.to, 1), 'name');
  return (
    <StatusCard
      emblem={{ icon: 'leaf-outline', tone: 'teal' }}
      title={`Washout: ${formatWashoutCountdown(washout, today)}`}
      message={`Leave out ${inSentence(label)} and let your gut settle. Your next challenge can start on ${nextStartWeekday}.`}
    >
      <DayMeters range={washout} today={today} tone="teal" />
    </StatusCard>
  );
}
