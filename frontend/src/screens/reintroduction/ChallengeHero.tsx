import type { ReactElement } from 'react';

import type { Challenge, ChallengeDay } from '@/types/program';
import { formatDay } from '@/utils/format';

import { describeGroups } from './challengeText';
import type { PortionStatus } from './PlateDrawing';
import { buildPortionColumn, PortionsHero } from './PortionsHero';
import { useChallengeFood } from './useChallengeFood';

function getPortionStatus(day: ChallengeDay, { endedBy }: Challenge): PortionStatus {
  if (!day.eaten) return 'notEaten';
  if (day.symptoms.some(({ id }) => id === endedBy?.id)) return 'severeSymptom';
  if (day.symptoms.length > 0) return 'symptoms';
  return day.checkedIn ? 'noSymptoms' : 'eaten';
}

export function ChallengeHero({ challenge }: { challenge: Challenge }): ReactElement {
  const food = useChallengeFood(challenge);
  const { label, state, startDate, days } = challenge;
  const startLabel = state === 'planned' ? 'Planned' : `Started ${formatDay(startDate, 'full')}`;
  return (
    <PortionsHero
      title={label}
      subtitle={`${startLabel} · ${describeGroups(food)}`}
      columns={days.map((day) =>
        buildPortionColumn(food, day.grams, getPortionStatus(day, challenge))
      )}
    />
  );
}
