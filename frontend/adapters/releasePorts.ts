import type { Ports } from '@/services/ports';

import { createHttpApi } from './api';
import { basicPorts } from './basicPorts';
import { noBilling } from './entitlements';
import { phoneFiles } from './files';
import { phoneHealthSource } from './health';
import { phoneNotifications } from './notifications';
import { phonePhotos } from './photos';
import { phonePrinter } from './printer';
import { phoneWidget } from './widget';

export function releasePorts(): Ports {
  return {
    ...basicPorts,
    health: phoneHealthSource,
    entitlements: noBilling,
    notifications: phoneNotifications,
    widget: phoneWidget,
    files: phoneFiles,
    printer: phonePrinter,
    photos: phonePhotos,
    api: createHttpApi(process.env.EXPO_PUBLIC_API_URL),
  };
}
