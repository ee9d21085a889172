import { memo, type ReactElement } from 'react';

import { Notice } from '@/components/base/Notice';
import { quoteFor } from '@/config/quotes';
import { useToday } from '@/hooks/useToday';
import { HealthLinkNotice } from '@/screens/body/HealthLinkNotice';
import { WaitingJobs } from '@/screens/jobs/WaitingJobs';
import { ChallengeNotice } from '@/screens/reintroduction/ChallengeNotice';

import { YesterdayQuestion } from './YesterdayQuestion';

export const TodayNotices = memo(function TodayNotices(): ReactElement {
  return (
    <>
      <Notice icon="sunny-outline" message={quoteFor(useToday())} />
      <YesterdayQuestion />
      <ChallengeNotice />
      <HealthLinkNotice />
      <WaitingJobs />
    </>
  );
});
