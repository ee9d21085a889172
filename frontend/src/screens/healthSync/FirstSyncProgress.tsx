import type { ReactElement } from 'react';

import { StatusCard } from '@/components/base/StatusCard';
import { HEALTH_EMBLEM } from '@/components/health/emblems';
import { useHealthState } from '@/hooks/useHealth';
import { TaskProgress } from '@/screens/yourData/TaskProgress';
import { FIRST_READ_DAYS } from '@/services/health/syncKind';

export function FirstSyncProgress(): ReactElement {
  const progress = useHealthState((state) => state.progress ?? 0);
  return (
    <StatusCard
      emblem={HEALTH_EMBLEM}
      title="Catching up"
      message={`The first read goes back as far as ${FIRST_READ_DAYS} days. You can carry on logging.`}
    >
      <TaskProgress label="Reading health data" share={progress} />
    </StatusCard>
  );
}
