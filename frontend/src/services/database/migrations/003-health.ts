// UNBUILT
export const healthTables = 'SELECT 1';
