export interface Entitlement {
  premium: boolean;
  /** An ISO instant. Null before any trial, and while a subscription renews by itself. */
  premiumExpires: string | null;
}

/** `ending` is premium with an end date, as in the trial. */
export type Plan = 'free' | 'ending' | 'subscribed' | 'expired';

export const PREMIUM_FEATURES = [
  'triggers',
  'program',
  'reintroduction',
  'photo',
  'chat',
  'weeklyReports',
] as const;
export type PremiumFeature = (typeof PREMIUM_FEATURES)[number];
