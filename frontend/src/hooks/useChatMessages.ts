import type { UseQueryResult } from '@tanstack/react-query';

import { selectChatMessages } from '@/services/database/chatRepository';
import type { ChatMessage } from '@/types/assistant';

import { useStored } from './useStored';

/** Reads the latest `limit` messages, oldest first. */
export function useChatMessages(limit: number): UseQueryResult<ChatMessage[]> {
  return useStored({
    key: ['chat', limit],
    topics: ['chat'],
    keepsPrevious: true,
    read: ({ db }) => db.read((sql) => selectChatMessages(sql, limit)),
  });
}
