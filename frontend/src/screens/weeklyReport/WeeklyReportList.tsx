import { type ReactElement, useState } from 'react';

import { Button } from '@/components/base/Button';
import { ListRow } from '@/components/base/ListRow';
import { Loaded } from '@/components/base/Loaded';
import { Text } from '@/components/base/Text';
import { Section } from '@/components/layout/Section';
import { useStack } from '@/hooks/useStack';
import { useWeeklyReports } from '@/hooks/useWeeklyReports';
import { getReportRange } from '@/rules/assistant/reportWeeks';
import { JOB_LABELS } from '@/screens/jobs/jobLabels';
import { PremiumOnly } from '@/screens/paywall/PremiumOnly';

import { formatWeekTitle } from './formatWeekTitle';
import { NextReport } from './NextReport';

const PAGE_SIZE = 6;

export function WeeklyReportList(): ReactElement {
  const stack = useStack();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useWeeklyReports(limit + 1);
  return (
    <Section title="Weekly reports">
      <PremiumOnly feature="weeklyReports">
        <Loaded query={query}>
          {({ reports, unreportedDayCount }) => (
            <>
              <NextReport unreportedDayCount={unreportedDayCount} isFirst={reports.length === 0} />
              {reports.slice(0, limit).map((report) => (
                <ListRow
                  key={report.weekStart}
                  aria-label={`Report for ${formatWeekTitle(getReportRange(report))}`}
                  emblem={JOB_LABELS.weeklyReport.emblem}
                  title={formatWeekTitle(getReportRange(report))}
                  onPress={() => stack.navigate('WeeklyReport', { week: getReportRange(report) })}
                >
                  <Text variant="caption" color="secondary" numberOfLines={2}>
                    {report.body.split('\n', 1)}
                  </Text>
                </ListRow>
              ))}
              {reports.length > limit && (
                <Button
                  label="Show earlier reports"
                  variant="text"
                  onPress={() => setLimit(limit * 2)}
                />
              )}
            </>
          )}
        </Loaded>
      </PremiumOnly>
    </Section>
  );
}
