export const restoreTables = `
CREATE TABLE settings_rollback (
  only_row INTEGER PRIMARY KEY CHECK (only_row = 1),
  body TEXT NOT NULL
);
`;
