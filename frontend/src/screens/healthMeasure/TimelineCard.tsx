import { type ReactElement, useState } from 'react';

import { Card } from '@/components/base/Card';
import { Segments } from '@/components/base/Segments';
import { Text } from '@/components/base/Text';
import { ENTRY_EMBLEMS } from '@/components/entries/emblems';
import { MeasureChart } from '@/components/health/MeasureChart';
import { SymptomLoadChart } from '@/components/health/SymptomLoadChart';
import { Section } from '@/components/layout/Section';
import { rangeEnding } from '@/rules/days';
import { isFinding } from '@/rules/health/sameFinding';
import { buildTimeline } from '@/rules/health/timeline';
import { TrendPart } from '@/screens/trends/TrendPanel';
import type { HealthAnalysis, HealthLink, HealthMetric } from '@/types/health';
import { getMeasureName } from '@/utils/describeHealth';
import { getGroupLabel } from '@/utils/describeHealthLink';
import { inSentence } from '@/utils/format';

interface TimelineCardProps {
  analysis: HealthAnalysis;
  link: HealthLink;
}

const PERIODS = [
  { value: 14, label: '2 weeks' },
  { value: 42, label: '6 weeks' },
  { value: 90, label: '3 months' },
] as const;

const UNIT_NAMES: Record<HealthMetric, string> = {
  sleep: 'Hours, by day of waking',
  steps: 'Thousands a day',
  exercise: 'Minutes a day',
  hr: 'Beats a minute',
  hrv: 'Milliseconds',
};

export function TimelineCard({ analysis, link }: TimelineCardProps): ReactElement {
  const [dayCount, setDayCount] = useState<number>(PERIODS[0].value);
  const lastDate = analysis.healthDays.at(-1)?.date ?? analysis.today;
  const timeline = buildTimeline(analysis, link, rangeEnding(lastDate, dayCount));
  const hasLoads = timeline.some(({ load }) => load !== null);
  return (
    <Section title="Day by day">
      <Card>
        <Segments<number>
          label="Period"
          options={PERIODS}
          value={dayCount}
          onChange={setDayCount}
        />
        <TrendPart title={getMeasureName(link)} note={UNIT_NAMES[link.metric]}>
          <MeasureChart link={link} timeline={timeline} hidesLabels={hasLoads} />
        </TrendPart>
        <TrendPart title="Symptom load" note="Severities added up">
          <SymptomLoadChart link={link} timeline={timeline} tone={ENTRY_EMBLEMS.symptom.tone} />
        </TrendPart>
        {isFinding(link) && hasLoads && (
          <Text variant="caption" color="secondary">
            Bolder columns: {inSentence(getGroupLabel(link, link.worseWhen))}.
          </Text>
        )}
      </Card>
    </Section>
  );
}
