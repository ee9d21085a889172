import { createStore, type StoreApi } from 'zustand/vanilla';

import { readPlannedNotifications } from '@/services/reminders/reminders';
import type { NotificationPermission } from '@/types/reminders';
import { REMINDER_KINDS } from '@/types/settings';

import type { Core } from './core';
import { followDiary } from './followDiary';

interface ReminderState {
  /** Null until the phone has been asked. */
  permission: NotificationPermission | null;
  /** Resolves to whether permission was given. */
  askPermission(): Promise<boolean>;
  /** Switches every kind on if permission is given, and resolves to whether it was. */
  turnOnAll(): Promise<boolean>;
}

export type ReminderStore = StoreApi<ReminderState>;

export function createReminderStore(core: Core): ReminderStore {
  const { notifications, clock } = core.ports;

  const store = createStore<ReminderState>((_set, get) => ({
    permission: null,
    async askPermission() {
      await notifications.askPermission();
      await reschedule();
      return get().permission === 'granted';
    },
    async turnOnAll() {
      if (!(await get().askPermission())) return false;
      await core.settings.getState().change({ reminders: [...REMINDER_KINDS] });
      return true;
    },
  }));

  const reschedule: () => Promise<void> = followDiary(core, async () => {
    const permission = await notifications.permission();
    store.setState({ permission });
    const { settings } = core.settings.getState();
    await notifications.schedule(
      permission === 'granted' ? await readPlannedNotifications(core.diary, clock, settings) : []
    );
  });
  core.lifecycle.erase.on(() => notifications.dismissShown());
  return store;
}
