import type { FodmapGroup, FodmapLevel } from '../fodmap';

export const FOOD_TAGS = ['gluten', 'caffeine', 'spicy', 'fatty', 'acidic', 'fizzy'] as const;
export type FoodTag = (typeof FOOD_TAGS)[number];

export type FoodCategory =
  | 'vegetables'
  | 'fruit'
  | 'grains'
  | 'dairy'
  | 'meat'
  | 'fish'
  | 'pulses'
  | 'nuts'
  | 'sauces'
  | 'seasonings'
  | 'sweeteners'
  | 'snacks'
  | 'desserts'
  | 'drinks'
  | 'alcohol'
  | 'own';

export interface Serving {
  /** In household terms, such as "1 clove". */
  label: string;
  grams: number;
}

export interface Food {
  id: string;
  name: string;
  aliases: string[];
  category: FoodCategory;
  groups: FodmapGroup[];
  lowMaxGrams: number;
  highMinGrams: number;
  serving: Serving;
  tags: FoodTag[];
  /** The ids of low-FODMAP foods that can take its place. */
  swaps: string[];
  note?: string;
  /** True when no FODMAP data exists, which makes the level unknown. */
  isUntested?: boolean;
  isAlcohol: boolean;
  alcoholNote?: string;
  /** Typical alcohol by volume, in per cent. */
  abv?: number;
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

export interface FoodTable {
  foods: Food[];
  dishes: Dish[];
}

/** `matchedAlias` is set when the query matched an alias instead of the name. */
export type SearchResult =
  | { kind: 'food'; food: Food; matchedAlias?: string }
  | { kind: 'dish'; dish: Dish; matchedAlias?: string };
