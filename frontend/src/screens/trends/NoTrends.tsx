import type { ReactElement } from 'react';

import { BlankSlate } from '@/components/base/BlankSlate';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { useDayCounts } from '@/hooks/useDiary';
import { useOpenEntryForm } from '@/hooks/useOpenEntryForm';

export function NoTrends({ dayCount }: { dayCount: number }): ReactElement {
  const forms = useOpenEntryForm();
  const hasOlderDays = !!useDayCounts().data?.logged;
  return (
    <Card>
      <BlankSlate
        emblem={{ icon: 'trending-up-outline', tone: 'blue' }}
        title={hasOlderDays ? `Nothing in the last ${dayCount} days` : 'Your trends start today'}
        message="Each day that you log adds to charts of your score, symptoms, stool, water and mood."
      >
        <Button label="Log a meal" icon="add" onPress={() => forms.add('meal')} />
        <Button label="Log a symptom" variant="text" onPress={() => forms.add('symptom')} />
      </BlankSlate>
    </Card>
  );
}
