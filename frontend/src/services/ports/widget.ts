import type { WidgetSnapshot } from '@/types/widget';

export interface Widget {
  show(snapshot: WidgetSnapshot): Promise<void>;
}
