import type { TermRule } from '../types';

export const VEGETABLES: TermRule[] = [
  { groups: ['fructans'], family: 'potent', names: 'garlic, onion, shallot' },
  {
    groups: ['fructans'],
    family: 'potent',
    foodName: 'inulin',
    names: `inulin, oligofructose, fructooligosaccharide, fructo oligosaccharide, oligo fructose,
      fos, chicory root, chicory fibre, chicory extract, agave fibre, agave inulin, yacon`,
  },
  { groups: ['fructans'], names: 'leek, artichoke, jerusalem artichoke, salsify' },
  { groups: ['fructans'], names: 'spring onion', minPercent: 3 },
  { groups: ['fructans'], names: 'beetroot, savoy cabbage, brussels sprout', minPercent: 15 },
  { groups: ['fructans'], foodName: 'chicory coffee', names: 'chicory', minPercent: 2 },
  { groups: ['excess fructose'], names: 'asparagus, sugar snap, sugar snap pea', minPercent: 3 },
  { groups: ['polyols'], names: 'cauliflower' },
  {
    groups: ['polyols'],
    foodName: 'mushroom',
    names: 'mushroom, shiitake, cep, porcini, portobello',
  },
  { groups: ['polyols'], names: 'celery, mangetout, snow pea', minPercent: 5 },
  { groups: ['polyols'], names: 'sweet potato, sweetcorn, avocado', minPercent: 40 },
];

export const PULSES_AND_NUTS: TermRule[] = [
  { groups: ['GOS'], family: 'potent', names: 'galactooligosaccharide, galacto oligosaccharide' },
  { groups: ['GOS'], foodName: 'chickpea', names: 'chickpea, gram flour, besan, hummus, falafel' },
  { groups: ['GOS'], foodName: 'lentils', names: 'lentil, dal' },
  { groups: ['GOS'], foodName: 'beans', names: 'bean, cannellini, borlotti, flageolet, adzuki' },
  { groups: ['GOS'], names: 'split pea, butter bean, kidney bean, black bean, broad bean' },
  { groups: ['GOS'], family: 'soy', foodName: 'soya beans', names: 'soy', minPercent: 1 },
  { groups: ['GOS'], names: 'silken tofu' },
  { groups: ['GOS'], names: 'textured soy protein, soy protein, pea, lupin', minPercent: 3 },
  { groups: ['fructans', 'GOS'], names: 'cashew, pistachio' },
  { groups: ['GOS'], names: 'almond, marzipan', minPercent: 5 },
  { groups: ['GOS'], names: 'hazelnut', minPercent: 20 },
];

export const FRUIT: TermRule[] = [
  { groups: ['excess fructose', 'polyols'], names: 'apple, pear, nashi, cherry' },
  { groups: ['fructans', 'excess fructose', 'polyols'], names: 'watermelon' },
  { groups: ['excess fructose'], names: 'mango, boysenberry, tamarillo' },
  { groups: ['excess fructose'], names: 'grape, cider', minPercent: 20 },
  { groups: ['polyols'], names: 'apricot, peach, nectarine, plum, prune, blackberry, lychee' },
  { groups: ['polyols'], foodName: 'plum', names: 'mirabelle, damson, greengage' },
  { groups: ['fructans'], names: 'date, sultana, currant, persimmon' },
  { groups: ['fructans'], foodName: 'raisins', names: 'raisin, dried grape' },
  { groups: ['fructans'], foodName: 'dried figs', names: 'fig' },
  {
    groups: ['fructans'],
    names: 'goji, goji berry, dried cranberry, pomegranate, grapefruit',
    minPercent: 30,
  },
  { groups: ['fructans', 'polyols'], names: 'coconut water', minPercent: 50 },
];

export const SWEETENERS: TermRule[] = [
  { groups: ['excess fructose'], names: 'honey, agave' },
  {
    groups: ['excess fructose'],
    foodName: 'high-fructose corn syrup',
    names: `fructose, glucose fructose syrup, fructose corn syrup, isoglucose, hfcs, fruit sugar`,
  },
  {
    groups: ['polyols'],
    family: 'potent',
    names: `sorbitol, mannitol, isomalt, maltitol, lactitol, xylitol, polyglycitol, polyol,
      e420, e421, e953, e964, e965, e966, e967, hydrogenated starch hydrolysate,
      hydrogenated glucose syrup`,
  },
];
