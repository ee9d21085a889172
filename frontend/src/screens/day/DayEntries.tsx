import type { ReactElement } from 'react';

import { ListRow } from '@/components/base/ListRow';
import { TextLink } from '@/components/base/TextLink';
import { NO_SYMPTOMS_EMBLEM } from '@/components/entries/emblems';
import { EntryRow } from '@/components/entries/EntryRow';
import { useDiaryActions } from '@/hooks/useDiaryActions';
import { useItemCautions } from '@/hooks/useFoods';
import { useOpenEntryForm } from '@/hooks/useOpenEntryForm';
import { useSettings } from '@/hooks/useSettings';
import type { DiaryDay } from '@/types/diary';

interface DayEntriesProps {
  day: DiaryDay;
}

export function DayEntries({ day }: DayEntriesProps): ReactElement {
  const { volumeUnit } = useSettings();
  const { edit } = useOpenEntryForm();
  const { markNoSymptoms } = useDiaryActions();
  const cautionsOf = useItemCautions();
  return (
    <>
      {day.entries.map((entry) => (
        <EntryRow
          key={`${entry.kind} ${entry.id}`}
          entry={entry}
          unit={volumeUnit}
          marksGluten={entry.kind === 'meal' && entry.items.flatMap(cautionsOf).includes('gluten')}
          onPress={edit}
        />
      ))}
      {day.noSymptoms && (
        <ListRow
          emblem={NO_SYMPTOMS_EMBLEM}
          title="No symptoms"
          subtitle="Well days count too"
          trailing={<TextLink label="Take back" onPress={() => markNoSymptoms(day.day, false)} />}
        />
      )}
    </>
  );
}
