import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/base/Card';
import { Text } from '@/components/base/Text';
import { type Emblem, IconTile } from '@/components/icons/IconTile';
import { Column, Row } from '@/components/layout/Flex';

interface TrendPanelProps {
  emblem: Emblem;
  title: string;
  /** What the charts below come to, in a sentence. */
  finding: string;
  children: ReactNode;
}

interface TrendPartProps {
  title: string;
  note?: string | null;
  children: ReactNode;
}

export function TrendPanel({ emblem, title, finding, children }: TrendPanelProps): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <IconTile {...emblem} />
        <Column gap="xxs" grow>
          <Text role="heading" variant="strong">
            {title}
          </Text>
          <Text variant="note" color="secondary">
            {finding}
          </Text>
        </Column>
      </Row>
      <Column gap="lg">{children}</Column>
    </Card>
  );
}

export function TrendPart({ title, note, children }: TrendPartProps): ReactElement {
  return (
    <Column gap="sm">
      <Row spread wrap gap="xxs">
        <Text variant="label">{title}</Text>
        {!!note && (
          <Text variant="caption" color="secondary">
            {note}
          </Text>
        )}
      </Row>
      {children}
    </Column>
  );
}
