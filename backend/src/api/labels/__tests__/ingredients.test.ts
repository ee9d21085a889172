import fc from 'fast-check';

import { productSchema } from '@tumwell/common/wire';

import { classifyLabel } from '../classifyLabel';

function listIngredients(text) {
  return classifyLabel({ text }).ingredients;
}

describe('the ingredients of a label', () => {
  it('each carry the groups that they contribute', () => {
    expect(listIngredients('Rice, sauce (tomatoes, honey, onion)')).toMatchObject([
      { label: 'Rice', groups: [] },
      { label: 'Tomatoes', groups: [] },
      { label: 'Honey', groups: ['excess fructose'] },
      { label: 'Onion', groups: ['fructans'] },
    ]);
  });

  it('list a repeated ingredient once, with its percentages added', () => {
    expect(listIngredients('Salt 1%, salt 0.5%')).toMatchObject([{ label: 'Salt', percent: 1.5 }]);
  });

  it.each([
    ['capitals', 'RICE 60.5%, MILK, GARLIC'],
    ['allergen underscores', 'Rice 60.5%, _milk_, garlic'],
    ['HTML', 'Rice&nbsp;60.5%, <span class="allergen">milk</span>, garlic'],
    ['a decimal comma', 'Rice 60,5 %, milk, garlic'],
    ['a bracketed percentage', 'Rice (60.5%), milk, garlic.'],
    ['semicolons', 'Rice 60.5%; milk; garlic'],
    ['bullets', 'Rice 60.5% • milk • garlic'],
    ['one ingredient a line', 'Rice 60.5%\r\nmilk\r\ngarlic'],
    ['word wrap', 'Rice\n60.5%, milk,\ngarlic'],
    ['a heading', 'Ingredients: rice 60.5%, milk, garlic'],
    ['an unmatched closing bracket', 'Rice 60.5%), milk, garlic'],
    ['an unclosed bracket', 'Rice (60.5%, milk, garlic'],
    ['a US minor-ingredients phrase', 'Rice 60.5%, milk, contains 2% or less of garlic'],
  ])('are unaffected by %s', (_description, text) => {
    expect(listIngredients(text)).toEqual(listIngredients('Rice 60.5%, milk, garlic'));
  });

  it.each([
    ['Dried onion powder', 'onion'],
    ['Roasted cashew nuts', 'cashews'],
    ['Soybean oil', 'vegetable-oil'],
    ['Gluten-free oats', 'gluten-free-oats'],
    ['Chocolate', 'dark-chocolate'],
  ])('link "%s" to the food %s', (text, expectedId) => {
    expect(listIngredients(text)).toMatchObject([{ ingredientId: expectedId }]);
  });

  it('do not link the milk of a ripened cheese to the food milk', () => {
    const [milk] = listIngredients('Milk, salt, rennet');

    expect(milk.ingredientId).toBeUndefined();
  });

  it.each(['Wheat starch', 'Soy sauce', 'Barley malt extract', 'Oats', 'Flavouring (wheat)'])(
    'mark "%s" as containing gluten',
    (text) => {
      expect(listIngredients(text)).toMatchObject([{ gluten: true }]);
    }
  );

  it.each(['Buckwheat flour', 'Maltodextrin', 'Gluten-free oats', 'Rice noodles'])(
    'do not mark "%s" as containing gluten',
    (text) => {
      expect(listIngredients(text)).toMatchObject([{ gluten: false }]);
    }
  );

  it('mark a named grain as containing gluten despite a gluten-free claim', () => {
    expect(listIngredients('Barley. Gluten free.')).toMatchObject([{ gluten: true }]);
  });

  it('match the wire schema for arbitrary text', () => {
    const fragment = fc.oneof(
      fc.constantFrom('(', ')', ',', ':', '.', '250%', 'milk', 'no', 'free', 'may contain'),
      fc.string({ unit: 'binary' })
    );
    fc.assert(
      fc.property(fc.array(fragment, { maxLength: 40 }), (fragments) => {
        const product = { code: '', name: '', ...classifyLabel({ text: fragments.join(' ') }) };
        expect(productSchema.safeParse(product).error).toBeUndefined();
      })
    );
  });
});
