import type { TermRule } from '../types';

const NON_DAIRY_MODIFIERS = `coconut, almond, oat, soy, rice, cashew, hazelnut, peanut, pistachio,
  nut, hemp, pea, sesame, chestnut, cocoa, plant, vegetable, vegan, balsamic, vinegar, wheat, spelt,
  corn, barley, prune`;

export const DAIRY: TermRule[] = [
  {
    groups: ['lactose'],
    family: 'milk',
    names: 'milk, cream',
    unlessPrecededBy: NON_DAIRY_MODIFIERS,
  },
  {
    groups: ['lactose'],
    names: 'milk powder, yogurt, kefir, ice cream',
    unlessPrecededBy: NON_DAIRY_MODIFIERS,
  },
  {
    groups: ['lactose'],
    foodName: 'milk powder',
    names: `lactose, whey, whey protein, milk solid, dried milk, milk sugar, dairy solid,
      skimmed milk powder, whole milk powder, dried skimmed milk, dried whole milk`,
  },
  {
    groups: ['lactose'],
    names: `buttermilk, condensed milk, evaporated milk, sour cream, custard, dulce de leche,
      milk chocolate, white chocolate, ricotta, mascarpone, quark, skyr, cottage cheese,
      cream cheese, soft cheese`,
  },
  {
    groups: ['lactose'],
    foodName: 'fromage frais',
    names: 'fromage frais, fromage blanc, fresh cheese, soft white cheese',
  },
  { groups: ['lactose'], foodName: 'crème fraîche', names: 'creme fraiche' },
  { groups: ['lactose'], foodName: 'milk', names: 'bechamel' },
  // Draining the whey and ripening remove almost all of the lactose.
  {
    neutralises: ['milk'],
    names: `cheese, butter, ghee, cheddar, parmesan, parmigiano, reggiano, grana, padano, pecorino,
      romano, emmental, gruyere, comte, beaufort, cantal, gouda, edam, maasdam, mozzarella, feta,
      brie, camembert, gorgonzola, roquefort, stilton, raclette, reblochon, mimolette, manchego,
      provolone, halloumi, colby, monterey jack, leicester, asiago, fontina, tomme, fourme`,
  },
  {
    neutralisesParts: ['milk'],
    names: `milk fat, butterfat, butter fat, butter oil, milk mineral, milk calcium,
      whey protein isolate, whey isolate, casein, caseinate`,
  },
  { role: 'additive', neutralisesSiblings: 'milk', names: 'rennet, coagulating enzyme, coagulant' },
];
