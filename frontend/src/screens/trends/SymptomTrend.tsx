import type { ReactElement } from 'react';

import { Meter } from '@/components/base/Meter';
import { ColumnChart } from '@/components/charts/ColumnChart';
import { ENTRY_EMBLEMS } from '@/components/entries/emblems';
import { SYMPTOM_LABELS } from '@/config/labels';
import { TIMES_OF_DAY } from '@/types/trends';
import {
  describeSymptomDays,
  describePeakTime,
  formatAverage,
  TIME_OF_DAY_HOURS,
} from '@/utils/describePeriod';
import { countOf, listOf } from '@/utils/format';

import { EmptyTrendRow } from './EmptyTrendRow';
import { buildSeries, describeSeries, getPeriodUnit } from './series';
import { TrendPanel, TrendPart } from './TrendPanel';
import type { Trends } from './useTrends';

const EMBLEM = ENTRY_EMBLEMS.symptom;

const LOAD_CAPTIONS = {
  day: { title: 'By day', note: 'Severities added up' },
  week: { title: 'By week', note: 'An average day’s severities, added up' },
};

export function SymptomTrend({ periods, summary: { symptoms } }: Trends): ReactElement {
  const { byType, byTimeOfDay, count, wellDays } = symptoms;
  if (count + wellDays === 0) return <EmptyTrendRow kind="symptom" title="Symptoms" />;
  const loads = buildSeries(periods, 'symptomLoad');
  const times = TIMES_OF_DAY.map((time) => ({
    label: TIME_OF_DAY_HOURS[time],
    value: byTimeOfDay[time],
    description: `${byTimeOfDay[time]} in the ${time}`,
  }));
  return (
    <TrendPanel emblem={EMBLEM} title="Symptoms" finding={describeSymptomDays(symptoms)}>
      <TrendPart {...LOAD_CAPTIONS[getPeriodUnit(periods)]}>
        <ColumnChart
          points={loads}
          summary={describeSeries('Symptom load', loads)}
          tone={EMBLEM.tone}
        />
      </TrendPart>
      {count > 0 && (
        <>
          <TrendPart title="By type" note="With average severity">
            {byType.map((tally) => (
              <Meter
                key={tally.type}
                label={`${SYMPTOM_LABELS[tally.type]} · ${formatAverage(tally.averageSeverity)} of 10`}
                value={tally.count === 1 ? 'Once' : countOf(tally.count, 'time')}
                share={tally.count / (byType[0] ?? tally).count}
                tone={EMBLEM.tone}
              />
            ))}
          </TrendPart>
          <TrendPart title="By time of day" note={describePeakTime(symptoms)}>
            <ColumnChart
              points={times.map((time) => ({
                ...time,
                faint: times.some(({ value }) => value > time.value),
              }))}
              summary={`Symptoms by time of day: ${listOf(times.map((time) => time.description))}.`}
              tone={EMBLEM.tone}
              height={64}
            />
          </TrendPart>
        </>
      )}
    </TrendPanel>
  );
}
