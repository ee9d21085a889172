import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/base/Text';
import { Icon } from '@/components/icons/Icon';
import { IconTile } from '@/components/icons/IconTile';
import { Row } from '@/components/layout/Flex';
import { space } from '@/theme';
import type { HealthLink } from '@/types/health';

import { METRIC_EMBLEMS } from './emblems';
import { VerdictPill } from './VerdictPill';

interface LinkHeaderProps {
  link: HealthLink;
  title: string;
  hasChevron?: boolean;
}

export function LinkHeader({ link, title, hasChevron = false }: LinkHeaderProps): ReactElement {
  return (
    <Row>
      <IconTile {...METRIC_EMBLEMS[link.metric]} />
      <Row grow spread wrap gap="xs" style={styles.title}>
        <Text variant="strong">{title}</Text>
        <VerdictPill link={link} />
      </Row>
      {hasChevron && <Icon name="chevron-forward" size={18} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { marginLeft: space.xs },
});
