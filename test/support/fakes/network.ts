// UNBUILT
import type { Network } from '@/services/ports/network';

export function fakeNetwork(): Network {
  return {};
}
