import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ConcernNotice } from '@/components/assistant/ConcernNotice';
import { Loaded } from '@/components/base/Loaded';
import { Text } from '@/components/base/Text';
import { Page } from '@/components/layout/Page';
import { NOT_A_DIAGNOSIS } from '@/config/messages';
import { useReportDays } from '@/hooks/useWeeklyReports';
import { findConcerns } from '@/rules/assistant/concerns';
import { summarisePeriod } from '@/rules/trends/summarisePeriod';
import { PremiumOnly } from '@/screens/paywall/PremiumOnly';
import type { DayRange } from '@/types/time';

import { ReportText } from './ReportText';
import { WeekFigures } from './WeekFigures';
import { WeekHero } from './WeekHero';

/** Figures and red-flag advice are computed on the device, so they render without the report body. */
export function WeeklyReportScreen({ route }: StaticScreenProps<{ week: DayRange }>): ReactElement {
  const { week } = route.params;
  const query = useReportDays(week);
  return (
    <Page title="Weekly report">
      <PremiumOnly feature="weeklyReports">
        <Loaded query={query}>
          {(days) => {
            const summary = summarisePeriod(days);
            return (
              <>
                <WeekHero week={week} days={days} averageScore={summary.averageScore} />
                <ConcernNotice concerns={findConcerns(days)} />
                <ReportText week={week} />
                <WeekFigures summary={summary} />
                <Text variant="caption" color="secondary">
                  The figures follow your diary, so they count anything logged after the text was
                  written. {NOT_A_DIAGNOSIS}
                </Text>
              </>
            );
          }}
        </Loaded>
      </PremiumOnly>
    </Page>
  );
}
