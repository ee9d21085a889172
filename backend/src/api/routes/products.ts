import type { FastifyInstance } from 'fastify';

import { barcodeSchema } from '@tumwell/common/wire';

import { parseRequest } from '../errors';
import type { Catalogue } from '../ports';
import { lookUpProduct } from '../services/products';

export function addProductRoutes(app: FastifyInstance, catalogue: Catalogue): void {
  app.get<{ Params: { code: string } }>('/barcode/:code', ({ params }) =>
    lookUpProduct(catalogue, parseRequest(barcodeSchema, params.code))
  );
}
