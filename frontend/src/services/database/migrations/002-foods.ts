export const foodTables = `
CREATE TABLE foods (id TEXT PRIMARY KEY, body TEXT NOT NULL);
CREATE TABLE dishes (id TEXT PRIMARY KEY, body TEXT NOT NULL);
CREATE TABLE food_table_edition (
  only_row INTEGER PRIMARY KEY CHECK (only_row = 1),
  edition TEXT NOT NULL
);

CREATE TABLE own_foods (id TEXT PRIMARY KEY, body TEXT NOT NULL);
`;
