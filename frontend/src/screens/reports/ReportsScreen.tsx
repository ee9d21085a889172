import type { ReactElement } from 'react';

import { Page } from '@/components/layout/Page';
import { WeeklyReportList } from '@/screens/weeklyReport/WeeklyReportList';

import { PdfCard } from './PdfCard';

export function ReportsScreen(): ReactElement {
  return (
    <Page title="Reports">
      <PdfCard />
      <WeeklyReportList />
    </Page>
  );
}
