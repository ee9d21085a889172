import { readWidgetSnapshot } from '@/services/widget/snapshot';

import type { Core } from './core';
import { followDiary } from './followDiary';

export function keepWidgetCurrent(core: Core): void {
  const { diary, settings, ports } = core;
  followDiary(core, async () =>
    ports.widget.show(await readWidgetSnapshot(diary, ports.clock, settings.getState().settings))
  );
}
