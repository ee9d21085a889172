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
  {
    icon: 'hand-left-outline',
    title: 'Touch and hold',
    subtitle: 'Any empty part of your home screen',
  },
  {
    icon: 'apps-outline',
    title: 'Open the widget list',
    subtitle: Platform.OS === 'android' ? 'Tap Widgets' : 'Tap Edit, then Add Widget',
  },
  { icon: 'search-outline', title: 'Find Tumwell', subtitle: 'Place it wherever you like' },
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
        {STEPS.map(({ icon, title, subtitle }, index) => (
          <ListRow
            key={icon}
            emblem={{ icon, tone: 'blue' }}
            title={`${index + 1}. ${title}`}
            subtitle={subtitle}
          />
        ))}
      </Section>
    </Page>
  );
}
