// SQL triggers replace the revision token on every insert or delete of a meal or symptom (an edit is
// both), so no write path can skip invalidating the cached analysis.
export const triggerTables = `
CREATE TABLE trigger_revision (token TEXT NOT NULL);

CREATE TRIGGER revise_on_insert AFTER INSERT ON entries WHEN NEW.kind IN ('meal', 'symptom')
BEGIN
  DELETE FROM trigger_revision;
  INSERT INTO trigger_revision VALUES (hex(randomblob(8)));
END;

CREATE TRIGGER revise_on_delete AFTER DELETE ON entries WHEN OLD.kind IN ('meal', 'symptom')
BEGIN
  UPDATE trigger_revision SET token = hex(randomblob(8));
END;

CREATE TABLE transit_profile (
  only_row INTEGER PRIMARY KEY CHECK (only_row = 1),
  cache_key TEXT NOT NULL,
  body TEXT NOT NULL
);

CREATE TABLE trigger_candidates (rank INTEGER PRIMARY KEY, body TEXT NOT NULL);
`;
