// SQLite itself renews the revision with every change to a meal or a symptom, so no code path can
// leave an analysis looking current when it is not.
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
  stamp TEXT NOT NULL,
  body TEXT NOT NULL
);

CREATE TABLE trigger_candidates (place INTEGER PRIMARY KEY, body TEXT NOT NULL);
`;
