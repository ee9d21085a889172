import { diaryTables } from './001-diary';
import { foodTables } from './002-foods';
import { healthTables } from './003-health';
import { triggerTables } from './004-triggers';
import { programTables } from './005-program';
import { assistantTables } from './006-assistant';
import { restoreTables } from './007-restore';

/** A script's place is its version. A released script never changes: add a new one. */
export const MIGRATIONS: readonly string[] = [
  diaryTables,
  foodTables,
  healthTables,
  triggerTables,
  programTables,
  assistantTables,
  restoreTables,
];
