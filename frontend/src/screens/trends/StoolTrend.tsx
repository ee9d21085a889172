import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/base/Text';
import { ColumnChart } from '@/components/charts/ColumnChart';
import { ENTRY_EMBLEMS } from '@/components/entries/emblems';
import { radius, space, themedStyles } from '@/theme';
import { BRISTOL_TYPES } from '@/types/entries';
import { STOOL_FORMS } from '@/types/trends';
import { describeStoolCount, formatShare, STOOL_FORM_TYPES } from '@/utils/describePeriod';
import { capitalise, listOf } from '@/utils/format';

import { NotLogged } from './NotLogged';
import { TrendPanel, TrendPart } from './TrendPanel';
import type { Trends } from './useTrends';

const EMBLEM = ENTRY_EMBLEMS.stool;

export function StoolTrend({ summary: { stools } }: Trends): ReactElement {
  const styles = useStyles();
  if (stools.count === 0) return <NotLogged kind="stool" title="Stool" />;
  const points = BRISTOL_TYPES.map((type) => ({
    label: String(type),
    value: stools.byType[type],
  }));
  const counts = points.map(({ label, value }) => `${value} of type ${label}`);
  return (
    <TrendPanel emblem={EMBLEM} title="Stool" finding={describeStoolCount(stools)}>
      <TrendPart title="By Bristol type">
        <ColumnChart points={points} summary={`Stools: ${listOf(counts)}.`} tone={EMBLEM.tone} />
      </TrendPart>
      <View style={styles.forms}>
        {STOOL_FORMS.map((form) => (
          <View key={form} accessible style={styles.form}>
            <Text variant="section" tone={EMBLEM.tone}>
              {formatShare(stools.byForm[form], stools.count)}
            </Text>
            <Text variant="tiny" color="secondary" centered>
              {capitalise(form)}, {STOOL_FORM_TYPES[form]}
            </Text>
          </View>
        ))}
      </View>
    </TrendPanel>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  forms: { flexDirection: 'row', gap: space.sm },
  form: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: tones[EMBLEM.tone].wash,
  },
}));
