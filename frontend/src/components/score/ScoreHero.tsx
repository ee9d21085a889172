import type { ReactElement } from 'react';

import { HeroCard } from '@/components/base/HeroCard';
import { Meter } from '@/components/base/Meter';
import { Touchable } from '@/components/base/Touchable';
import { Column, Row } from '@/components/layout/Flex';
import { useIsNarrow } from '@/components/layout/useIsNarrow';
import { SCORE_PART_LABELS } from '@/config/labels';
import { PENALTY_CAPS, scoreDay, wholeParts } from '@/rules/score';
import { type DiaryDay, SCORE_PARTS } from '@/types/diary';
import type { VolumeUnit } from '@/types/settings';
import { describeWater } from '@/utils/describeDay';
import { formatPointsLost } from '@/utils/format';

import { ScoreRing } from './ScoreRing';

interface ScoreHeroProps {
  day: DiaryDay;
  unit: VolumeUnit;
  isToday: boolean;
  onExplain(): void;
  onTrends(): void;
}

export function ScoreHero({
  day,
  unit,
  isToday,
  onExplain,
  onTrends,
}: ScoreHeroProps): ReactElement {
  const isNarrow = useIsNarrow();
  const dailyScore = scoreDay(day);
  const penalties = dailyScore && wholeParts(dailyScore);
  const caption = isToday ? 'so far today' : 'of 100';
  return (
    <HeroCard
      titleVariant="strong"
      title="Wellness score"
      action={{ label: 'Trends', onPress: onTrends }}
    >
      <Touchable onPress={onExplain} accessibilityHint="Explains the score">
        <Row gap={isNarrow ? 'md' : 'lg'}>
          <ScoreRing
            score={dailyScore?.score ?? null}
            caption={dailyScore ? caption : 'no entries'}
            size={isNarrow ? 112 : 132}
          />
          <Column grow gap="sm">
            {SCORE_PARTS.map((part) => (
              <Meter
                key={part}
                tone="onFill"
                label={part === 'hydration' ? describeWater(day, unit) : SCORE_PART_LABELS[part]}
                value={penalties ? formatPointsLost(penalties[part]) : undefined}
                share={penalties ? 1 - penalties[part] / PENALTY_CAPS[part] : 0}
              />
            ))}
          </Column>
        </Row>
      </Touchable>
    </HeroCard>
  );
}
