// UNBUILT
import type { Api } from '@/services/ports/api';

export function fakeApi(): Api {
  return {};
}
