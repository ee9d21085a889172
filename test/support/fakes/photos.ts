// UNBUILT
import type { Photos } from '@/services/ports/photos';

export function fakePhotos(): Photos {
  return {};
}
