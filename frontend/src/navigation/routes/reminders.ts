import { RemindersScreen } from '@/screens/reminders/RemindersScreen';
import { WidgetScreen } from '@/screens/widget/WidgetScreen';

export const reminderRoutes = { Reminders: RemindersScreen, Widget: WidgetScreen };
