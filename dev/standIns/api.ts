import type { Api } from '@/services/ports/api';
import { createHttpApi } from '@tumwell/frontend/adapters/api';

import { devServerUrl } from '../server/address';
import { pathOf, SERVER_POSITIONS } from '../server/contract';
import { defineSwitch } from '../switches';

const server = defineSwitch('server', 'Server', SERVER_POSITIONS);

/** The app's real client, aimed at the development server. Each call reads the switch anew. */
export function createDevApi(): Api {
  const url = devServerUrl();
  return new Proxy(createHttpApi(url), {
    get: (_api, call: keyof Api) => createHttpApi(url && url + pathOf(server.get()))[call],
  });
}
