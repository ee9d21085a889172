import type { ReactElement, ReactNode } from 'react';

import { StatusCard } from '@/components/base/StatusCard';
import { Text } from '@/components/base/Text';
import type { Emblem } from '@/components/icons/IconTile';
import { Column, Row } from '@/components/layout/Flex';

interface TrendPanelProps {
  emblem: Emblem;
  title: string;
  /** A one-sentence summary of the charts in `children`. */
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
    <StatusCard emblem={emblem} title={title} message={finding}>
      <Column gap="lg">{children}</Column>
    </StatusCard>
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
