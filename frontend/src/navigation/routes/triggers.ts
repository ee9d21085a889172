import { TriggerDetailScreen } from '@/screens/triggerDetail/TriggerDetailScreen';

export const triggerRoutes = {
  TriggerDetail: TriggerDetailScreen,
};
