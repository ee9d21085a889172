const setOf = (words: string): Set<string> => new Set(words.trim().split(/\s+/));

/** Words that say nothing of which food is meant. */
export const LINKING_WORDS = setOf('a an and n the of on in with w my some or x');

/** Amounts and ways of cooking: they choose between foods, but a food need not match them. */
export const DESCRIBING_WORDS = setOf(`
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
`);

/** Words that make a food the opposite of its plain form, so every result must have them. */
export const REVERSING_WORDS = setOf('free decaf vegan vegetarian unripe infused diet');

/** Spellings and words that mean the same, in any food's name. */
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
    mayo: 'mayonnaise',
    omelet: 'omelette',
    decaff: 'decaf',
    decaffeinated: 'decaf',
  })
);

/** Short forms and turns of phrase, each with the words that the table has for it. */
export const REWORDINGS: [RegExp, string][] = [
  [/\bw o\b/g, 'without'],
  [/\b(gf|g f)\b/g, 'gluten free'],
  [/\blf\b/g, 'lactose free'],
  [/\bdf\b/g, 'dairy free'],
  [/\b(af|na|non ?alcoholic)\b/g, 'alcohol free'],
  [/\boj\b/g, 'orange juice'],
  [/\bpb\b/g, 'peanut butter'],
  [/\bww\b/g, 'whole wheat'],
  [/\b(?:no|non|without|zero|low) ?(gluten|wheat|lactose|dairy|alcohol|caffeine)\b/g, '$1 free'],
  [/\bwheat free\b/g, 'gluten free'],
  [/\bcaffeine free\b/g, 'decaf'],
  [/\b(plant based|meat free|meatless)\b/g, 'vegan'],
  [/\b(free range|fat free|(low|non|full|half|reduced) ?fat)\b/g, ''],
  // What was left out of a meal is the last thing to offer for it.
  [/ (no|without|minus) .*|^(no|without) \S+( (or|and) \S+)?/g, ''],
];
