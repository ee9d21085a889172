import type { Sql } from '@/services/ports/sql';
import type { Meal } from '@/types/entries';

import { selectBody } from './selectBody';
import { selectJson } from './selectJson';

export function insertPhoto(sql: Sql, fileName: string): Promise<void> {
  return sql.run('INSERT INTO photos VALUES (?)', [fileName]);
}

export function deletePhoto(sql: Sql, fileName: string): Promise<void> {
  return sql.run('DELETE FROM photos WHERE file_name = ?', [fileName]);
}

/** Returns the file names that no meal's `photoUri` references. */
export function selectOrphanedPhotos(sql: Sql): Promise<string[]> {
  // The unary + removes the column's TEXT affinity, which would prevent use of the index.
  return selectJson(
    sql,
    `SELECT json_group_array(file_name) AS json FROM photos
     WHERE NOT EXISTS (SELECT 1 FROM entries INDEXED BY entries_by_photo
                       WHERE body ->> 'photoUri' = +photos.file_name)`
  );
}

export function selectMealByPhoto(sql: Sql, fileName: string): Promise<Meal | null> {
  return selectBody(
    sql,
    "SELECT body FROM entries INDEXED BY entries_by_photo WHERE body ->> 'photoUri' = ?",
    [fileName]
  );
}
