import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BrandFill } from '@/components/base/BrandFill';
import { Text } from '@/components/base/Text';
import { Icon } from '@/components/icons/Icon';
import { useStreak } from '@/hooks/useDiary';
import { radius, space, useTheme } from '@/theme';
import { countOf } from '@/utils/format';

export function StreakBadge(): ReactElement | null {
  const { colors } = useTheme();
  const streak = useStreak();
  if (streak === undefined) return null;

  const label = countOf(streak, 'day');
  return (
    <BrandFill accessible role="img" aria-label={`Streak: ${label}`} style={styles.badge}>
      <Icon name="flame" size={16} color={colors.flame} />
      <Text variant="label" color="onFill">
        {label}
      </Text>
    </BrandFill>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
});
