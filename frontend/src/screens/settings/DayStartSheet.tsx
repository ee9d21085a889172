import { minutesInHour } from 'date-fns/constants';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/base/Chip';
import { Row } from '@/components/layout/Flex';
import { useSettings } from '@/hooks/useSettings';
import { clockTime } from '@/rules/clockTime';

import { SettingSheet } from './SettingSheet';
import type { Closable } from './SheetRow';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

export function DayStartSheet({ onClose }: Closable): ReactElement {
  const [dayStartHour, setHour] = useState(useSettings().dayStartHour);
  return (
    <SettingSheet
      title="Day starts at"
      lead="Entries before this hour belong to the day before, so a night shift stays in one day. Past days are regrouped too."
      onSave={(keep) => keep({ dayStartHour })}
      onClose={onClose}
    >
      <Row wrap role="radiogroup" aria-label="Hour">
        {HOURS.map((hour) => (
          <Chip
            key={hour}
            label={clockTime(hour * minutesInHour)}
            checked={hour === dayStartHour}
            onPress={() => setHour(hour)}
            style={styles.hour}
          />
        ))}
      </Row>
    </SettingSheet>
  );
}

const styles = StyleSheet.create({
  hour: { flexGrow: 1, flexBasis: '22%', paddingHorizontal: 0 },
});
