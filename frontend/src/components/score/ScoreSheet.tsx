import type { ReactElement } from 'react';

import { ListRow } from '@/components/base/ListRow';
import { Sheet } from '@/components/base/Sheet';
import { Text } from '@/components/base/Text';
import { Column, Row } from '@/components/layout/Flex';
import { SCORE_PART_LABELS } from '@/config/labels';
import { symptomLoad, waterDrunk } from '@/rules/diaryDays';
import {
  highItemsEaten,
  PENALTY_CAPS,
  POINTS_PER_HIGH_ITEM,
  POINTS_PER_SEVERITY,
  scoreDay,
  wholeParts,
  worstStool,
} from '@/rules/score';
import { type DiaryDay, SCORE_PARTS, type ScorePart } from '@/types/diary';
import type { VolumeUnit } from '@/types/settings';
import { summariseItems } from '@/utils/describeEntry';
import { formatPointsLost, formatVolume } from '@/utils/format';

import { SCORE_PART_EMBLEMS } from './emblems';

interface ScoreSheetProps {
  day: DiaryDay;
  unit: VolumeUnit;
  onClose(): void;
}

const RULES: Record<ScorePart, string> = {
  symptom: `Each point of severity costs ${POINTS_PER_SEVERITY}, up to ${PENALTY_CAPS.symptom}.`,
  stool: 'Types 2 and 5 cost 5. Types 1, 6 and 7 cost 10.',
  meal: `Each high-FODMAP item costs ${POINTS_PER_HIGH_ITEM}, up to ${PENALTY_CAPS.meal}.`,
  hydration: `Falling short of your goal costs up to ${PENALTY_CAPS.hydration}.`,
};

function factsOf(day: DiaryDay, unit: VolumeUnit): Record<ScorePart, string> {
  const [load, stool, high] = [symptomLoad(day), worstStool(day), highItemsEaten(day)];
  return {
    symptom: load > 0 ? `Severities add up to ${load}.` : 'None logged.',
    stool: stool ? `Type ${stool.bristol} is the one that counts.` : 'None logged.',
    meal: high.length > 0 ? `${summariseItems(high)}.` : 'Nothing high in FODMAPs.',
    hydration: `${formatVolume(waterDrunk(day), unit)} of ${formatVolume(day.waterGoalMl, unit)}.`,
  };
}

export function ScoreSheet({ day, unit, onClose }: ScoreSheetProps): ReactElement {
  const scored = scoreDay(day);
  const lost = scored && wholeParts(scored);
  const facts = factsOf(day, unit);
  return (
    <Sheet title="How the score adds up" onClose={onClose}>
      <Text variant="note" color="secondary">
        A day starts at 100 with its first entry, and four things can take points away.
      </Text>
      <Column gap="sm">
        {SCORE_PARTS.map((part) => (
          <ListRow
            key={part}
            emblem={SCORE_PART_EMBLEMS[part]}
            title={SCORE_PART_LABELS[part]}
            subtitle={`${facts[part]}\n${RULES[part]}`}
            trailing={lost && <Text variant="strong">{formatPointsLost(lost[part])}</Text>}
          />
        ))}
      </Column>
      {scored && (
        <Row spread>
          <Text color="secondary">100 − {100 - scored.score}</Text>
          <Text variant="section">Score {scored.score}</Text>
        </Row>
      )}
    </Sheet>
  );
}
