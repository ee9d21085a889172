import type { TermRule } from '../types';

const NON_WHEAT_STARCHES = `rice, corn, buckwheat, quinoa, millet, sorghum, teff, oat, tapioca, cassava,
  lentil, chickpea, pea, bean, konjac, amaranth, chestnut`;

const OTHER_FLOUR_SOURCES = `potato, sweet potato, soy, lupin, almond, hazelnut, peanut, coconut, mustard,
  carob, locust bean, guar, tara, linseed, chia, hemp, sesame, sunflower, pumpkin, seed, banana,
  plantain, psyllium, arrowroot, tiger nut, split pea, cocoa, fish, sugar, onion, garlic, apple`;

const GLUTEN_GRAIN = {
  groups: ['fructans'],
  gluten: true,
  family: 'grain',
} satisfies Partial<TermRule>;

export const GRAINS: TermRule[] = [
  { ...GLUTEN_GRAIN, names: 'wheat, rye, barley, spelt, bulgur, freekeh' },
  { ...GLUTEN_GRAIN, foodName: 'barley', names: 'malted barley' },
  {
    ...GLUTEN_GRAIN,
    foodName: 'wheat',
    names: 'durum, einkorn, emmer, farro, kamut, khorasan, triticale, atta, maida, graham',
  },
  {
    ...GLUTEN_GRAIN,
    foodName: 'wheat',
    names: 'flour, semolina',
    unlessPrecededBy: `${NON_WHEAT_STARCHES}, ${OTHER_FLOUR_SOURCES}`,
  },
  {
    ...GLUTEN_GRAIN,
    foodName: 'wheat',
    names: `bread, breadcrumb, breading, crouton, rusk, baguette, brioche, bun, bagel, croissant,
      naan, pitta, dough, pastry, batter, biscuit, cookie, cracker, wafer, waffle, pancake, crepe,
      cake, sponge, brownie, shortbread, gingerbread, speculoos, pretzel, pasta, noodle, spaghetti,
      macaroni, penne, fusilli, farfalle, tagliatelle, lasagne, ravioli, tortellini, couscous`,
    unlessPrecededBy: NON_WHEAT_STARCHES,
  },
  // These are low in FODMAPs, but contain gluten.
  {
    gluten: true,
    names: `oat, malt, malted, barley malt, barley malt extract, malted barley extract,
      barley extract, malt vinegar, barley malt vinegar`,
  },
  { gluten: true, names: 'gluten, seitan, beer, ale, lager, stout', neutralisesParts: ['grain'] },
  { gluten: true, names: 'wheat gluten, wheat fibre, spelt sourdough' },
  { gluten: true, names: 'sourdough', unlessPrecededBy: NON_WHEAT_STARCHES },
];
