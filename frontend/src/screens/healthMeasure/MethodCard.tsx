import type { ReactElement } from 'react';

import { Card } from '@/components/base/Card';
import { Notice } from '@/components/base/Notice';
import { Text } from '@/components/base/Text';
import { Section } from '@/components/layout/Section';
import type { HealthBasis, HealthMetric, Measure } from '@/types/health';

const METRIC_DEFINITIONS: Record<HealthMetric, string> = {
  sleep: 'Sleep is your time asleep, naps included, counted on the day that you woke.',
  steps: 'Steps are your health app’s own daily total, so a phone and a watch count a walk once.',
  exercise:
    'Exercise is the length of your workouts. A day with steps and no workout counts as none.',
  hr: 'Average heart rate covers the whole day, so activity raises it.',
  hrv: 'Heart rate variability is how much the gap between heartbeats changes. It tends to fall with stress, illness and poor sleep.',
};

const BASIS_DEFINITIONS: Partial<Record<HealthBasis, string>> = {
  inBed:
    'Your health app mostly records time in bed, which is longer than time asleep. It is counted on the day that you got up.',
  resting:
    'Resting heart rate is your pulse when you are still. It tends to rise with stress, illness and poor sleep.',
};

export function MethodCard({ measure: { metric, basis } }: { measure: Measure }): ReactElement {
  const paragraphs = [
    (basis && BASIS_DEFINITIONS[basis]) ?? METRIC_DEFINITIONS[metric],
    'Tumwell compares it with your symptom load on the same day and the next, over the last six months of your diary. Only days with a symptom or a “No symptoms” tap count.',
    'It allows for weekends, for flares that last several days, and for looking at five measures at once. A link is only called clear when chance would rarely give it.',
  ];
  return (
    <Section title="How this is worked out">
      <Card variant="flat">
        {paragraphs.map((paragraph) => (
          <Text key={paragraph} variant="note" color="secondary">
            {paragraph}
          </Text>
        ))}
      </Card>
      <Notice
        title="A link is not a cause"
        message="A bad gut day can also change how you sleep and move, and something else may be behind both."
      />
    </Section>
  );
}
