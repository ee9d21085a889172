// UNBUILT
import type { Core } from './core';
import type { FoodStore } from './foodStore';
import type { PremiumStore } from './premiumStore';

export type Assistant = object;

export async function openAssistant(
  _core: Core,
  _premium: PremiumStore,
  _foods: FoodStore
): Promise<Assistant> {
  return {};
}
