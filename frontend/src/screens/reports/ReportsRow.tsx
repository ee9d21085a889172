import type { ReactElement } from 'react';

import { ListRow } from '@/components/base/ListRow';
import { useStack } from '@/hooks/useStack';
import { useToday } from '@/hooks/useToday';
import { rangeEnding } from '@/rules/days';

import { countLoggedDays, DEFAULT_REPORT_DAYS } from './reportRange';
import { useLoggedDays } from './useLoggedDays';

export function ReportsRow(): ReactElement {
  const stack = useStack();
  const range = rangeEnding(useToday(), DEFAULT_REPORT_DAYS);
  const loggedDayCount = countLoggedDays(useLoggedDays() ?? [], range);
  return (
    <ListRow
      emblem={{ icon: 'document-text-outline', tone: 'teal' }}
      title="Reports"
      subtitle={
        loggedDayCount > 0
          ? `${loggedDayCount} of the last ${DEFAULT_REPORT_DAYS} days ready for a PDF`
          : 'A PDF for your doctor or dietitian'
      }
      onPress={() => stack.navigate('Reports')}
    />
  );
}
