import type { ReactElement } from 'react';

import { Meter } from '@/components/base/Meter';
import { Column } from '@/components/layout/Flex';
import { SCORE_PART_EMBLEMS } from '@/components/score/emblems';
import { SCORE_PART_LABELS } from '@/config/labels';
import { toOneDecimal } from '@/rules/amounts';
import { SCORE_PARTS, type ScorePart } from '@/types/diary';
import { countOf, formatPointsLost } from '@/utils/format';

import { TrendPanel } from './TrendPanel';
import type { Trends } from './useTrends';

const CAUSES: Record<ScorePart, string> = {
  symptom: 'Symptoms',
  stool: 'Hard or soft stools',
  meal: 'High-FODMAP food',
  hydration: 'Too little water',
};

export function PointsLost({ summary }: Trends): ReactElement | null {
  const losses = SCORE_PARTS.map((part) => ({
    part,
    points: toOneDecimal(summary.pointsLost[part]),
  })).sort((a, b) => b.points - a.points);
  const [most] = losses;
  if (!most?.points) return null;
  return (
    <TrendPanel
      emblem={{ icon: 'podium-outline', tone: 'indigo' }}
      title="What cost the most points"
      finding={`${CAUSES[most.part]}, at ${countOf(most.points, 'point')} a day.`}
    >
      <Column gap="sm">
        {losses.map(({ part, points }) => (
          <Meter
            key={part}
            label={SCORE_PART_LABELS[part]}
            value={formatPointsLost(points)}
            share={points / most.points}
            tone={SCORE_PART_EMBLEMS[part].tone}
          />
        ))}
      </Column>
    </TrendPanel>
  );
}
