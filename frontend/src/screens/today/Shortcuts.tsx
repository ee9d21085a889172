import type { ReactElement } from 'react';

import { Rail } from '@/components/layout/Rail';
import { useHour } from '@/hooks/useToday';
import { NoSymptomsChip } from '@/screens/day/NoSymptomsChip';
import type { DiaryDay } from '@/types/diary';

import { RepeatMealChips } from './RepeatMealChips';
import { WaterChip } from './WaterChip';

interface ShortcutsProps {
  day: DiaryDay;
}

/** What can be logged in a single tap. */
export function Shortcuts({ day }: ShortcutsProps): ReactElement {
  const hour = useHour();
  return (
    // The key resets the scroll offset each hour, when the meals are re-ranked.
    <Rail key={`${day.day} ${hour}`}>
      <WaterChip />
      <NoSymptomsChip day={day} />
      <RepeatMealChips hour={hour} />
    </Rail>
  );
}
