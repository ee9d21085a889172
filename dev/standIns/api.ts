import type { Api } from '@/services/ports/api';
import { httpApi } from '@tumwell/frontend/adapters/api';

import { devServerUrl } from '../server/address';
import { pathOf, SERVER_POSITIONS } from '../server/contract';
import { defineSwitch } from '../switches';

const server = defineSwitch('server', 'Server', SERVER_POSITIONS);

/** The app's real client, aimed at the development server. Each call reads the switch anew. */
export function devApi(): Api {
  const url = devServerUrl();
  return new Proxy(httpApi(url), {
    get: (_api, call: keyof Api) => httpApi(url && url + pathOf(server.get()))[call],
  });
}
