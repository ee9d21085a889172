import type { ReactElement } from 'react';

import { Chip } from '@/components/base/Chip';
import { Rail } from '@/components/layout/Rail';
import { GLASS } from '@/config/volumes';
import { useDiaryActions } from '@/hooks/useDiaryActions';
import { useSettings } from '@/hooks/useSettings';
import { useHour } from '@/hooks/useToday';
import { toMl } from '@/rules/amounts';
import { NoSymptomsChip } from '@/screens/day/NoSymptomsChip';
import type { DiaryDay } from '@/types/diary';
import { formatVolume } from '@/utils/format';

import { RepeatMealChips } from './RepeatMealChips';

interface ShortcutsProps {
  day: DiaryDay;
}

/** What can be logged in a single tap. */
export function Shortcuts({ day }: ShortcutsProps): ReactElement {
  const { volumeUnit } = useSettings();
  const { logNow } = useDiaryActions();
  const hour = useHour();
  const ml = toMl(GLASS[volumeUnit], volumeUnit);
  const volumeLabel = formatVolume(ml, volumeUnit);

  return (
    // The key resets the scroll offset each hour, when the meals are re-ranked.
    <Rail key={`${day.day} ${hour}`}>
      <Chip
        icon="add"
        label={volumeLabel}
        aria-label={`Add ${volumeLabel} of water`}
        onPress={() => logNow({ kind: 'water', ml })}
      />
      <NoSymptomsChip day={day} />
      <RepeatMealChips hour={hour} />
    </Rail>
  );
}
