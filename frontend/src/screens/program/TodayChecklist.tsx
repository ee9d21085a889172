import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/base/Chip';
import { ListRow } from '@/components/base/ListRow';
import { Loaded } from '@/components/base/Loaded';
import { Notice } from '@/components/base/Notice';
import { ENTRY_EMBLEMS } from '@/components/entries/emblems';
import { Row } from '@/components/layout/Flex';
import { Section } from '@/components/layout/Section';
import { useDay } from '@/hooks/useDiary';
import { useOpenEntryForm } from '@/hooks/useOpenEntryForm';
import { useToday } from '@/hooks/useToday';
import { hasMeal, isComplete, symptomsKnown } from '@/rules/diaryDays';
import { NoSymptomsChip } from '@/screens/day/NoSymptomsChip';
import { space } from '@/theme';
import type { DiaryDay } from '@/types/diary';

function DayChecklist({ day }: { day: DiaryDay }): ReactElement {
  const entryForm = useOpenEntryForm();
  if (isComplete(day)) {
    return (
      <Notice
        tone="green"
        icon="checkmark-circle-outline"
        title="Today counts"
        message="You have logged a meal and how you felt."
      />
    );
  }
  return (
    <Section title="Today still needs">
      {!hasMeal(day) && (
        <ListRow
          emblem={ENTRY_EMBLEMS.meal}
          title="A meal"
          subtitle="Log one with its ingredients"
          onPress={() => entryForm.add('meal')}
        />
      )}
      {!symptomsKnown(day) && (
        <ListRow emblem={ENTRY_EMBLEMS.symptom} title="How you felt">
          <Row wrap gap="xs" style={styles.chips}>
            <NoSymptomsChip day={day} />
            <Chip icon="add" label="Symptom" onPress={() => entryForm.add('symptom')} />
          </Row>
        </ListRow>
      )}
    </Section>
  );
}

/** Lists the entries that today lacks to count as a program day. */
export function TodayChecklist(): ReactElement {
  const query = useDay(useToday());
  return <Loaded query={query}>{(day) => <DayChecklist day={day} />}</Loaded>;
}

const styles = StyleSheet.create({
  chips: { marginTop: space.xs },
});
