import { createStore, type StoreApi } from 'zustand/vanilla';

import { getChatContextRange } from '@/rules/assistant/chatTurns';
import { findConcerns } from '@/rules/assistant/concerns';
import { deleteChatMessages, insertChatMessages } from '@/services/database/chatRepository';
import type { Core } from '@/store/core';
import type { ChatMessage } from '@/types/assistant';

import type { JobStore } from './jobStore';

interface ChatState {
  /** The composer's text. It is held here so that leaving the screen does not discard it. */
  draft: string;
  setDraft(draft: string): void;
  /** Stores `text` as a question with its red-flag concerns, and enqueues a job for the reply. */
  sendQuestion(text: string): Promise<void>;
  clearThread(): Promise<void>;
}

export type ChatStore = StoreApi<ChatState>;

export function createChatStore(core: Core, jobStore: JobStore): ChatStore {
  const { ports, db, diary, time, lifecycle } = core;
  const { enqueueJob, removeJob } = jobStore.getState();

  const store = createStore<ChatState>((set, get) => ({
    draft: '',
    setDraft: (draft) => set({ draft }),
    async sendQuestion(text) {
      const days = await diary.readDays(getChatContextRange(time.getState().today));
      const question: ChatMessage = {
        id: ports.newId(),
        role: 'user',
        text,
        at: ports.clock.now(),
        concerns: findConcerns(days, text),
      };
      await db.write(['chat'], (sql) => insertChatMessages(sql, [question]));
      enqueueJob({ kind: 'chat', questionId: question.id });
      // `text` may be a suggested prompt, in which case the draft is still unsent.
      if (get().draft.trim() === text) set({ draft: '' });
    },
    async clearThread() {
      await db.write(['chat'], deleteChatMessages);
      for (const job of jobStore.getState().jobs) {
        if (job.kind === 'chat') removeJob(job.id);
      }
    },
  }));

  lifecycle.erase.on(() => store.setState({ draft: '' }));
  return store;
}
