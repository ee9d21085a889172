import type { Database } from '@/services/database/database';
import { replaceFoodTable, selectTableChecksum } from '@/services/database/foodRepository';
import { DISHES, FOODS, TABLE_CHECKSUM } from '@tumwell/common/foods/table';

/** Copies the bundled table into SQLite, unless the stored checksum equals `TABLE_CHECKSUM`. */
export async function seedFoodTable(db: Database): Promise<void> {
  if ((await db.read(selectTableChecksum)) === TABLE_CHECKSUM) return;
  await db.write([], (sql) =>
    replaceFoodTable(sql, TABLE_CHECKSUM, { foods: FOODS, dishes: DISHES })
  );
}
