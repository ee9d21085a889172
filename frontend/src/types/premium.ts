export interface Entitlement {
  premium: boolean;
  /** An ISO instant. */
  premiumExpires: string | null;
}

export type PremiumFeature =
  'triggers' | 'photo' | 'chat' | 'reintroduction' | 'weeklyReports' | 'program';
