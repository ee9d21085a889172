import type { HealthSource } from '@/services/ports/healthSource';

/** Apple Health in health.ios.ts, and Health Connect in health.android.ts. */
export const phoneHealthSource: HealthSource;
