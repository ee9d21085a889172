import type { ReactElement } from 'react';

import { Loaded } from '@/components/base/Loaded';
import { Text } from '@/components/base/Text';
import { ENTRY_EMBLEMS, NO_SYMPTOMS_EMBLEM } from '@/components/entries/emblems';
import type { Emblem } from '@/components/icons/IconTile';
import { Section } from '@/components/layout/Section';
import { PagedRows } from '@/components/triggers/PagedRows';
import { SYMPTOM_LABELS } from '@/config/labels';
import { useMealOutcomes } from '@/hooks/useTriggers';
import { hoursBetween } from '@/rules/moments';
import { MealEventRow } from '@/screens/triggers/MealEventRow';
import type { MealOutcome, TriggerCandidate } from '@/types/triggers';
import { formatDelay } from '@/utils/describeTrigger';
import { inSentence } from '@/utils/format';

interface MealOutcomesProps {
  candidate: TriggerCandidate;
}

const CENSORED_EMBLEM: Emblem = { icon: 'help-circle-outline', tone: 'neutral' };

export function MealOutcomes({ candidate }: MealOutcomesProps): ReactElement {
  const query = useMealOutcomes(candidate);
  const { fromHours, toHours } = candidate.reactionWindow;
  const typeLabels = candidate.linkedSymptomTypes.map((type) => inSentence(SYMPTOM_LABELS[type]));
  const linkedSymptoms = typeLabels.join(' or ') || 'symptoms';

  function renderOutcome({ meal, symptoms, isCensored }: MealOutcome): ReactElement {
    if (symptoms.length === 0) {
      return (
        <MealEventRow
          key={meal.id}
          meal={meal}
          emblem={isCensored ? CENSORED_EMBLEM : NO_SYMPTOMS_EMBLEM}
        >
          <Text variant="control" color="secondary">
            {isCensored
              ? 'Not counted: those hours are not logged'
              : `No ${linkedSymptoms} followed`}
          </Text>
        </MealEventRow>
      );
    }
    return (
      <MealEventRow key={meal.id} meal={meal} emblem={ENTRY_EMBLEMS.symptom}>
        {symptoms.map(({ id, at, type, severity }) => (
          <Text key={id} variant="control">
            {`${SYMPTOM_LABELS[type]} ${formatDelay(hoursBetween(meal.at, at))} later · ${severity}/10`}
          </Text>
        ))}
      </MealEventRow>
    );
  }

  return (
    <Section title="Each meal, and what followed">
      <Text variant="note" color="secondary">
        {`Counting ${linkedSymptoms} ${fromHours} to ${toHours} h after the meal, or on waking if that fell overnight.`}
      </Text>
      <Loaded query={query}>
        {(outcomes) => <PagedRows items={outcomes} renderItem={renderOutcome} />}
      </Loaded>
    </Section>
  );
}
