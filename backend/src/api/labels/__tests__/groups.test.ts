import { classifyLabel } from '../classifyLabel';

function classifyText(text, productName = undefined) {
  return classifyLabel({ text }, productName);
}

describe('the groups of a label', () => {
  it.each([
    ['Wheat flour, water, salt', ['fructans']],
    ['Potatoes 98%, salt 1.9%, onion powder 0.1%', ['fructans']],
    ['Potatoes, garlic flavouring', ['fructans']],
    ['Oats, chicory root fibre', ['fructans']],
    ['Rice, FOS', ['fructans']],
    ['Garlic oil, garlic powder', ['fructans']],
    ['Butter beans, water', ['GOS']],
    ['Water, whole soya beans 8%', ['GOS']],
    ['Sugar, whey powder (milk)', ['lactose']],
    ['Water, glucose-fructose syrup', ['excess fructose']],
    ['Water, high fructose corn syrup', ['excess fructose']],
    ['Apple juice', ['excess fructose', 'polyols']],
    ['Sweeteners (E 420ii), gum base', ['polyols']],
    ['Cocoa mass, sweetener (965)', ['polyols']],
  ])('of "%s" are %j', (text, expectedGroups) => {
    expect(classifyText(text).groups).toEqual(expectedGroups);
  });

  it.each([
    'Garlic-infused olive oil',
    'Spring onion (green tops only), salt',
    'Green part of leek, water',
    'Milk, lactase',
    'Cheddar cheese (milk)',
    'Milk, salt, cultures, rennet',
    'Butter (cream, salt)',
    'Wheat starch, water',
    'Soy sauce (water, soya beans, wheat, salt)',
    'Soybean oil, soya lecithin',
    'Tofu (water, soya beans, nigari)',
    'Glucose syrup, corn syrup, dextrose, maltodextrin',
    'Buckwheat flour, pineapple, apple cider vinegar',
    'Coconut milk, cocoa butter, peanut butter, cream of tartar, lactic acid',
    'Water, potassium sorbate, polysorbate 80, sorbitan tristearate, maltol',
    'Rice flour, flour treatment agent',
    'Water, almonds 2%',
  ])('of "%s" are empty', (text) => {
    expect(classifyText(text)).toMatchObject({ known: true, groups: [] });
  });

  it.each([
    'Rice, salt. May contain milk, wheat and cashews.',
    'Rice, salt. Contains: milk.',
    'Rice, salt. Made in a factory that handles wheat.',
    'Rice, salt, no onion or garlic',
    'Rice, salt. Gluten-free. Wheat free. Dairy free.',
  ])('ignore the statement in "%s"', (text) => {
    expect(classifyText(text)).toEqual(classifyText('Rice, salt'));
  });

  it('include lactose when the product name is that of a fresh cheese', () => {
    expect(classifyText('Milk, salt, rennet', 'Ricotta').groups).toEqual(['lactose']);
  });

  it('exclude lactose when the product name says lactose-free', () => {
    expect(classifyText('Whole milk', 'Lactose-free milk').groups).toEqual([]);
  });

  it.each([
    ['French', "Farine de blé, lait entier, huile de soja. Peut contenir de l'ail."],
    ['German', 'Weizenmehl, Vollmilchpulver, Sojaöl'],
    ['Spanish', 'Harina de trigo, leche, aceite de soja'],
    ['Italian', 'Farina di frumento, latte, olio di soia'],
    ['Dutch', 'Tarwebloem, melk, sojaolie'],
    ['Portuguese', 'Farinha de trigo, leite, óleo de soja'],
    ['Polish', 'Mąka pszenna, mleko, olej sojowy'],
    ['Swedish', 'Vetemjöl, mjölk, sojaolja'],
  ])('are found in %s text without a language code', (_language, text) => {
    expect(classifyText(text).groups).toEqual(['fructans', 'lactose']);
  });
});

describe('the groups of an ingredient tree', () => {
  it('come from taxonomy ids in a language without a glossary', () => {
    const ingredients = [{ id: 'en:garlic', text: 'Чесън', percent: 0 }];

    expect(classifyLabel({ ingredients }).groups).toEqual(['fructans']);
  });

  it('exclude the milk under a ripened cheese', () => {
    const parts = [
      { id: 'en:milk', text: 'Maito' },
      { id: 'en:salt', text: 'Suola' },
    ];
    const ingredients = [{ id: 'en:cheese', text: 'Juusto', parts }];

    expect(classifyLabel({ ingredients })).toMatchObject({ known: true, groups: [] });
  });

  it('exclude a node that was parsed from an advisory sentence', () => {
    const ingredients = [{ text: 'Rice' }, { id: 'en:milk', text: 'milk' }];

    expect(classifyLabel({ text: 'Rice. May contain egg, milk', ingredients }).groups).toEqual([]);
  });

  it('come from the text when the tree is unrecognised', () => {
    const label = { text: 'Rice, garlic', ingredients: [{ text: 'Qwxz' }] };

    expect(classifyLabel(label).groups).toEqual(['fructans']);
  });
});

describe('a label is unknown', () => {
  it.each([
    ['no ingredient list', ''],
    ['only an advisory sentence', 'May contain nuts.'],
    ['mostly unrecognised names', 'Salt, qwxz, zzyx, vvkj'],
    ['an unrecognised main ingredient and no group', 'Qwxz 90%, water, salt'],
  ])('when it has %s', (_description, text) => {
    expect(classifyText(text).known).toBe(false);
  });
});
