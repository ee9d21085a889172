function createWordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Dropped from both names and queries. */
export const STOP_WORDS = createWordSet(
  'a an and n the of on in with w my some or x made from only'
);

/** Amounts and cooking methods. They raise the score of a name that has them, but are optional. */
export const MODIFIER_WORDS = createWordSet(`
  one two three four five six half quarter few couple lots bit small medium large big mini little
  extra double single regular normal g gram grams kg ml l litre liter oz ounce ounces lb tbsp tsp
  tablespoon tablespoons teaspoon teaspoons spoon spoonful cup cups mug mugs glass glasses pint
  pints bottle bottles shot shots bowl bowls plate portion serving side slice slices piece pieces
  handful handfuls pinch dash splash scoop scoops bag packet pack pot jar can cans tin tins square
  squares bar stick sticks stalk stalks leaf leaves chunks cubes florets spears fillet fillets filet
  fresh frozen canned tinned raw cooked boiled steamed grilled baked roast roasted fried pan seared
  sauteed poached braised stewed toasted smoked mashed chopped sliced diced grated shredded crushed
  minced ground peeled melted drained rinsed cold hot warm iced plain whole organic homemade
  leftover leftovers natural lean light lite skinless boneless salted unsalted unsweetened common
  alcoholic percent size broiled
`);

/** Words that make a food the opposite of its plain form. Every result must match them. */
export const NEGATING_WORDS = createWordSet('free decaf vegan vegetarian unripe infused diet');

/** Maps a variant word to its canonical form, in both names and queries. */
export const SYNONYMS = new Map(
  Object.entries({
    tin: 'canned',
    tinned: 'canned',
    can: 'canned',
    roasted: 'roast',
    minced: 'mince',
    yogurt: 'yoghurt',
    yogurts: 'yoghurt',
    soya: 'soy',
    chili: 'chilli',
    chile: 'chilli',
    choc: 'chocolate',
    choccy: 'chocolate',
    veg: 'vegetable',
    veggie: 'vegetable',
    veggies: 'vegetable',
    sarnie: 'sandwich',
    butty: 'sandwich',
    bbq: 'barbecue',
    chkn: 'chicken',
    mayo: 'mayonnaise',
    omelet: 'omelette',
    decaff: 'decaf',
    decaffeinated: 'decaf',
  })
);

/** Replacements applied to a query in order, turning abbreviations and phrases into the table's words. */
export const QUERY_REWRITES: [RegExp, string][] = [
  [/\bw o\b/g, 'without'],
  [/\b(gf|g f)\b/g, 'gluten free'],
  [/\blf\b/g, 'lactose free'],
  [/\bdf\b/g, 'dairy free'],
  [/\b(af|na|non ?alcoholic)\b/g, 'alcohol free'],
  [/\boj\b/g, 'orange juice'],
  [/\bpb\b/g, 'peanut butter'],
  [/\bww\b/g, 'whole wheat'],
  [/\b(?:no|non|without|zero|low) ?(gluten|wheat|lactose|dairy|alcohol|caffeine)\b/g, '$1 free'],
  [/^no (added )?sugar\b|\b(zero sugar|sugarless)\b/g, 'sugar free'],
  [/\b(coke|cola|pepsi) (no sugar|sugar free)\b/g, 'diet cola'],
  [/\bwheat free\b/g, 'gluten free'],
  [/\bcaffeine free\b/g, 'decaf'],
  [/\b(plant based|meat free|meatless)\b/g, 'vegan'],
  [/\b(free range|fat free|(low|non|full|half|reduced) ?fat)\b/g, ''],
  [/\bnon \S+/g, ''],
  // Removes excluded ingredients, so "burger no onion" does not match onion.
  [/ (no|without|minus) .*|^(no|without) \S+( (or|and) \S+)?/g, ''],
];
