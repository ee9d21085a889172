import { CareAdviceScreen } from '@/screens/careAdvice/CareAdviceScreen';
import { DayScreen } from '@/screens/day/DayScreen';
import { HistoryScreen } from '@/screens/history/HistoryScreen';

export const diaryRoutes = {
  CareAdvice: CareAdviceScreen,
  Day: DayScreen,
  History: HistoryScreen,
};
