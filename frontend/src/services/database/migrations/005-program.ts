// UNBUILT
export const programTables = 'SELECT 1';
