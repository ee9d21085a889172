export const assistantTables = `
CREATE TABLE chat_messages (
  id TEXT PRIMARY KEY,
  epoch_ms INTEGER NOT NULL,
  body TEXT NOT NULL
);
CREATE INDEX chat_messages_by_time ON chat_messages (epoch_ms);

CREATE TABLE weekly_reports (week_start TEXT PRIMARY KEY, body TEXT NOT NULL);

CREATE TABLE photos (file_name TEXT PRIMARY KEY) WITHOUT ROWID;
CREATE INDEX entries_by_photo ON entries (body ->> 'photoUri')
  WHERE body ->> 'photoUri' IS NOT NULL;
`;
