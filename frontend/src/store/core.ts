import { openDatabase, type Database } from '@/services/database/database';
import { createDiary, type Diary } from '@/services/diary/diary';
import type { Ports } from '@/services/ports';

import { createLifecycle, type Lifecycle } from './lifecycle';
import { openSettingsStore, type SettingsStore } from './settingsStore';
import { createSnackStore, type SnackStore } from './snackStore';
import { createTimeStore, type TimeStore } from './timeStore';
import { rollBackSettings } from './yourData/settingsRollback';

/** What every feature is built on. */
export interface Core {
  ports: Ports;
  db: Database;
  diary: Diary;
  settings: SettingsStore;
  time: TimeStore;
  snacks: SnackStore;
  lifecycle: Lifecycle;
}

export async function openCore(ports: Ports): Promise<Core> {
  const db = await openDatabase(await ports.connectSql());
  const diary = createDiary(db, ports.clock);
  const settings = await openSettingsStore(ports.storage, diary);
  await rollBackSettings(db, settings);
  const time = createTimeStore(ports.clock, settings);
  const lifecycle = createLifecycle();

  const { refresh } = time.getState();
  lifecycle.tick.on(refresh);
  lifecycle.foreground.on(refresh);
  settings.subscribe(refresh);
  db.onChange(['diary'], refresh);

  return { ports, db, diary, settings, time, lifecycle, snacks: createSnackStore() };
}
