import type { Ports } from '@/services/ports';
import { basicPorts } from '@tumwell/frontend/adapters/basicPorts';

import { createDevApi } from '../standIns/api';
import { localEntitlements } from '../standIns/entitlements';
import { withStorageFaults } from '../standIns/faultyStorage';
import { browserFiles } from '../standIns/files';
import { sampleHealthSource } from '../standIns/health';
import { browserNotifications } from '../standIns/notifications';
import { browserPhotos } from '../standIns/photos';
import { browserPrinter } from '../standIns/printer';
import { browserWidget } from '../standIns/widget';

export function browserPorts(): Ports {
  return {
    ...basicPorts,
    ...withStorageFaults(basicPorts),
    health: sampleHealthSource,
    entitlements: localEntitlements(basicPorts.storage),
    notifications: browserNotifications,
    widget: browserWidget,
    files: browserFiles,
    printer: browserPrinter,
    photos: browserPhotos,
    api: createDevApi(),
  };
}
