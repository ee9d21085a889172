import type { Entitlement } from '@/types/premium';

export interface Entitlements {
  /** False in a build without billing, so that the paywall can say so before anyone tries. */
  readonly isOnSale: boolean;
  startTrial(): Promise<void>;
  purchase(): Promise<void>;
  restore(): Promise<void>;
  current(): Promise<Entitlement>;
  /** For a change made outside the app, such as a renewal or a refund. */
  onChange(listener: () => void): void;
}
