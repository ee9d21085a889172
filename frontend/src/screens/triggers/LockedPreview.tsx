import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HeroCard } from '@/components/base/HeroCard';
import { Meter } from '@/components/base/Meter';
import { Text } from '@/components/base/Text';
import { ENTRY_EMBLEMS } from '@/components/entries/emblems';
import { Icon, type IconName } from '@/components/icons/Icon';
import { Column, Row } from '@/components/layout/Flex';
import { radius, space, themedStyles, useTheme } from '@/theme';

interface DiagramNodeProps {
  icon: IconName;
  label: string;
}

const NODE_SIZE = 48;

function DiagramNode({ icon, label }: DiagramNodeProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Column gap="xs" grow style={styles.node}>
      <View style={styles.circle}>
        <Icon name={icon} color={colors.fill} />
      </View>
      <Text variant="tiny" color="onFill" centered>
        {label}
      </Text>
    </Column>
  );
}

/** A static illustration. It takes no props and reads no data, so it cannot leak a result. */
export function LockedPreview(): ReactElement {
  const styles = useStyles();
  return (
    <HeroCard
      title="Your diary is ready"
      subtitle="You have logged enough days to start looking for triggers."
    >
      <Row gap="xxs" style={styles.diagram}>
        <View style={styles.connector} />
        <DiagramNode icon={ENTRY_EMBLEMS.meal.icon} label={'Which\ningredient'} />
        <DiagramNode icon="hourglass-outline" label={'How many\nhours later'} />
        <DiagramNode icon={ENTRY_EMBLEMS.symptom.icon} label={'Which\nsymptom'} />
      </Row>
      <Column gap="sm" style={styles.example}>
        <Text variant="tag" color="onFill">
          An example, not your result
        </Text>
        <Meter tone="onFill" label="Symptoms after a food" value="75%" share={0.75} />
        <Meter tone="onFill" label="Same hours without it" value="15%" share={0.15} />
      </Column>
    </HeroCard>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  diagram: { alignItems: 'flex-start', marginTop: space.xs },
  node: { alignItems: 'center' },
  circle: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.onFill,
  },
  connector: {
    position: 'absolute',
    top: NODE_SIZE / 2 - 2,
    left: '17%',
    right: '17%',
    height: 4,
    backgroundColor: colors.onFillTrack,
  },
  example: { padding: space.md, borderRadius: radius.card, backgroundColor: colors.onFillWell },
}));
