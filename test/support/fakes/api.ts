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

/** Each method is a Jest mock that resolves immediately. */
export function createFakeApi() {
  const api: Api = {
    isConfigured: true,
    analyseMeal: jest.fn(async () => ANALYSIS),
    findProduct: jest.fn(async () => PRODUCT),
    sendChatMessage: jest.fn(async () => ({ reply: 'A reply.' })),
    writeReport: jest.fn(async () => ({ body: 'A report.' })),
  };
  return jest.mocked(api);
}
