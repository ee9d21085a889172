// UNBUILT
import type { HealthSource } from '@/services/ports/healthSource';

export const phoneHealthSource: HealthSource = {};
