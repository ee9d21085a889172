export const diaryTables = `
CREATE TABLE entries (
  kind TEXT NOT NULL,
  id TEXT NOT NULL,
  wall_ms INTEGER NOT NULL,
  body TEXT NOT NULL,
  PRIMARY KEY (kind, id)
);
CREATE INDEX entries_by_time ON entries (wall_ms);
CREATE INDEX entries_by_kind ON entries (kind, wall_ms);
CREATE INDEX supplements_by_name ON entries (body ->> 'name', wall_ms) WHERE kind = 'supplement';

CREATE TABLE no_symptom_days (day TEXT PRIMARY KEY) WITHOUT ROWID;

CREATE TABLE daily_scores (
  day TEXT PRIMARY KEY,
  score INTEGER NOT NULL,
  parts TEXT NOT NULL,
  complete INTEGER NOT NULL
) WITHOUT ROWID;

CREATE TABLE scoring_basis (
  only_row INTEGER PRIMARY KEY CHECK (only_row = 1),
  body TEXT NOT NULL
);
`;
