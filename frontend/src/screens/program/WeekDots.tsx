import { daysInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icons/Icon';
import { Row } from '@/components/layout/Flex';
import { useToday } from '@/hooks/useToday';
import { isMissed } from '@/rules/program/progress';
import { radius, themedStyles, useTheme } from '@/theme';
import type { ProgramDay } from '@/types/program';

export function WeekDots({ days }: { days: ProgramDay[] }): ReactElement {
  const styles = useStyles();
  const { onFill } = useTheme().colors;
  const today = useToday();
  const loggedCount = days.filter((day) => day.logged).length;
  return (
    <Row accessible role="img" aria-label={`${loggedCount} of ${daysInWeek} days logged`} gap="xs">
      {Array.from({ length: daysInWeek }, (_, index) => {
        const day = days[index];
        return (
          <View
            key={index}
            style={[styles.dot, day?.day === today && styles.today, day?.logged && styles.logged]}
          >
            {day?.logged && <Icon name="checkmark" size={15} color={onFill} />}
            {day && isMissed(day, today) && <Icon name="close" size={14} />}
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  dot: {
    flex: 1,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.sunken,
  },
  today: { borderWidth: 2, borderColor: colors.fill, backgroundColor: colors.accentTint },
  logged: { backgroundColor: colors.fill },
}));
