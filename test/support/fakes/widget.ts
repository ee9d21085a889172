// UNBUILT
import type { Widget } from '@/services/ports/widget';

export function fakeWidget(): Widget {
  return {};
}
