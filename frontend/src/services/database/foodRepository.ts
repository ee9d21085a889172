import type { Sql } from '@/services/ports/sql';
import type { Food, FoodTable } from '@tumwell/common/foods/types';

import { selectJson } from './selectJson';

type TableName = 'foods' | 'dishes' | 'own_foods';

/** In the order that they were added. */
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

/** The seeded table, if it is of this edition. */
export async function selectFoodTable(sql: Sql, edition: string): Promise<FoodTable | undefined> {
  const seeded = await sql.all('SELECT 1 FROM food_table_edition WHERE edition = ?', [edition]);
  if (seeded.length === 0) return undefined;
  return { foods: await selectBodies(sql, 'foods'), dishes: await selectBodies(sql, 'dishes') };
}

export async function replaceFoodTable(sql: Sql, edition: string, table: FoodTable): Promise<void> {
  await sql.exec('DELETE FROM foods; DELETE FROM dishes');
  await insertBodies(sql, 'foods', table.foods);
  await insertBodies(sql, 'dishes', table.dishes);
  await sql.run('REPLACE INTO food_table_edition VALUES (1, ?)', [edition]);
}

export function selectOwnFoods(sql: Sql): Promise<Food[]> {
  return selectBodies(sql, 'own_foods');
}

/** Adds the foods that are not stored yet, and leaves the others as they are. */
export function insertOwnFoods(sql: Sql, foods: Food[]): Promise<void> {
  return insertBodies(sql, 'own_foods', foods);
}
