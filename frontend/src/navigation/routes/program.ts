import { PaywallScreen } from '@/screens/paywall/PaywallScreen';
import { ProgramScreen } from '@/screens/program/ProgramScreen';
import { ReintroductionScreen } from '@/screens/reintroduction/ReintroductionScreen';

export const programRoutes = {
  Paywall: PaywallScreen,
  Program: ProgramScreen,
  Reintroduction: ReintroductionScreen,
};
