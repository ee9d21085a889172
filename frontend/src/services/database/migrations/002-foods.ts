export const foodTables = `
CREATE TABLE foods (id TEXT PRIMARY KEY, body TEXT NOT NULL);
CREATE TABLE dishes (id TEXT PRIMARY KEY, body TEXT NOT NULL);
CREATE TABLE food_table_checksum (
  only_row INTEGER PRIMARY KEY CHECK (only_row = 1),
  checksum TEXT NOT NULL
);

CREATE TABLE own_foods (id TEXT PRIMARY KEY, body TEXT NOT NULL);
`;
