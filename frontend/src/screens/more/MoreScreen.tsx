import type { ReactElement } from 'react';

import { Section } from '@/components/layout/Section';
import { TabPage } from '@/components/layout/TabPage';
import { ChatRow } from '@/screens/chat/ChatRow';
import { PremiumBanner } from '@/screens/paywall/PremiumBanner';
import { ProgramRow } from '@/screens/program/ProgramRow';
import { ReintroductionRow } from '@/screens/reintroduction/ReintroductionRow';
import { ReportsRow } from '@/screens/reports/ReportsRow';
import { SettingsRow } from '@/screens/settings/SettingsRow';

export function MoreScreen(): ReactElement {
  return (
    <TabPage title="More">
      <PremiumBanner />
      <Section title="Find your triggers">
        <ChatRow />
        <ProgramRow />
        <ReintroductionRow />
      </Section>
      <Section title="Your diary">
        <ReportsRow />
        <SettingsRow />
      </Section>
    </TabPage>
  );
}
