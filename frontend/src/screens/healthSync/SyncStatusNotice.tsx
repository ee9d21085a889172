import type { ReactElement } from 'react';

import { Notice } from '@/components/base/Notice';

import { useSyncStatus } from './useSyncStatus';

export function SyncStatusNotice(): ReactElement | null {
  const syncStatus = useSyncStatus();
  if (!syncStatus) return null;
  const { emblem, title, message, actions } = syncStatus;
  return <Notice {...emblem} title={title} message={message} actions={actions} />;
}
