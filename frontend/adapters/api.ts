// UNBUILT
import type { Api } from '@/services/ports/api';

export function httpApi(_address: string | undefined): Api {
  return {};
}
