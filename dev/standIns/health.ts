// UNBUILT
import type { HealthSource } from '@/services/ports/healthSource';

export const sampleHealthSource: HealthSource = {};
