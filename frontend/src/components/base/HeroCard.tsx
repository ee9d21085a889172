import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/icons/Icon';
import { Column, Row } from '@/components/layout/Flex';
import { useIsNarrow } from '@/components/layout/useIsNarrow';
import { radius, space, themedStyles, useTheme } from '@/theme';

import { Card } from './Card';
import { Text } from './Text';
import type { Action } from './TextLink';
import { Touchable } from './Touchable';

interface HeroCardProps {
  title: string;
  /** Use `strong` when `children` hold a large figure, so that the title does not compete. */
  titleVariant?: 'strong' | 'section' | 'headline';
  subtitle?: string;
  icon?: IconName;
  /** A link at the end of the title row. Not for use with `onPress`. */
  action?: Action;
  /** Makes the whole card a button, with a chevron. */
  onPress?(): void;
  children?: ReactNode;
}

/** The gradient card at the top of a screen: a title row above optional content. */
export function HeroCard({
  title,
  titleVariant = 'section',
  subtitle,
  icon,
  action,
  onPress,
  children,
}: HeroCardProps): ReactElement {
  const styles = useStyles();
  const { onFill } = useTheme().colors;
  const isNarrow = useIsNarrow();
  const cardStyle = [action && styles.cardWithAction, isNarrow && styles.narrowCard];
  return (
    <Card variant="hero" onPress={onPress} style={cardStyle}>
      <Row gap="md">
        {icon && (
          <View style={styles.badge}>
            <Icon name={icon} size={24} color={onFill} />
          </View>
        )}
        <Column gap="xxs" grow>
          <Text role={onPress ? undefined : 'heading'} variant={titleVariant} color="onFill">
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="note" color="onFill">
              {subtitle}
            </Text>
          )}
        </Column>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="control" color="onFill">
              {action.label}
            </Text>
            <Icon name="chevron-forward" size={15} color={onFill} />
          </Touchable>
        )}
        {onPress && <Icon name="chevron-forward" size={20} color={onFill} />}
      </Row>
      {children}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // The action's 44-point touch target already spaces the title row.
  cardWithAction: { gap: 0, paddingTop: space.xs },
  narrowCard: { paddingHorizontal: space.md },
  action: { flexDirection: 'row', alignItems: 'center', gap: space.xxs },
  badge: { padding: space.md, borderRadius: radius.pill, backgroundColor: colors.onFillTrack },
}));
