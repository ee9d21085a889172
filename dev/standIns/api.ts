// UNBUILT
import type { Api } from '@/services/ports/api';

export function devApi(): Api {
  return {};
}
