import type { ReactElement } from 'react';

import { ListRow } from '@/components/base/ListRow';
import { ENTRY_EMBLEMS } from '@/components/entries/emblems';
import { Section } from '@/components/layout/Section';
import { SYMPTOM_LABELS } from '@/config/labels';
import { useSettings } from '@/hooks/useSettings';
import { type PeriodSummary, STOOL_FORMS } from '@/types/trends';
import { summariseItems } from '@/utils/describeEntry';
import { countOf, formatVolume, inSentence, listOf } from '@/utils/format';

interface WeekFiguresProps {
  summary: PeriodSummary;
}

export function WeekFigures({ summary }: WeekFiguresProps): ReactElement {
  const { volumeUnit } = useSettings();
  const { loggedDays, symptoms, stools, food, water } = summary;
  const [mostFrequent] = symptoms.byType;
  const forms = STOOL_FORMS.filter((form) => stools.byForm[form] > 0);
  const highFoods = summariseItems(food.highFoods.map(({ item }) => item));

  return (
    <Section title="The week’s figures">
      <ListRow
        emblem={ENTRY_EMBLEMS.symptom}
        title={`Symptoms on ${symptoms.symptomDays} of ${countOf(loggedDays, 'day')}`}
        subtitle={
          mostFrequent
            ? `Most often ${inSentence(SYMPTOM_LABELS[mostFrequent.type])} · worst ${symptoms.worstSeverity} of 10`
            : `${countOf(symptoms.wellDays, 'day')} marked symptom-free`
        }
      />
      <ListRow
        emblem={ENTRY_EMBLEMS.meal}
        title={`${countOf(food.meals, 'meal')} logged`}
        subtitle={highFoods && `High in FODMAPs: ${inSentence(highFoods)}`}
      />
      <ListRow
        emblem={ENTRY_EMBLEMS.stool}
        title={`${countOf(stools.count, 'stool')} logged`}
        subtitle={listOf(forms.map((form) => `${stools.byForm[form]} ${form}`))}
      />
      {water.averageMl !== null && (
        <ListRow
          emblem={ENTRY_EMBLEMS.water}
          title={`${formatVolume(Math.round(water.averageMl), volumeUnit)} of water a day`}
          subtitle={`Goal met on ${water.goalDays} of ${countOf(water.days, 'day')}`}
        />
      )}
    </Section>
  );
}
