import type { ReactElement } from 'react';

import { ListRow } from '@/components/base/ListRow';
import { NO_SYMPTOMS_EMBLEM } from '@/components/entries/emblems';
import { EntryRow } from '@/components/entries/EntryRow';
import { Section } from '@/components/layout/Section';
import { useOpenEntryForm } from '@/hooks/useOpenEntryForm';
import { useSettings } from '@/hooks/useSettings';
import type { ChallengeDay } from '@/types/program';
import { formatDay } from '@/utils/format';

interface ChallengeLogProps {
  day: ChallengeDay;
  hasGlutenWarning: boolean;
}

/** The portion and symptoms of `day`. Each row opens its form, where an edit can change the result. */
export function ChallengeLog({ day, hasGlutenWarning }: ChallengeLogProps): ReactElement | null {
  const { volumeUnit: unit } = useSettings();
  const { edit } = useOpenEntryForm();
  const { number, eaten, symptoms, checkedIn } = day;
  if (!eaten) return null;
  return (
    <Section title={`Day ${number} · ${formatDay(eaten.day, 'weekday')}`}>
      <EntryRow entry={eaten.meal} unit={unit} marksGluten={hasGlutenWarning} onPress={edit} />
      {symptoms.map((symptom) => (
        <EntryRow key={symptom.id} entry={symptom} unit={unit} onPress={edit} />
      ))}
      {checkedIn && symptoms.length === 0 && (
        <ListRow emblem={NO_SYMPTOMS_EMBLEM} title="No symptoms followed" />
      )}
    </Section>
  );
}
