import { memo, type ReactElement } from 'react';

import { FigureTiles } from '@/components/base/FigureTiles';
import { Section } from '@/components/layout/Section';
import { useHealthDay, useHealthState } from '@/hooks/useHealth';
import { useStack } from '@/hooks/useStack';
import { getFigures } from '@/rules/health/figures';
import type { HealthDay, HealthMetric } from '@/types/health';
import type { DayKey } from '@/types/time';
import { formatFigure, getMeasureName } from '@/utils/describeHealth';

const METRIC_ROWS: HealthMetric[][] = [
  ['sleep', 'steps', 'exercise'],
  ['hr', 'hrv'],
];

const MeasureTiles = memo(function MeasureTiles({
  healthDay,
}: {
  healthDay: HealthDay;
}): ReactElement {
  const stack = useStack();
  const isExerciseDenied = useHealthState((state) => state.outcomes.exercise === 'denied');

  // Without permission to read workouts, 0 minutes means unknown.
  const isExerciseUnknown = isExerciseDenied && healthDay.exercise === 0;
  const knownMeasures = isExerciseUnknown ? { ...healthDay, exercise: null } : healthDay;
  const tileRows = METRIC_ROWS.map((metrics) =>
    metrics
      .flatMap((metric) => getFigures([knownMeasures], metric))
      .map((figure) => ({ label: getMeasureName(figure), value: formatFigure(figure) }))
  );
  const openInsights = (): void =>
    stack.navigate('Tabs', { screen: 'Insights', params: { section: 'body' } }, { pop: true });
  return (
    <Section title="Your body" action={{ label: 'Body insights', onPress: openInsights }}>
      {tileRows.map(
        (tiles, index) => tiles.length > 0 && <FigureTiles key={index} figures={tiles} />
      )}
    </Section>
  );
});

export function DayMeasures({ day }: { day: DayKey }): ReactElement | null {
  const healthDay = useHealthDay(day);
  return healthDay ? <MeasureTiles healthDay={healthDay} /> : null;
}
