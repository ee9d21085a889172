// UNBUILT
import type { Widget } from '@/services/ports/widget';

export const browserWidget: Widget = {};
