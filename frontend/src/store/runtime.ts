import type { QueryClient } from '@tanstack/react-query';

import type { Ports } from '@/services/ports';

import { type Assistant, openAssistant } from './assistant';
import { type Core, openCore } from './core';
import { type FoodStore, openFoodStore } from './foodStore';
import { type HealthStore, openHealthStore } from './healthStore';
import { openPremiumStore, type PremiumStore } from './premiumStore';
import { createQueryCache } from './queries';
import { createReminderStore, type ReminderStore } from './reminderStore';
import { openTriggerStore, type TriggerStore } from './triggerStore';
import { keepWidgetCurrent } from './widgetUpdates';

/** The running app: the core, and one store for each subject. */
export interface Runtime extends Core {
  queries: QueryClient;
  foods: FoodStore;
  premium: PremiumStore;
  health: HealthStore;
  reminders: ReminderStore;
  triggers: TriggerStore;
  assistant: Assistant;
}

export async function openRuntime(ports: Ports): Promise<Runtime> {
  const core = await openCore(ports);
  const [foods, premium, health] = await Promise.all([
    openFoodStore(core),
    openPremiumStore(core),
    openHealthStore(core),
  ]);
  const [triggers, assistant] = await Promise.all([
    openTriggerStore(core, premium),
    openAssistant(core, premium, foods),
  ]);
  keepWidgetCurrent(core);
  const reminders = createReminderStore(core);
  const queries = createQueryCache(core.db);
  return { ...core, queries, foods, premium, health, reminders, triggers, assistant };
}
