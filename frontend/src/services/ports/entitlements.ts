import type { Entitlement } from '@/types/premium';

export interface Entitlements {
  startTrial(): Promise<void>;
  purchase(): Promise<void>;
  restore(): Promise<void>;
  current(): Promise<Entitlement>;
}
