import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HeroCard } from '@/components/base/HeroCard';
import { Text } from '@/components/base/Text';
import { Icon } from '@/components/icons/Icon';
import { Row } from '@/components/layout/Flex';
import { CALIBRATION_DAYS } from '@/rules/triggers/limits';
import { radius, themedStyles, useTheme } from '@/theme';
import { countOf } from '@/utils/format';

interface CalibrationHeroProps {
  loggedDayCount: number;
}

const DAY_NUMBERS = Array.from({ length: CALIBRATION_DAYS }, (_, index) => index + 1);

export function CalibrationHero({ loggedDayCount }: CalibrationHeroProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const remaining = countOf(
    CALIBRATION_DAYS - loggedDayCount,
    loggedDayCount > 0 ? 'more day' : 'day'
  );
  return (
    <HeroCard
      title={`Calibrating: ${loggedDayCount}/${CALIBRATION_DAYS} days`}
      subtitle={`Log your meals and symptoms on ${remaining}, so that Tumwell knows what is usual for you.`}
    >
      <Row aria-hidden>
        {DAY_NUMBERS.map((dayNumber) =>
          dayNumber <= loggedDayCount ? (
            <View key={dayNumber} style={[styles.day, styles.loggedDay]}>
              <Icon name="checkmark" size={18} color={colors.fill} />
            </View>
          ) : (
            <View key={dayNumber} style={styles.day}>
              <Text variant="label" color="onFill" maxFontSizeMultiplier={1.2}>
                {dayNumber}
              </Text>
            </View>
          )
        )}
      </Row>
    </HeroCard>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  day: {
    flex: 1,
    aspectRatio: 1,
    maxWidth: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.onFillWell,
  },
  loggedDay: { backgroundColor: colors.onFill },
}));
