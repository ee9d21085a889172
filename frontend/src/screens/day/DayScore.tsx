import { type ReactElement, useState } from 'react';

import { ScoreHero } from '@/components/score/ScoreHero';
import { ScoreSheet } from '@/components/score/ScoreSheet';
import { useSettings } from '@/hooks/useSettings';
import { useStack } from '@/hooks/useStack';
import { useToday } from '@/hooks/useToday';
import type { DiaryDay } from '@/types/diary';

interface DayScoreProps {
  day: DiaryDay;
}

export function DayScore({ day }: DayScoreProps): ReactElement {
  const stack = useStack();
  const today = useToday();
  const { volumeUnit } = useSettings();
  const [isExplaining, setExplaining] = useState(false);
  return (
    <>
      <ScoreHero
        day={day}
        unit={volumeUnit}
        isToday={day.day === today}
        onExplain={() => setExplaining(true)}
        onTrends={() => stack.popTo('Tabs', { screen: 'Insights', params: { section: 'trends' } })}
      />
      {isExplaining && (
        <ScoreSheet day={day} unit={volumeUnit} onClose={() => setExplaining(false)} />
      )}
    </>
  );
}
