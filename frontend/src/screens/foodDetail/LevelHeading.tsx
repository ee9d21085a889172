import type { ReactElement } from 'react';

import { Text } from '@/components/base/Text';
import { LevelPill } from '@/components/food/LevelPill';
import { Column, Row } from '@/components/layout/Flex';
import type { FodmapLevel } from '@tumwell/common/fodmap';

interface LevelHeadingProps {
  portion: string;
  level: FodmapLevel;
}

export function LevelHeading({ portion, level }: LevelHeadingProps): ReactElement {
  return (
    <Row aria-live="polite">
      <Column gap="xxs" grow>
        <Text variant="caption" color="secondary">
          FODMAP level of
        </Text>
        <Text variant="headline">{portion}</Text>
      </Column>
      <LevelPill level={level} />
    </Row>
  );
}
