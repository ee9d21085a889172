import { Linking } from 'react-native';
import healthKit from 'react-native-health';

import type { HealthSource } from '@/services/ports/healthSource';

import { systemClock } from './clock';
import { appleHealthSource } from './healthStores/appleHealth';

export const phoneHealthSource: HealthSource = appleHealthSource(healthKit, systemClock, Linking);
