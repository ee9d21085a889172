export const programTables = `
CREATE TABLE programs (start_date TEXT PRIMARY KEY, body TEXT NOT NULL) WITHOUT ROWID;

CREATE TABLE challenges (id TEXT PRIMARY KEY, body TEXT NOT NULL);
`;
