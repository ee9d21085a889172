import type { FodmapGroup, FodmapLevel } from '../fodmap';

export const FOOD_TAGS = ['gluten', 'caffeine', 'spicy', 'fatty', 'acidic', 'fizzy'] as const;
export type FoodTag = (typeof FOOD_TAGS)[number];

export interface Serving {
  /** In household terms, such as "1 clove". */
  label: string;
  grams: number;
}

export interface Food {
  id: string;
  name: string;
  aliases: string[];
  groups: FodmapGroup[];
  lowMaxGrams: number;
  highMinGrams: number;
  serving: Serving;
  tags: FoodTag[];
  isAlcohol: boolean;
  alcoholNote?: string;
  /** Only on a user's own food, which has this level at any size. */
  ownLevel?: FodmapLevel;
}

export type FindFood = (id: string) => Food | undefined;

export interface Dish {
  id: string;
  name: string;
  aliases: string[];
  ingredients: { foodId: string; grams: number }[];
}

export type SearchResult = { kind: 'food'; food: Food } | { kind: 'dish'; dish: Dish };
