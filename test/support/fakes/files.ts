// UNBUILT
import type { Files } from '@/services/ports/files';

export function fakeFiles(): Files {
  return {};
}
