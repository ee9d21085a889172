import type { ReactElement } from 'react';

import { Pill } from '@/components/base/Pill';
import { LEVEL_LABELS } from '@/config/labels';
import type { FodmapLevel } from '@tumwell/common/fodmap';

interface LevelPillProps {
  level: FodmapLevel;
}

export function LevelPill({ level }: LevelPillProps): ReactElement {
  return <Pill label={LEVEL_LABELS[level]} tone={level === 'unknown' ? 'neutral' : level} />;
}
