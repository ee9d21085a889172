import { ChatScreen } from '@/screens/chat/ChatScreen';

export const assistantRoutes = {
  Chat: ChatScreen,
};
