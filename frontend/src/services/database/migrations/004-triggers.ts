// UNBUILT
export const triggerTables = 'SELECT 1';
