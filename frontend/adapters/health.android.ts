import { Linking } from 'react-native';
import * as client from 'react-native-health-connect';

import type { HealthSource } from '@/services/ports/healthSource';

import { systemClock } from './clock';
import { createHealthConnectSource } from './healthStores/healthConnect';

export const phoneHealthSource: HealthSource = createHealthConnectSource(
  client,
  systemClock,
  Linking
);
