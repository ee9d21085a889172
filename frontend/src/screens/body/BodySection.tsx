import type { ReactElement } from 'react';

import { Loaded } from '@/components/base/Loaded';
import { useHealthAnalysis, useIsFirstSync } from '@/hooks/useHealth';

import { BodyInsights } from './BodyInsights';
import { NoHealthData } from './NoHealthData';

export function BodySection(): ReactElement {
  const query = useHealthAnalysis();
  const isFirstSync = useIsFirstSync();
  // Kinds arrive one at a time, and a verdict depends on how many are compared.
  if (isFirstSync) return <NoHealthData />;
  return (
    <Loaded query={query}>
      {(analysis) =>
        analysis.healthDays.length > 0 ? <BodyInsights analysis={analysis} /> : <NoHealthData />
      }
    </Loaded>
  );
}
