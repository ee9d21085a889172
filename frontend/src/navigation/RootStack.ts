import type { StaticParamList } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';

import { useSettings } from '@/hooks/useSettings';
import { CrashGuard } from '@/screens/failure/CrashGuard';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { PrivacyScreen } from '@/screens/privacy/PrivacyScreen';

import { assistantRoutes } from './routes/assistant';
import { diaryRoutes } from './routes/diary';
import { foodRoutes } from './routes/foods';
import { healthRoutes } from './routes/health';
import { programRoutes } from './routes/program';
import { reminderRoutes } from './routes/reminders';
import { reportRoutes } from './routes/reports';
import { settingsRoutes } from './routes/settings';
import { triggerRoutes } from './routes/triggers';
import { Tabs } from './Tabs';

const useIsOnboarded = (): boolean => useSettings().onboarded;
const useIsNew = (): boolean => !useSettings().onboarded;

export const RootStack = createStackNavigator({
  screenOptions: { headerShown: false, cardStyle: { flex: 1 } },
  screenLayout: CrashGuard,
  groups: {
    FirstRun: { if: useIsNew, screens: { Onboarding: OnboardingScreen } },
    Diary: {
      if: useIsOnboarded,
      screens: {
        Tabs,
        ...diaryRoutes,
        ...foodRoutes,
        ...healthRoutes,
        ...triggerRoutes,
        ...programRoutes,
        ...assistantRoutes,
        ...reportRoutes,
        ...reminderRoutes,
        ...settingsRoutes,
      },
    },
    // Health Connect may ask for this page before onboarding is done.
    Always: { screens: { Privacy: PrivacyScreen } },
  },
});

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation takes its types
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}
