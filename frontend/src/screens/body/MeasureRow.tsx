import type { ReactElement } from 'react';

import { ListRow } from '@/components/base/ListRow';
import { METRIC_EMBLEMS } from '@/components/health/emblems';
import { useHealthState } from '@/hooks/useHealth';
import type { HealthAnalysis, HealthLink, HealthMetric, KindOutcomes } from '@/types/health';
import { getMeasureName } from '@/utils/describeHealth';
import { describeNonFinding } from '@/utils/describeHealthLink';

interface MeasureRowProps {
  analysis: HealthAnalysis;
  link: HealthLink;
  onPress(): void;
}

function isDenied(metric: HealthMetric, outcomes: KindOutcomes): boolean {
  if (metric !== 'hr') return outcomes[metric] === 'denied';
  return outcomes.restingHr === 'denied' && outcomes.averageHr === 'denied';
}

/** A measure without a finding. A measure without data has no page to open. */
export function MeasureRow({ analysis, link, onPress }: MeasureRowProps): ReactElement {
  const { metric } = link;
  const isMetricDenied = useHealthState((state) => isDenied(metric, state.outcomes));
  // Exercise is 0, not null, on every day with steps, so only a positive value counts as data.
  const hasData = analysis.healthDays.some((day) => (day[metric] ?? 0) > 0);
  const row = { emblem: METRIC_EMBLEMS[metric], title: getMeasureName(link) };
  if (hasData) return <ListRow {...row} subtitle={describeNonFinding(link)} onPress={onPress} />;
  return (
    <ListRow
      {...row}
      accessible
      subtitle={isMetricDenied ? 'Not shared with Tumwell' : 'Nothing recorded'}
    />
  );
}
