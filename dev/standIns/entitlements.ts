import { addDays } from 'date-fns/addDays';

import { TRIAL_DAYS } from '@/rules/plan';
import type { Entitlements } from '@/services/ports/entitlements';
import type { KeyValueStorage } from '@/services/ports/keyValueStorage';

import { defineSwitch, usePositions } from '../switches';

const TRIAL_END_KEY = 'dev.trialEnd';

/** At "free", the trial decides. */
const plan = defineSwitch('premium', 'Subscription', ['free', 'premium', 'expired']);
const billing = defineSwitch('billing', 'Billing', ['working', 'restorable', 'failing', 'absent']);

function reachStore(): void {
  if (billing.get() === 'failing') throw new Error('The store cannot be reached');
}

export function localEntitlements(storage: KeyValueStorage): Entitlements {
  return {
    get isOnSale() {
      return billing.get() !== 'absent';
    },
    async startTrial() {
      reachStore();
      if (await storage.getItem(TRIAL_END_KEY)) return;
      await storage.setItem(TRIAL_END_KEY, addDays(Date.now(), TRIAL_DAYS).toISOString());
    },
    async purchase() {
      reachStore();
      plan.set('premium');
    },
    async restore() {
      reachStore();
      if (billing.get() === 'restorable') plan.set('premium');
    },
    async current() {
      if (plan.get() === 'premium') return { premium: true, premiumExpires: null };
      const premiumExpires =
        plan.get() === 'expired'
          ? addDays(Date.now(), -1).toISOString()
          : await storage.getItem(TRIAL_END_KEY);
      const premium = premiumExpires !== null && Date.now() < Date.parse(premiumExpires);
      return { premium, premiumExpires };
    },
    onChange: (listener) => void usePositions.subscribe(listener),
  };
}

export function forgetEntitlement(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(TRIAL_END_KEY);
}
