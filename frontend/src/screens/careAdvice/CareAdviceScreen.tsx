import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BlankSlate } from '@/components/base/BlankSlate';
import { Button } from '@/components/base/Button';
import { ListRow } from '@/components/base/ListRow';
import { Notice } from '@/components/base/Notice';
import { Page } from '@/components/layout/Page';
import { CARE_ADVICE, EMERGENCY_SIGNS } from '@/config/careAdvice';
import { useStack } from '@/hooks/useStack';
import type { RedFlag } from '@/rules/redFlags';

export function CareAdviceScreen({ route }: StaticScreenProps<{ flag: RedFlag }>): ReactElement {
  const stack = useStack();
  const { title, advice } = CARE_ADVICE[route.params.flag];
  return (
    <Page
      title="Saved to your diary"
      footer={<Button label="I understand" onPress={stack.goBack} />}
    >
      <BlankSlate
        emblem={{ icon: 'medical-outline', tone: 'red' }}
        title={title}
        message={advice}
      />
      <Notice tone="amber" icon="call-outline" title="When not to wait" message={EMERGENCY_SIGNS} />
      <ListRow
        emblem={{ icon: 'document-text-outline', tone: 'blue' }}
        title="Take your diary with you"
        subtitle="Make a PDF for your clinician"
        onPress={() => stack.replace('Reports')}
      />
    </Page>
  );
}
