import type { Api } from '@/services/ports/api';
import type { MealAnalysis, Product } from '@tumwell/common/wire';

export const ANALYSIS: MealAnalysis = {
  name: 'Flatbread',
  items: [{ label: 'Injera', grams: 120, fodmapGroups: ['fructans'], level: 'moderate' }],
  inflammatoryScore: 3,
};

export const PRODUCT: Product = {
  code: '5012345678900',
  name: 'Rice cakes',
  known: true,
  groups: [],
  ingredients: [{ label: 'Rice', known: true, groups: [], gluten: false }],
};

/** A server that answers at once. Each route is a Jest mock. */
export function fakeApi() {
  const api: Api = {
    isSetUp: true,
    analyseMeal: jest.fn(async () => ANALYSIS),
    findProduct: jest.fn(async () => PRODUCT),
    chat: jest.fn(async () => ({ reply: 'A reply.' })),
    writeReport: jest.fn(async () => ({ body: 'A report.' })),
  };
  return jest.mocked(api);
}
