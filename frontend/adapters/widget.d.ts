import type { Widget } from '@/services/ports/widget';

/** Made by widget.ios.ts or widget.android.ts. */
export declare const phoneWidget: Widget;
