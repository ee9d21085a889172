import type { ReactElement } from 'react';

import { Card } from '@/components/base/Card';
import { Meter } from '@/components/base/Meter';
import { useDay } from '@/hooks/useDiary';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { dayOf } from '@/rules/days';
import { waterDrunk } from '@/rules/diaryDays';
import type { Moment } from '@/types/time';
import { formatRelativeDay, formatVolume } from '@/utils/format';

interface WaterSoFarProps {
  at: Moment;
}

export function WaterSoFar({ at }: WaterSoFarProps): ReactElement | null {
  const { volumeUnit, dayStartHour } = useSettings();
  const today = useToday();
  const { data: day } = useDay(dayOf(at, dayStartHour));
  if (!day) return null;
  const ml = waterDrunk(day);
  return (
    <Card variant="flat">
      <Meter
        label={`${formatRelativeDay(day.day, today)} so far`}
        value={`${formatVolume(ml, volumeUnit)} of ${formatVolume(day.waterGoalMl, volumeUnit)}`}
        share={ml / day.waterGoalMl}
      />
    </Card>
  );
}
