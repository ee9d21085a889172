import { Linking } from 'react-native';
import healthKit from 'react-native-health';

import type { HealthSource } from '@/services/ports/healthSource';

import { systemClock } from './clock';
import { createAppleHealthSource } from './healthStores/appleHealth';

export const phoneHealthSource: HealthSource = createAppleHealthSource(
  healthKit,
  systemClock,
  Linking
);
