import type { ReactElement } from 'react';

import { FigureTiles } from '@/components/base/FigureTiles';
import { ColumnChart } from '@/components/charts/ColumnChart';
import { ENTRY_EMBLEMS } from '@/components/entries/emblems';
import { BRISTOL_TYPES } from '@/types/entries';
import { STOOL_FORMS } from '@/types/trends';
import { describeStoolCount, formatShare, STOOL_FORM_TYPES } from '@/utils/describePeriod';
import { capitalise, listOf } from '@/utils/format';

import { EmptyTrendRow } from './EmptyTrendRow';
import { TrendPanel, TrendPart } from './TrendPanel';
import type { Trends } from './useTrends';

const EMBLEM = ENTRY_EMBLEMS.stool;

export function StoolTrend({ summary: { stools } }: Trends): ReactElement {
  if (stools.count === 0) return <EmptyTrendRow kind="stool" title="Stool" />;
  const points = BRISTOL_TYPES.map((type) => ({
    label: String(type),
    value: stools.byType[type],
  }));
  const counts = points.map(({ label, value }) => `${value} of type ${label}`);
  const figures = STOOL_FORMS.map((form) => ({
    value: formatShare(stools.byForm[form], stools.count),
    label: `${capitalise(form)}\ntypes ${STOOL_FORM_TYPES[form]}`,
  }));
  return (
    <TrendPanel emblem={EMBLEM} title="Stool" finding={describeStoolCount(stools)}>
      <TrendPart title="By Bristol type">
        <ColumnChart points={points} summary={`Stools: ${listOf(counts)}.`} tone={EMBLEM.tone} />
      </TrendPart>
      <FigureTiles figures={figures} />
    </TrendPanel>
  );
}
