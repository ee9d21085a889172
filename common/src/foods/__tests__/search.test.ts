import { getFoodOrDish } from '../results';
import { createFoodSearch } from '../search';
import { DISHES, FOODS } from '../table';

const TABLE = { foods: FOODS, dishes: DISHES };
const { search } = createFoodSearch(TABLE);

function searchNames(query: string, recentIds?: string[]) {
  return search(query, recentIds).map((result) => getFoodOrDish(result).name);
}

test.each([
  ['a typo', 'mozzerella', 'Mozzarella'],
  ['transposed letters', 'galric', 'Garlic'],
  ['a typo that looks like two words', 'bluberries', 'Blueberries'],
  ['a shortened word', 'lact free milk', 'Lactose-free milk'],
  ['an abbreviation', 'gf bread', 'Gluten-free bread'],
  ['an accent', 'Crème', 'Crème fraîche'],
  ['a missing accent', 'JALAPENO', 'Jalapeño'],
  ['a plural', 'tomatoes', 'Tomato'],
  ['a singular', 'strawberry', 'Strawberries'],
  ['reversed word order', 'lentils, canned', 'Canned lentils'],
  ['a missing space', 'peanutbutter', 'Peanut butter'],
  ['an extra space', 'pine apple', 'Pineapple'],
  ['an amount and a cooking method', '2 grilled chicken breasts', 'Chicken'],
  ['a flavour before the food', 'roasted red pepper hummus', 'Hummus'],
])('search tolerates %s: "%s" finds %s first', (_variation, query, expectedName) => {
  expect(searchNames(query)[0]).toBe(expectedName);
});

test.each([
  ['aubergine', 'eggplant'],
  ['courgette', 'zucchini'],
  ['prawns', 'shrimp'],
])('%s and %s are one food', (britishName, americanName) => {
  expect(searchNames(americanName)[0]?.toLowerCase()).toBe(britishName);
});

test('a result found by an alias reports that alias', () => {
  expect(search('zucchini')[0]?.matchedAlias).toBe('zucchini');
});

test.each([
  ['lact free milk', 'milk'],
  ['lactosefree milk', 'milk'],
  ['milk, no lactose', 'milk'],
  ['non-dairy milk', 'milk'],
  ['gluten free lasagne', 'lasagne'],
  ['glutten free pasta', 'pasta'],
  ['decaf coffee', 'coffee'],
  ['garlic infused oil', 'garlic'],
  ['non alcoholic beer', 'lager'],
  ['burger no onion', 'onion'],
])('"%s" never returns %s, even when it is a recent food', (query, oppositeId) => {
  const ids = search(query, [oppositeId]).map((result) => getFoodOrDish(result).id);
  expect(ids).not.toContain(oppositeId);
});

test('a word in the table is not treated as a typo of another', () => {
  expect(searchNames('beet')).not.toContain('Beef');
});

test('a recent food ranks above other matches', () => {
  expect(searchNames('milk', ['oat-milk']).slice(0, 2)).toEqual(['Oat milk', 'Milk']);
});

test('every food and dish is the first result for its own name', () => {
  const names = [...FOODS, ...DISHES].map(({ name }) => name);
  expect(names.filter((name) => searchNames(name)[0] !== name)).toEqual([]);
});

test.each(['', '   ', '?!', 'xyzzy', '(.*', 'x'.repeat(10_000)])(
  'meaningless query %# has no results',
  (query) => {
    expect(search(query)).toEqual([]);
  }
);

test('a search during background indexing covers the whole table', () => {
  const partlyIndexed = createFoodSearch(TABLE);
  partlyIndexed.prepareIndex().next();
  expect(partlyIndexed.search('rice')).toEqual(search('rice'));
});
