import * as SecureStore from 'expo-secure-store';

import type { Ports } from '@/services/ports';
import type { KeyValueStorage } from '@/services/ports/keyValueStorage';
import { releasePorts } from '@tumwell/frontend/adapters/releasePorts';

import { createDevApi } from '../standIns/api';
import { localEntitlements } from '../standIns/entitlements';
import { withStorageFaults } from '../standIns/faultyStorage';
import { sampleHealthSource } from '../standIns/health';
import { defineSwitch } from '../switches';

const healthStore = defineSwitch('healthStore', 'Health store, after a restart', [
  'sample',
  'real',
]);

export const secureStorage: KeyValueStorage = {
  getItem: SecureStore.getItemAsync,
  setItem: SecureStore.setItemAsync,
  removeItem: SecureStore.deleteItemAsync,
};

export function phonePorts(): Ports {
  const real = releasePorts();
  return {
    ...real,
    ...withStorageFaults(real),
    health: healthStore.get() === 'real' ? real.health : sampleHealthSource,
    entitlements: localEntitlements(secureStorage),
    api: createDevApi(),
  };
}
