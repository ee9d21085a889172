import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Segments } from '@/components/base/Segments';
import { TabPage } from '@/components/layout/TabPage';
import { useDayCounts } from '@/hooks/useDiary';
import { useHealthRefresh } from '@/hooks/useHealthRefresh';
import { useStack } from '@/hooks/useStack';
import { BodySection } from '@/screens/body/BodySection';
import { TrendsSection } from '@/screens/trends/TrendsSection';
import { TriggersSection } from '@/screens/triggers/TriggersSection';
import { countOf } from '@/utils/format';

const SECTIONS = [
  { value: 'triggers', label: 'Triggers' },
  { value: 'body', label: 'Body' },
  { value: 'trends', label: 'Trends' },
] as const;

type InsightsScreenProps = StaticScreenProps<
  { section: (typeof SECTIONS)[number]['value'] } | undefined
>;

export function InsightsScreen({ route }: InsightsScreenProps): ReactElement {
  const stack = useStack();
  const section = route.params?.section ?? 'triggers';
  const refreshControl = useHealthRefresh();
  const { data: counts } = useDayCounts();
  const subtitle = counts?.logged
    ? `From ${countOf(counts.logged, 'logged day')}`
    : 'What your symptoms follow';

  return (
    <TabPage title="Insights" subtitle={subtitle} refreshControl={refreshControl}>
      <Segments
        label="Insights"
        options={SECTIONS}
        value={section}
        onChange={(next) =>
          stack.navigate('Tabs', { screen: 'Insights', params: { section: next } })
        }
      />
      {section === 'triggers' && <TriggersSection />}
      {section === 'body' && <BodySection />}
      {section === 'trends' && <TrendsSection />}
    </TabPage>
  );
}
