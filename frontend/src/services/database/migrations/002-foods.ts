// UNBUILT
export const foodTables = 'SELECT 1';
