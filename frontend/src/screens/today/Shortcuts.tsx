import { type ReactElement, useMemo } from 'react';

import { Chip } from '@/components/base/Chip';
import { Rail } from '@/components/layout/Rail';
import { GLASS } from '@/config/volumes';
import { useLatest } from '@/hooks/useDiary';
import { useDiaryActions } from '@/hooks/useDiaryActions';
import { useFoods } from '@/hooks/useFoods';
import { useSettings } from '@/hooks/useSettings';
import { useStack } from '@/hooks/useStack';
import { useHour } from '@/hooks/useToday';
import { toMl } from '@/rules/amounts';
import { usualMeals } from '@/rules/habits';
import { rateItems } from '@/rules/mealItems';
import { NoSymptomsChip } from '@/screens/day/NoSymptomsChip';
import { repeatOf } from '@/screens/mealForm/mealValues';
import type { DiaryDay } from '@/types/diary';
import { formatVolume } from '@/utils/format';

interface ShortcutsProps {
  day: DiaryDay;
}

const MAX_SUGGESTED_MEALS = 4;

/** What can be logged in a single tap. */
export function Shortcuts({ day }: ShortcutsProps): ReactElement {
  const stack = useStack();
  const { volumeUnit } = useSettings();
  const { logNow } = useDiaryActions();
  const { findFood } = useFoods();
  const meals = useLatest('meal');
  const hour = useHour();
  const suggestedMeals = useMemo(
    () => usualMeals(meals, hour).slice(0, MAX_SUGGESTED_MEALS),
    [meals, hour]
  );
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
      {suggestedMeals.map(({ name, items }) => (
        <Chip
          key={name}
          icon="repeat"
          label={name}
          aria-label={`Repeat ${name}`}
          accessibilityHint="Hold to change it first"
          onPress={() =>
            logNow({ kind: 'meal', name, items: rateItems(items, findFood), source: 'manual' })
          }
          onLongPress={() => stack.navigate('MealForm', { addition: repeatOf({ name, items }) })}
        />
      ))}
    </Rail>
  );
}
