import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Ports } from '@/services/ports';

import { systemClock } from './clock';
import { systemNetwork } from './network';
import { connectSqlite } from './sqlite';

/** The real adapters that need nothing of a phone, and so also run in a browser. */
export const basicPorts = {
  clock: systemClock,
  newId: randomUUID,
  connectSql: connectSqlite,
  storage: AsyncStorage,
  network: systemNetwork,
} satisfies Partial<Ports>;
