import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Loaded } from '@/components/base/Loaded';
import { Page } from '@/components/layout/Page';
import { useChallenges } from '@/hooks/useChallenges';
import { PremiumOnly } from '@/screens/paywall/PremiumOnly';

import { ChallengeView } from './ChallengeView';
import { MethodHero } from './MethodHero';

export function PastChallengeScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const query = useChallenges();
  return (
    <Page title="Challenge">
      <PremiumOnly feature="reintroduction" preview={<MethodHero />}>
        <Loaded query={query}>
          {(challenges) => {
            const challenge = challenges.find(({ id }) => id === route.params.id);
            return challenge && <ChallengeView challenge={challenge} />;
          }}
        </Loaded>
      </PremiumOnly>
    </Page>
  );
}
