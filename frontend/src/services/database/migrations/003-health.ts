export const healthTables = `
CREATE TABLE health_samples (
  id TEXT PRIMARY KEY,
  series TEXT NOT NULL,
  day TEXT NOT NULL,
  synced INTEGER NOT NULL,
  body TEXT NOT NULL
);
CREATE INDEX health_samples_by_day ON health_samples (day, series);

CREATE TABLE health_reads (
  kind TEXT PRIMARY KEY,
  epoch_ms INTEGER NOT NULL
) WITHOUT ROWID;
`;
