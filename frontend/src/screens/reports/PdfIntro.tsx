import type { ReactElement } from 'react';

import { Card } from '@/components/base/Card';
import { Text } from '@/components/base/Text';
import { Column, Row } from '@/components/layout/Flex';

import { PdfIllustration } from './PdfIllustration';

export function PdfIntro(): ReactElement {
  return (
    <Card>
      <Row gap="lg">
        <PdfIllustration />
        <Column gap="xxs" grow>
          <Text role="heading" variant="section">
            For your doctor or dietitian
          </Text>
          <Text variant="note" color="secondary">
            A summary page, charts, alerts and your diary, notes included.
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
