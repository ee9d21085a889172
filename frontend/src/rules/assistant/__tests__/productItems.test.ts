import { splitProduct } from '../productItems';

function createIngredient(label, overrides = {}) {
  return { label, known: true, groups: [], gluten: false, ingredientId: label, ...overrides };
}

function createProduct(ingredients) {
  return {
    code: '20000001',
    name: 'Sauce',
    known: ingredients.length > 0,
    groups: [],
    ingredients,
  };
}

function getWeights(ingredients) {
  return splitProduct(createProduct(ingredients), 200).trackedItems.map(({ grams }) => grams);
}

test('stated percentages determine the weight of each ingredient', () => {
  const tomato = createIngredient('tomato', { percent: 85 });
  const onion = createIngredient('onion', { percent: 15 });

  expect(getWeights([tomato, onion])).toEqual([170, 30]);
});

test('missing percentages are estimated in descending label order', () => {
  const ingredients = ['tomato', 'onion', 'basil'].map((label) => createIngredient(label));

  expect(getWeights(ingredients)).toEqual([100, 50, 50]);
});

test('an ingredient listed at 0% counts as 1%', () => {
  const tomato = createIngredient('tomato', { percent: 100 });
  const garlic = createIngredient('garlic', { percent: 0 });

  expect(getWeights([tomato, garlic])).toEqual([200, 2]);
});

test('a gluten ingredient that is not in the food table is tracked with its tag', () => {
  const malt = createIngredient('Malt extract', { ingredientId: undefined, gluten: true });

  const { trackedItems } = splitProduct(createProduct([malt]), 10);

  expect(trackedItems).toMatchObject([{ label: 'Malt extract', tags: ['gluten'] }]);
});

test('an unrecognised ingredient makes the remainder unknown', () => {
  const unrecognised = createIngredient('Zwiebelsaat', { ingredientId: undefined, known: false });
  const product = createProduct([createIngredient('rice', { percent: 90 }), unrecognised]);

  expect(splitProduct(product, 100).remainderItem).toMatchObject({ grams: 10, level: 'unknown' });
});

test('a product without ingredients is one item of unknown level', () => {
  expect(splitProduct(createProduct([]), 300)).toEqual({
    trackedItems: [],
    remainderItem: { label: 'Sauce', grams: 300, fodmapGroups: [], level: 'unknown' },
  });
});
