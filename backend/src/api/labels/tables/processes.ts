import type { SourceFamily, TermRule } from '../types';

const NON_POTENT_FAMILIES: SourceFamily[] = ['grain', 'soy', 'milk', 'other'];

/** Derivatives whose processing removes the FODMAPs of their source. */
export const PROCESSES: TermRule[] = [
  // FODMAPs do not dissolve in fat, so even garlic oil is low.
  { neutralises: ['potent', ...NON_POTENT_FAMILIES], names: 'oil' },
  { neutralisesParts: ['soy'], names: 'vegetable fat, fat, shortening, margarine' },
  {
    neutralises: ['grain', 'other'],
    names: `starch, vinegar, dextrose, dextrin, maltodextrin, glucose, glucose syrup, alcohol,
      spirit, brandy`,
  },
  {
    role: 'additive',
    neutralises: NON_POTENT_FAMILIES,
    names: `lecithin, e322, flavouring, flavoured, protein, isolate, pectin, gum, culture, ferment,
      sterol, tocopherol, wood, blossom, leaf, grass`,
  },
  {
    role: 'additive',
    neutralisesParts: NON_POTENT_FAMILIES,
    names: 'emulsifier, colour, colouring food, antioxidant, enzyme, thickener, fibre',
  },
  { neutralises: ['soy'], neutralisesSiblings: 'soy', names: 'tofu, tempeh, tamari' },
  { neutralises: ['soy', 'grain'], gluten: true, names: 'soy sauce, shoyu, miso' },
  // The fructans of spring onion and leek are in the bulb.
  { role: 'qualifier', neutralises: ['other'], names: 'green top' },
  {
    role: 'additive',
    neutralisesSiblings: 'soy',
    names: 'nigari, magnesium chloride, koji, aspergillus',
  },
];

export const GRAMMAR: TermRule[] = [
  { role: 'and', names: 'and, with, in' },
  { role: 'from', names: 'from' },
  { role: 'without', names: 'without' },
  { role: 'free', names: 'free' },
  // These phrases contain a source or process term without naming an ingredient.
  {
    role: 'ignored',
    names: `low fat, full fat, half fat, reduced fat, medium fat, non fat, fat free, high protein,
      free range, best before date, use by date, expiry date`,
  },
];
