import { randomLcg, randomNormal } from 'd3-random';

export interface Chance {
  /** From 0 up to 1, in the form that d3-random's distributions take as a source. */
  source(): number;
  happens(probability: number): boolean;
  between(min: number, max: number): number;
  normal(mean: number, deviation: number): number;
  pick<Item>(items: readonly Item[]): Item;
}

export function seededChance(seed: number): Chance {
  // Neighbouring seeds would start this generator on nearly the same numbers.
  const source = randomLcg(Math.abs(Math.sin(seed + 1) * 43_758.5453) % 1);
  const standardNormal = randomNormal.source(source)();
  return {
    source,
    happens: (probability) => source() < probability,
    between: (min, max) => min + source() * (max - min),
    normal: (mean, deviation) => mean + standardNormal() * deviation,
    pick: <Item>(items: readonly Item[]) => items[Math.floor(source() * items.length)] as Item,
  };
}
