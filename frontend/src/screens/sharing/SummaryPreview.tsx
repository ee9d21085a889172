import type { ReactElement } from 'react';

import { Card } from '@/components/base/Card';
import { Loaded } from '@/components/base/Loaded';
import { Text } from '@/components/base/Text';
import { useSettings } from '@/hooks/useSettings';
import { useStored } from '@/hooks/useStored';
import { useToday } from '@/hooks/useToday';
import { space } from '@/theme';
import type { DayRange } from '@/types/time';

interface SummaryPreviewProps {
  /** The range of a weekly report. When undefined, the chat summary is shown. */
  week?: DayRange;
}

/** Renders the exact summary text that is sent to the API. */
export function SummaryPreview({ week }: SummaryPreviewProps): ReactElement {
  const today = useToday();
  const { conditions } = useSettings();
  const query = useStored({
    key: ['sentSummary', week, today, conditions],
    topics: ['diary', 'health'],
    read: ({ assistant: { summaries } }) =>
      week ? summaries.readReportSummary(week) : summaries.readChatSummary(today),
  });
  return (
    <Loaded query={query}>
      {(summary) =>
        summary.split('\n\n').map((paragraph, index) => {
          const [heading, ...lines] = paragraph.split('\n');
          return (
            <Card key={index} variant="flat" style={{ gap: space.xs }}>
              <Text variant="label">{heading}</Text>
              <Text variant="caption" color="secondary">
                {lines.join('\n')}
              </Text>
            </Card>
          );
        })
      }
    </Loaded>
  );
}
