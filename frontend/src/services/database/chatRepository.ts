import type { Sql } from '@/services/ports/sql';
import type { ChatMessage } from '@/types/assistant';

import { selectBody } from './selectBody';
import { selectJson } from './selectJson';

const NO_LIMIT = -1;

/** The latest messages, oldest first. */
export function selectChatMessages(sql: Sql, limit: number = NO_LIMIT): Promise<ChatMessage[]> {
  return selectJson(
    sql,
    `SELECT json_group_array(json(body) ORDER BY epoch_ms, row_id) AS json
     FROM (SELECT body, epoch_ms, rowid AS row_id FROM chat_messages
           ORDER BY epoch_ms DESC, rowid DESC LIMIT ?)`,
    [limit]
  );
}

export function selectChatMessage(sql: Sql, id: string): Promise<ChatMessage | null> {
  return selectBody(sql, 'SELECT body FROM chat_messages WHERE id = ?', [id]);
}

/** Adds the messages that are not stored yet. */
export function insertChatMessages(sql: Sql, messages: ChatMessage[]): Promise<void> {
  return sql.run(
    `INSERT OR IGNORE INTO chat_messages (id, epoch_ms, body)
     SELECT value ->> 'id', value ->> '$.at.epochMs', value FROM json_each(?)`,
    [JSON.stringify(messages)]
  );
}

export function deleteChatMessages(sql: Sql): Promise<void> {
  return sql.run('DELETE FROM chat_messages');
}
