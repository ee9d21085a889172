// UNBUILT
export const assistantTables = 'SELECT 1';
