import AsyncStorage from '@react-native-async-storage/async-storage';

import { seedFoodTable } from '@/services/foods/seedFoodTable';
import type { Ports } from '@/services/ports';
import { openCore } from '@/store/core';

import type { Scenario } from './scenarios';
import { seedScenario } from './seedScenario';
import { resetSwitches, SWITCHES_KEY } from './switches';

async function uninstall(ports: Ports): Promise<void> {
  const sql = await ports.connectSql();
  const tables = await sql.all<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%'"
  );
  const drops = tables.map(({ name }) => `DROP TABLE "${name}";`).join('');
  await sql.exec(`PRAGMA foreign_keys = OFF; ${drops} PRAGMA user_version = 0`);
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key !== SWITCHES_KEY);
  await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
}

export async function loadScenario(ports: Ports, scenario: Scenario): Promise<void> {
  resetSwitches();
  await uninstall(ports);
  const core = await openCore(ports);
  // The app would seed this in the background, which races a test that compares tables.
  await seedFoodTable(core.db);
  await seedScenario(core, scenario);
}
