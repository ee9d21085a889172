import { rangeEnding } from '@/rules/days';
import type { ChatMessage } from '@/types/assistant';
import type { DayKey, DayRange } from '@/types/time';

export interface ChatTurn {
  /** A question, unless the loaded page of messages starts with a reply. */
  firstMessage: ChatMessage;
  replies: ChatMessage[];
}

const CONTEXT_DAY_COUNT = 7;

/** Returns the calendar days that are summarised for a question asked on `day`. */
export function getChatContextRange(day: DayKey): DayRange {
  return rangeEnding(day, CONTEXT_DAY_COUNT);
}

/** The id is derived from `questionId`, so inserting a reply is idempotent. */
export function getReplyId(questionId: string): string {
  return `${questionId}-reply`;
}

/** Copies `question.at`, so a delayed reply still sorts directly after its question. */
export function createReply(question: ChatMessage, text: string): ChatMessage {
  return { id: getReplyId(question.id), role: 'assistant', text, at: question.at };
}

export function groupIntoTurns(messages: ChatMessage[]): ChatTurn[] {
  const turns: ChatTurn[] = [];
  for (const message of messages) {
    const lastTurn = turns.at(-1);
    if (lastTurn && message.role === 'assistant') lastTurn.replies.push(message);
    else turns.push({ firstMessage: message, replies: [] });
  }
  return turns;
}
