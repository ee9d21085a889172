import type { ReactElement } from 'react';

import { Loaded } from '@/components/base/Loaded';
import { useHealthAnalysis, useIsFirstSync } from '@/hooks/useHealth';
import { FirstSyncProgress } from '@/screens/healthSync/FirstSyncProgress';

import { BodyInsights } from './BodyInsights';
import { NoHealthData } from './NoHealthData';

export function BodySection(): ReactElement {
  const query = useHealthAnalysis();
  // Kinds arrive one at a time, and a verdict depends on how many are compared.
  if (useIsFirstSync()) return <FirstSyncProgress />;
  return (
    <Loaded query={query}>
      {(analysis) =>
        analysis.healthDays.length > 0 ? <BodyInsights analysis={analysis} /> : <NoHealthData />
      }
    </Loaded>
  );
}
