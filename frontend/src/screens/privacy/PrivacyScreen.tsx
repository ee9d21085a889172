import type { ReactElement } from 'react';

import { Card } from '@/components/base/Card';
import { HeroCard } from '@/components/base/HeroCard';
import { Text } from '@/components/base/Text';
import { IconTile } from '@/components/icons/IconTile';
import { Row } from '@/components/layout/Flex';
import { Page } from '@/components/layout/Page';

import { POLICY_SECTIONS } from './policy';

export function PrivacyScreen(): ReactElement {
  return (
    <Page title="Privacy policy">
      <HeroCard
        icon="shield-checkmark-outline"
        title="Your data stays with you"
        subtitle="No account, no adverts and no tracking."
      />
      {POLICY_SECTIONS.map(({ emblem, title, paragraphs }) => (
        <Card key={title}>
          <Row gap="md">
            <IconTile {...emblem} />
            <Text role="heading" variant="strong">
              {title}
            </Text>
          </Row>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} variant="note" color="secondary">
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
    </Page>
  );
}
