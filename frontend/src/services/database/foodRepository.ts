import type { Sql } from '@/services/ports/sql';
import type { Food, FoodTable } from '@tumwell/common/foods/types';

import { selectJson } from './selectJson';

type TableName = 'foods' | 'dishes' | 'own_foods';

function insertBodies(sql: Sql, table: TableName, bodies: { id: string }[]): Promise<void> {
  return sql.run(`INSERT OR IGNORE INTO ${table} SELECT value ->> 'id', value FROM json_each(?)`, [
    JSON.stringify(bodies),
  ]);
}

/** Returns undefined when the table has not been seeded. */
export async function selectTableChecksum(sql: Sql): Promise<string | undefined> {
  const [row] = await sql.all<{ checksum: string }>('SELECT checksum FROM food_table_checksum');
  return row?.checksum;
}

export async function replaceFoodTable(
  sql: Sql,
  checksum: string,
  table: FoodTable
): Promise<void> {
  await sql.exec('DELETE FROM foods; DELETE FROM dishes');
  await insertBodies(sql, 'foods', table.foods);
  await insertBodies(sql, 'dishes', table.dishes);
  await sql.run('REPLACE INTO food_table_checksum VALUES (1, ?)', [checksum]);
}

export function selectOwnFoods(sql: Sql): Promise<Food[]> {
  return selectJson(
    sql,
    'SELECT json_group_array(json(body)) AS json FROM (SELECT body FROM own_foods ORDER BY rowid)'
  );
}

/** Ignores each food whose id is already stored. */
export function insertOwnFoods(sql: Sql, foods: Food[]): Promise<void> {
  return insertBodies(sql, 'own_foods', foods);
}

export function upsertOwnFood(sql: Sql, food: Food): Promise<void> {
  return sql.run('REPLACE INTO own_foods VALUES (?, ?)', [food.id, JSON.stringify(food)]);
}

export function deleteOwnFood(sql: Sql, id: string): Promise<void> {
  return sql.run('DELETE FROM own_foods WHERE id = ?', [id]);
}
