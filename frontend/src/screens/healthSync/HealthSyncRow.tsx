import type { ReactElement } from 'react';

import { ListRow } from '@/components/base/ListRow';
import { HEALTH_EMBLEM } from '@/components/health/emblems';
import { useStack } from '@/hooks/useStack';

import { useLastSyncedText } from './useLastSyncedText';
import { useSyncStatus } from './useSyncStatus';

export function HealthSyncRow(): ReactElement {
  const stack = useStack();
  const syncStatus = useSyncStatus();
  const lastSyncedText = useLastSyncedText();
  return (
    <ListRow
      emblem={HEALTH_EMBLEM}
      title="Health sync"
      subtitle={syncStatus?.status === 'off' ? 'Off' : (syncStatus?.title ?? lastSyncedText)}
      onPress={() => stack.navigate('HealthSync')}
    />
  );
}
