import type { Product } from '@tumwell/common/wire';

import { ApiError } from '../errors';
import { classifyLabel } from '../labels/classifyLabel';
import type { Catalogue } from '../ports';
import { codesFor } from './barcodes';

export async function lookUpProduct(catalogue: Catalogue, scanned: string): Promise<Product> {
  for (const code of codesFor(scanned)) {
    const found = await catalogue.find(code).catch((cause: unknown) => {
      throw cause instanceof ApiError ? cause : new ApiError('catalogueFailed', { cause });
    });
    if (!found) continue;
    const { label, name = found.brand ?? 'Unnamed product', ...details } = found;
    return { code, name, ...details, ...classifyLabel(label, name) };
  }
  throw new ApiError('notFound', { message: 'No product has this barcode.' });
}
