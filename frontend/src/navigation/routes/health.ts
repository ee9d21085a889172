import { HealthSyncScreen } from '@/screens/healthSync/HealthSyncScreen';

export const healthRoutes = {
  HealthSync: HealthSyncScreen,
};
