import type { Sql } from '@/services/ports/sql';
import type { Food, FoodTable } from '@tumwell/common/foods/types';

import { selectJson } from './selectJson';

type TableName = 'foods' | 'dishes' | 'own_foods';

/** Returns the parsed `body` of every row, in insertion order. */
function selectBodies<Body>(sql: Sql, table: TableName): Promise<Body[]> {
  return selectJson(
    sql,
    `SELECT json_group_array(json(body)) AS json FROM (SELECT body FROM ${table} ORDER BY rowid)`
  );
}

function insertBodies(sql: Sql, table: TableName, bodies: { id: string }[]): Promise<void> {
  return sql.run(`INSERT OR IGNORE INTO ${table} SELECT value ->> 'id', value FROM json_each(?)`, [
    JSON.stringify(bodies),
  ]);
}

/** Returns the seeded table, or undefined when it was not seeded with this `checksum`. */
export async function selectFoodTable(sql: Sql, checksum: string): Promise<FoodTable | undefined> {
  const rows = await sql.all('SELECT 1 FROM food_table_checksum WHERE checksum = ?', [checksum]);
  if (rows.length === 0) return undefined;
  return { foods: await selectBodies(sql, 'foods'), dishes: await selectBodies(sql, 'dishes') };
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
  return selectBodies(sql, 'own_foods');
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
