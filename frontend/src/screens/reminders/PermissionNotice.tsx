import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/base/Notice';
import { useRuntime } from '@/hooks/useRuntime';
import { inBackground } from '@/utils/background';

export function PermissionNotice(): ReactElement | null {
  const { reminders, ports } = useRuntime();
  const { permission, askPermission } = useStore(reminders);
  if (permission === null || permission === 'granted') return null;

  const wayForward =
    permission === 'blocked'
      ? { label: 'Open phone settings', go: ports.notifications.openSystemSettings }
      : { label: 'Allow notifications', go: askPermission };
  return (
    <Notice
      tone="amber"
      icon="notifications-off-outline"
      title="Notifications are not allowed"
      message="No reminder can reach you until Tumwell may send notifications."
      actions={[{ label: wayForward.label, onPress: () => inBackground(wayForward.go()) }]}
    />
  );
}
