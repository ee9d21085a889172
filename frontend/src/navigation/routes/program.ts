import { PaywallScreen } from '@/screens/paywall/PaywallScreen';
import { ProgramScreen } from '@/screens/program/ProgramScreen';
import { PastChallengeScreen } from '@/screens/reintroduction/PastChallengeScreen';
import { ReintroductionScreen } from '@/screens/reintroduction/ReintroductionScreen';

export const programRoutes = {
  Paywall: PaywallScreen,
  Program: ProgramScreen,
  Reintroduction: ReintroductionScreen,
  PastChallenge: PastChallengeScreen,
};
