import type { ReactElement } from 'react';

import { Notice } from '@/components/base/Notice';
import { useStack } from '@/hooks/useStack';
import { useToday } from '@/hooks/useToday';
import { daysBetween } from '@/rules/days';
import { isMissed, LAPSE_DAYS } from '@/rules/program/progress';
import type { Program } from '@/types/program';
import { formatDay } from '@/utils/format';

/** Older missed days are not offered, because meals recalled that late are unreliable. */
const MAX_BACKFILL_AGE_DAYS = 5;

/** Explains a lapse, and links to the recent missed days. */
export function MissedDays({ program }: { program: Program }): ReactElement | null {
  const stack = useStack();
  const today = useToday();
  const actions = program.days
    .filter((programDay) => isMissed(programDay, today))
    .filter(({ day }) => daysBetween(day, today) <= MAX_BACKFILL_AGE_DAYS)
    .map(({ day }) => ({
      label: formatDay(day, 'name'),
      onPress: () => stack.navigate('Day', { day }),
    }));

  if (program.state === 'lapsed') {
    const backfillHint = actions.length > 0 ? ', or fill in a day' : '';
    return (
      <Notice
        tone="amber"
        icon="pause-circle-outline"
        title={`Lapsed after ${LAPSE_DAYS} unlogged days`}
        message={`Your place is kept. Resume when you are ready${backfillHint}.`}
        actions={actions}
      />
    );
  }
  if (actions.length === 0) return null;
  return (
    <Notice
      icon="calendar-outline"
      title="Fill in a missed day"
      message="Add a meal and how you felt, and it will count."
      actions={actions}
    />
  );
}
