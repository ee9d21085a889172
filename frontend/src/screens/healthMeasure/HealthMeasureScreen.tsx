import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Loaded } from '@/components/base/Loaded';
import { Page } from '@/components/layout/Page';
import { useHealthAnalysis } from '@/hooks/useHealth';
import { useHealthRefresh } from '@/hooks/useHealthRefresh';
import type { HealthMetric } from '@/types/health';
import { getMeasureName } from '@/utils/describeHealth';

import { DifferencesCard } from './DifferencesCard';
import { MethodCard } from './MethodCard';
import { TimelineCard } from './TimelineCard';
import { UsualRangeCard } from './UsualRangeCard';
import { VerdictCard } from './VerdictCard';

type HealthMeasureScreenProps = StaticScreenProps<{ metric: HealthMetric }>;

export function HealthMeasureScreen({ route }: HealthMeasureScreenProps): ReactElement {
  const { metric } = route.params;
  const query = useHealthAnalysis();
  const refreshControl = useHealthRefresh();
  const link = query.data?.links.find((candidate) => candidate.metric === metric);
  return (
    <Page title={getMeasureName(link ?? { metric })} refreshControl={refreshControl}>
      <Loaded query={query}>
        {(analysis) =>
          link && (
            <>
              <VerdictCard link={link} />
              <TimelineCard analysis={analysis} link={link} />
              <UsualRangeCard analysis={analysis} metric={metric} />
              <DifferencesCard analysis={analysis} link={link} />
              <MethodCard measure={link} />
            </>
          )
        }
      </Loaded>
    </Page>
  );
}
