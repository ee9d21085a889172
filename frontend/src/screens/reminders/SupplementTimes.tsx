import { type ReactElement, useState } from 'react';

import { Button } from '@/components/base/Button';
import { ListRow } from '@/components/base/ListRow';
import { Loaded } from '@/components/base/Loaded';
import { TimeSheet } from '@/components/calendar/TimeSheet';
import { ENTRY_EMBLEMS } from '@/components/entries/emblems';
import { Section } from '@/components/layout/Section';
import { useSupplements } from '@/hooks/useDiary';
import { useDiaryActions } from '@/hooks/useDiaryActions';
import { useOpenEntryForm } from '@/hooks/useOpenEntryForm';
import type { Supplement } from '@/types/entries';
import { formatTime } from '@/utils/format';

export function SupplementTimes(): ReactElement {
  const query = useSupplements();
  const { add } = useOpenEntryForm();
  const { setReminder } = useDiaryActions();
  const [editing, setEditing] = useState<Supplement>();
  const close = (): void => setEditing(undefined);

  return (
    <Section title="Supplement times">
      <Loaded query={query}>
        {(supplements) =>
          supplements.length === 0 ? (
            <ListRow
              emblem={ENTRY_EMBLEMS.supplement}
              title="Log a supplement"
              subtitle="Then you can give it a time here"
              onPress={() => add('supplement')}
            />
          ) : (
            supplements.map((one) => (
              <ListRow
                key={one.id}
                emblem={{ icon: 'alarm-outline', tone: one.reminderTime ? 'violet' : 'neutral' }}
                title={one.name}
                subtitle={one.reminderTime ? `Every day at ${one.reminderTime}` : 'No reminder'}
                onPress={() => setEditing(one)}
              />
            ))
          )
        }
      </Loaded>
      {editing && (
        <TimeSheet
          title={editing.name}
          time={editing.reminderTime ?? formatTime(editing.at)}
          onPick={(time) => setReminder(editing, time)}
          onClose={close}
        >
          {!!editing.reminderTime && (
            <Button
              variant="dangerText"
              label="Stop this reminder"
              onPress={() => {
                setReminder(editing, undefined);
                close();
              }}
            />
          )}
        </TimeSheet>
      )}
    </Section>
  );
}
