import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/icons/Icon';
import { Column } from '@/components/layout/Flex';
import { radius, space, type Tone, useTheme } from '@/theme';

import { Text } from './Text';
import { type Action, TextLink } from './TextLink';

interface NoticeProps {
  message: string;
  title?: string;
  icon?: IconName;
  /** Red is for failures, and is announced at once. */
  tone?: Tone;
  actions?: Action[];
}

export function Notice({
  message,
  title,
  tone = 'blue',
  icon = tone === 'red' ? 'alert-circle-outline' : 'information-circle-outline',
  actions = [],
}: NoticeProps): ReactElement {
  const { ink, wash } = useTheme().tones[tone];
  return (
    <View
      role={tone === 'red' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: wash }]}
    >
      <Icon name={icon} size={20} color={ink} />
      <Column gap="xxs" grow>
        {!!title && <Text variant="label">{title}</Text>}
        <Text variant="note">{message}</Text>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <TextLink key={action.label} {...action} tone={tone} />
            ))}
          </View>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: space.md, borderRadius: radius.control },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.xl,
    marginTop: -space.xs,
    marginBottom: -space.md,
  },
});
