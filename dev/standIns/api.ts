import type { Api } from '@/services/ports/api';
import { createHttpApi } from '@tumwell/frontend/adapters/api';

import { devServerUrl } from '../server/address';
import { pathOf, SERVER_POSITIONS } from '../server/contract';
import { defineSwitch } from '../switches';

const server = defineSwitch('server', 'Server', SERVER_POSITIONS);

/** The real HTTP client for the development server. Each request re-reads the `server` switch. */
export function createDevApi(): Api {
  const url = devServerUrl();
  return new Proxy(createHttpApi(url), {
    get: (_api, method: keyof Api) => createHttpApi(url && url + pathOf(server.get()))[method],
  });
}
