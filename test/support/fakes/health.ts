// UNBUILT
import type { HealthSource } from '@/services/ports/healthSource';

export function fakeHealth(): HealthSource {
  return {};
}
