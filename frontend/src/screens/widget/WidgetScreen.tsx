import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { ListRow } from '@/components/base/ListRow';
import { Loaded } from '@/components/base/Loaded';
import { Text } from '@/components/base/Text';
import { Page } from '@/components/layout/Page';
import { Section } from '@/components/layout/Section';
import { useSettings } from '@/hooks/useSettings';
import { useStored } from '@/hooks/useStored';
import { useToday } from '@/hooks/useToday';
import { readWidgetSnapshot } from '@/services/widget/snapshot';

import { WidgetLikeness } from './WidgetLikeness';

const STEPS = [
  { icon: 'hand-left-outline', subtitle: 'Touch and hold an empty part of your home screen' },
  {
    icon: 'apps-outline',
    subtitle: Platform.OS === 'android' ? 'Tap Widgets' : 'Tap Edit, then Add Widget',
  },
  { icon: 'search-outline', subtitle: 'Find Tumwell, and place it where you like' },
] as const;

export function WidgetScreen(): ReactElement {
  const settings = useSettings();
  const query = useStored({
    key: ['widget', useToday(), settings.volumeUnit],
    topics: ['diary'],
    read: ({ diary, ports }) => readWidgetSnapshot(diary, ports.clock, settings),
  });
  return (
    <Page title="Home screen widget">
      <Loaded query={query}>{([face]) => <WidgetLikeness face={face} />}</Loaded>
      <Text variant="note" color="secondary">
        Your score, streak and water at a glance, with buttons that go straight to a form. It
        follows each entry, and starts afresh each day.
      </Text>
      <Section title="How to add it">
        {STEPS.map(({ icon, subtitle }, index) => (
          <ListRow
            key={icon}
            emblem={{ icon, tone: 'blue' }}
            title={`Step ${index + 1}`}
            subtitle={subtitle}
          />
        ))}
      </Section>
    </Page>
  );
}
