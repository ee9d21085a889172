import type { Database } from '@/services/database/database';
import { replaceFoodTable, selectFoodTable } from '@/services/database/foodRepository';
import { DISHES, FOODS, TABLE_EDITION } from '@tumwell/common/foods/table';
import type { FoodTable } from '@tumwell/common/foods/types';

/** Reads the stored table, or seeds it when it is missing or of another edition. */
export async function loadFoodTable(db: Database): Promise<FoodTable> {
  const stored = await db.read((sql) => selectFoodTable(sql, TABLE_EDITION));
  if (stored) return stored;
  const bundled = { foods: FOODS, dishes: DISHES };
  await db.write([], (sql) => replaceFoodTable(sql, TABLE_EDITION, bundled));
  return bundled;
}
