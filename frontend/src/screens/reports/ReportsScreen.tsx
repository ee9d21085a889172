import type { ReactElement } from 'react';

import { Page } from '@/components/layout/Page';
import { WeeklyReportList } from '@/screens/weeklyReport/WeeklyReportList';

import { PdfSection } from './PdfSection';

export function ReportsScreen(): ReactElement {
  return (
    <Page title="Reports">
      <PdfSection />
      <WeeklyReportList />
    </Page>
  );
}
