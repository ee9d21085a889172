import type { ReactElement } from 'react';

import { Meter } from '@/components/base/Meter';
import { ColumnChart } from '@/components/charts/ColumnChart';
import { ENTRY_EMBLEMS } from '@/components/entries/emblems';
import { SYMPTOM_LABELS } from '@/config/labels';
import { TIMES_OF_DAY } from '@/types/trends';
import {
  describeSymptomDays,
  describeWorstTime,
  formatAverage,
  TIME_OF_DAY_HOURS,
} from '@/utils/describePeriod';
import { countOf, listOf } from '@/utils/format';

import { buildDailyPoints, describeSeries } from './dailyPoints';
import { NotLogged } from './NotLogged';
import { TrendPanel, TrendPart } from './TrendPanel';
import type { Trends } from './useTrends';

const EMBLEM = ENTRY_EMBLEMS.symptom;

export function SymptomTrend({ calendar, summary: { symptoms } }: Trends): ReactElement {
  const { byType, byTimeOfDay, count, wellDays } = symptoms;
  if (count + wellDays === 0) return <NotLogged kind="symptom" title="Symptoms" />;
  const loads = buildDailyPoints(calendar, 'symptomLoad');
  const times = TIMES_OF_DAY.map((time) => ({
    label: TIME_OF_DAY_HOURS[time],
    value: byTimeOfDay[time],
    words: `${byTimeOfDay[time]} in the ${time}`,
  }));
  return (
    <TrendPanel emblem={EMBLEM} title="Symptoms" finding={describeSymptomDays(symptoms)}>
      <TrendPart title="By day" note="Severities added up">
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
                value={countOf(tally.count, 'time')}
                share={tally.count / (byType[0] ?? tally).count}
                tone={EMBLEM.tone}
              />
            ))}
          </TrendPart>
          <TrendPart title="By time of day" note={describeWorstTime(symptoms)}>
            <ColumnChart
              points={times.map((time) => ({
                ...time,
                faint: times.some(({ value }) => value > time.value),
              }))}
              summary={`Symptoms by time of day: ${listOf(times.map(({ words }) => words))}.`}
              tone={EMBLEM.tone}
              height={64}
            />
          </TrendPart>
        </>
      )}
    </TrendPanel>
  );
}
