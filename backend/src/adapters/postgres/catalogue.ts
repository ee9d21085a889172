import { DatabaseError, Pool } from 'pg';

import { ApiError } from '../../api/errors';
import type { Catalogue, CatalogueProduct } from '../../api/ports';

/** A lookup takes about 1 ms, so a database that exceeds this is treated as unavailable. */
const TIMEOUT_MS = 5000;
const UNDEFINED_TABLE_SQLSTATE = '42P01';

export function createPostgresCatalogue(databaseUrl: string): Catalogue {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
  });
  // The pool replaces a broken idle connection, but an unhandled `error` event ends the process.
  pool.on('error', () => undefined);

  return {
    async find(code) {
      try {
        const { rows } = await pool.query<{ product: CatalogueProduct }>(
          'SELECT product FROM products WHERE code = $1',
          [code]
        );
        return rows[0]?.product;
      } catch (error) {
        if (error instanceof DatabaseError && error.code === UNDEFINED_TABLE_SQLSTATE) {
          throw new ApiError('catalogueFailed', { message: 'No catalogue has been imported yet.' });
        }
        throw error;
      }
    },
    close: () => pool.end(),
  };
}
