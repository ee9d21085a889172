import { CareAdviceScreen } from '@/screens/careAdvice/CareAdviceScreen';
import { DayScreen } from '@/screens/day/DayScreen';
import { HistoryScreen } from '@/screens/history/HistoryScreen';
import { MealFormScreen } from '@/screens/mealForm/MealFormScreen';
import { MoodFormScreen } from '@/screens/moodForm/MoodFormScreen';
import { StoolFormScreen } from '@/screens/stoolForm/StoolFormScreen';
import { SupplementFormScreen } from '@/screens/supplementForm/SupplementFormScreen';
import { SymptomFormScreen } from '@/screens/symptomForm/SymptomFormScreen';
import { WaterFormScreen } from '@/screens/waterForm/WaterFormScreen';

export const diaryRoutes = {
  MealForm: MealFormScreen,
  SymptomForm: SymptomFormScreen,
  StoolForm: StoolFormScreen,
  WaterForm: WaterFormScreen,
  SupplementForm: SupplementFormScreen,
  MoodForm: MoodFormScreen,
  CareAdvice: CareAdviceScreen,
  Day: DayScreen,
  History: HistoryScreen,
};
