import { HealthMeasureScreen } from '@/screens/healthMeasure/HealthMeasureScreen';
import { HealthSyncScreen } from '@/screens/healthSync/HealthSyncScreen';

export const healthRoutes = {
  HealthMeasure: HealthMeasureScreen,
  HealthSync: HealthSyncScreen,
};
