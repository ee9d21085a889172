import { ReportsScreen } from '@/screens/reports/ReportsScreen';

export const reportRoutes = {
  Reports: ReportsScreen,
};
