import type { Database } from '@/services/database/database';
import { replaceFoodTable, selectFoodTable } from '@/services/database/foodRepository';
import { DISHES, FOODS, TABLE_CHECKSUM } from '@tumwell/common/foods/table';
import type { FoodTable } from '@tumwell/common/foods/types';

/** Reads the table from SQLite, or seeds it from the assets when its checksum differs. */
export async function loadFoodTable(db: Database): Promise<FoodTable> {
  const storedTable = await db.read((sql) => selectFoodTable(sql, TABLE_CHECKSUM));
  if (storedTable) return storedTable;
  const bundledTable = { foods: FOODS, dishes: DISHES };
  await db.write([], (sql) => replaceFoodTable(sql, TABLE_CHECKSUM, bundledTable));
  return bundledTable;
}
