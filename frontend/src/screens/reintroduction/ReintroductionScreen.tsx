import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Loaded } from '@/components/base/Loaded';
import { Notice } from '@/components/base/Notice';
import { Page } from '@/components/layout/Page';
import { useChallenges } from '@/hooks/useChallenges';
import { usePremium } from '@/hooks/usePremium';
import { useStack } from '@/hooks/useStack';
import { isCurrent } from '@/rules/reintroduction/challenge';
import { PremiumOnly } from '@/screens/paywall/PremiumOnly';
import type { Challenge } from '@/types/program';

import { ChallengeView } from './ChallengeView';
import { IngredientPicker } from './IngredientPicker';
import { MethodHero } from './MethodHero';
import { PastChallenges } from './PastChallenges';
import { ResultLegend } from './ResultLegend';

/** `ingredientId` opens that ingredient's plan sheet, unless a challenge is current. */
type ReintroductionScreenProps = StaticScreenProps<{ ingredientId?: string } | undefined>;

export function ReintroductionScreen({ route }: ReintroductionScreenProps): ReactElement {
  const stack = useStack();
  const isPremium = usePremium();
  // Today's notice shares this query's cache, so it does not announce a result already shown here.
  const latestQuery = useChallenges(1);
  const allQuery = useChallenges();
  const currentChallenge = latestQuery.data?.find(isCurrent);
  const selectedId = route.params?.ingredientId;

  function renderContent(challenges: Challenge[]): ReactElement {
    if (!currentChallenge) {
      return (
        <IngredientPicker
          challenges={challenges}
          selectedId={selectedId}
          onSelect={(ingredientId) => stack.setParams({ ingredientId })}
        />
      );
    }
    const isSelectionBlocked =
      selectedId !== undefined && selectedId !== currentChallenge.ingredientId;
    return (
      <>
        {isSelectionBlocked && (
          <Notice
            title="One challenge at a time"
            message="You can test another food once this challenge and its washout are over."
          />
        )}
        <ChallengeView challenge={currentChallenge} />
        <PastChallenges challenges={challenges} />
      </>
    );
  }

  return (
    // The key resets the scroll offset when a challenge starts or its washout ends.
    <Page key={currentChallenge?.id} title="Reintroduction">
      <PremiumOnly feature="reintroduction" preview={<MethodHero />}>
        <Loaded query={latestQuery}>
          {() => <Loaded query={allQuery}>{renderContent}</Loaded>}
        </Loaded>
      </PremiumOnly>
      {!isPremium && <ResultLegend />}
    </Page>
  );
}
