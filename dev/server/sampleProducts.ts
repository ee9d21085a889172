import type { Catalogue, CatalogueProduct, Label } from '@tumwell/backend/api/ports';

/** Ingredients with their shares, of which 0 is a trace. */
function labelOf(shares: Record<string, number>): Label {
  const ingredients = Object.entries(shares).map(([text, percent]) => ({ text, percent }));
  return { language: 'en', ingredients };
}

/** Made-up products. Codes that start with 2 are kept for shops' own use, so name no real one. */
export const SAMPLE_PRODUCTS = {
  pastaSauce: {
    code: '2000000000015',
    name: 'Tomato and basil pasta sauce',
    brand: 'Sample Kitchen',
    servingGrams: 125,
    label: labelOf({
      Tomatoes: 78,
      Onion: 14,
      'Olive oil': 4,
      Sugar: 2,
      Basil: 1,
      Salt: 1,
      'Garlic powder': 0,
    }),
  },
  cerealBar: {
    code: '2000000000022',
    name: 'Honey and cashew cereal bar',
    brand: 'Sample Bakery',
    servingGrams: 40,
    label: labelOf({
      'Wheat flakes': 38,
      Honey: 22,
      Cashews: 18,
      'Skimmed milk powder': 9,
      'Chicory root fibre': 6,
      'Sunflower oil': 4,
      Sorbitol: 3,
      'Soya lecithin': 0,
    }),
  },
  riceCakes: {
    code: '2000000000039',
    name: 'Lightly salted rice cakes',
    brand: 'Sample Bakery',
    servingGrams: 16,
    label: labelOf({ 'Brown rice': 99, 'Sea salt': 1 }),
  },
  unlabelled: {
    code: '2000000000046',
    name: 'Soup of the day',
    brand: 'Sample Kitchen',
    label: {},
  },
  // The exception to the prefix 2: a UPC-A code, which scanners report with 12 or 13 digits.
  upcProduct: { code: '0042563008123', name: 'Tomato purée', label: labelOf({ Tomatoes: 100 }) },
} satisfies Record<string, CatalogueProduct & { code: string }>;

export const sampleCatalogue: Catalogue = {
  find: async (code) => Object.values(SAMPLE_PRODUCTS).find((product) => product.code === code),
};
