import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/base/ListRow';
import { Text } from '@/components/base/Text';
import { Page } from '@/components/layout/Page';
import { Section } from '@/components/layout/Section';
import { useStack } from '@/hooks/useStack';
import { HealthSyncRow } from '@/screens/healthSync/HealthSyncRow';
import { SubscriptionRow } from '@/screens/paywall/SubscriptionRow';
import { RemindersRow } from '@/screens/reminders/RemindersRow';
import { SharingRow } from '@/screens/sharing/SharingRow';
import { WidgetRow } from '@/screens/widget/WidgetRow';

import { BackupHero } from './BackupHero';
import { DataSection } from './DataSection';
import { DiarySection } from './DiarySection';
import { DisplaySection } from './DisplaySection';

export function SettingsScreen(): ReactElement {
  const stack = useStack();
  return (
    <Page title="Settings">
      <BackupHero />
      <SubscriptionRow />
      <DiarySection />
      <Section title="On this phone">
        <HealthSyncRow />
        <RemindersRow />
        <WidgetRow />
      </Section>
      <DisplaySection />
      <Section title="Privacy">
        <SharingRow />
        <ListRow
          emblem={{ icon: 'shield-checkmark-outline', tone: 'green' }}
          title="Privacy policy"
          subtitle="What is kept, and where"
          onPress={() => stack.navigate('Privacy')}
        />
      </Section>
      <DataSection />
      <Text variant="caption" color="secondary" centered>
        Tumwell {Constants.expoConfig?.version}
      </Text>
    </Page>
  );
}
