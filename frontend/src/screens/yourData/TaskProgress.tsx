import type { ReactElement } from 'react';

import { Card } from '@/components/base/Card';
import { Meter } from '@/components/base/Meter';

interface TaskProgressProps {
  label: string;
  share: number;
}

export function TaskProgress({ label, share }: TaskProgressProps): ReactElement {
  const percent = Math.round(share * 100);
  return (
    <Card variant="flat" accessible role="progressbar" aria-label={label} aria-valuenow={percent}>
      <Meter share={share} label={`${label}…`} value={`${percent}%`} />
    </Card>
  );
}
