import type { ReactElement } from 'react';

import { Loaded } from '@/components/base/Loaded';
import { Notice } from '@/components/base/Notice';
import { Text } from '@/components/base/Text';
import { ENTRY_EMBLEMS } from '@/components/entries/emblems';
import { Section } from '@/components/layout/Section';
import { useDayCounts } from '@/hooks/useDiary';
import { usePremium } from '@/hooks/usePremium';
import { useLikelyMeal } from '@/hooks/useTriggers';
import { CALIBRATION_DAYS, LOOK_BACK_HOURS } from '@/rules/triggers/limits';
import type { Symptom } from '@/types/entries';
import type { MealLink } from '@/types/triggers';
import {
  describeFollowed,
  describeLinkedSymptoms,
  formatDelay,
  formatTriggerTitle,
} from '@/utils/describeTrigger';
import { inSentence } from '@/utils/format';

import { MealEventRow } from './MealEventRow';

interface LikelyMealProps {
  symptom: Symptom;
}

function describeReason({ suspect }: MealLink): string {
  if (!suspect)
    return 'Going by transit time alone. None of your suspected foods fits this symptom.';
  const foods = inSentence(formatTriggerTitle(suspect));
  return `${describeLinkedSymptoms(suspect)} followed ${foods} ${describeFollowed(suspect.counts)}, at about this delay.`;
}

function renderLink(link: MealLink | null): ReactElement {
  if (!link)
    return <Notice message={`No meal was logged in the ${LOOK_BACK_HOURS} hours before this.`} />;
  return (
    <>
      <MealEventRow meal={link.meal} emblem={ENTRY_EMBLEMS.meal}>
        <Text variant="control">{formatDelay(link.delayHours)} before this symptom</Text>
      </MealEventRow>
      <Text variant="caption" color="secondary">
        {describeReason(link)}
      </Text>
    </>
  );
}

function LikelyMealSection({ symptom }: LikelyMealProps): ReactElement {
  return (
    <Section title="Most likely meal">
      <Loaded query={useLikelyMeal(symptom)}>{renderLink}</Loaded>
    </Section>
  );
}

/** Renders nothing for a free user, or during calibration. */
export function LikelyMeal({ symptom }: LikelyMealProps): ReactElement | null {
  const isPremium = usePremium();
  const loggedDayCount = useDayCounts().data?.logged ?? 0;
  if (!isPremium || loggedDayCount < CALIBRATION_DAYS) return null;
  return <LikelyMealSection symptom={symptom} />;
}
