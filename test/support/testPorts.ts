import { randomUUID } from 'node:crypto';

import type { Ports } from '@/services/ports';

import { createFakeApi } from './fakes/api';
import { fakeClock } from './fakes/clock';
import { fakeEntitlements } from './fakes/entitlements';
import { fakeFiles } from './fakes/files';
import { fakeHealth } from './fakes/health';
import { createFakeNetwork } from './fakes/network';
import { fakeNotifications } from './fakes/notifications';
import { createFakePhotos } from './fakes/photos';
import { fakePrinter } from './fakes/printer';
import { memorySql } from './fakes/sql';
import { fakeStorage } from './fakes/storage';
import { fakeWidget } from './fakes/widget';

/** One phone's worth of ports, in memory. Opening the app on them again is a restart. */
export function testPorts<Given extends Partial<Ports>>(given = {} as Given) {
  const sql = memorySql();
  return {
    clock: fakeClock(),
    newId: () => randomUUID(),
    connectSql: () => sql,
    storage: fakeStorage(),
    health: fakeHealth(),
    entitlements: fakeEntitlements(),
    notifications: fakeNotifications(),
    widget: fakeWidget(),
    files: fakeFiles(),
    printer: fakePrinter(),
    photos: createFakePhotos(),
    network: createFakeNetwork(),
    api: createFakeApi(),
    ...given,
  };
}
