import type { FodmapGroup } from '@tumwell/common/fodmap';
import type { FoodCategory, FoodTag } from '@tumwell/common/foods/types';

export type BrowseCategory = FoodCategory | 'dishes';

export const CATEGORY_LABELS: Record<BrowseCategory, string> = {
  vegetables: 'Vegetables',
  fruit: 'Fruit',
  grains: 'Bread and grains',
  dairy: 'Dairy and milks',
  meat: 'Meat and eggs',
  fish: 'Fish and seafood',
  pulses: 'Beans and tofu',
  nuts: 'Nuts and seeds',
  sauces: 'Oils and sauces',
  seasonings: 'Herbs and spices',
  sweeteners: 'Sugars and syrups',
  snacks: 'Snacks and sweets',
  desserts: 'Cakes and desserts',
  drinks: 'Drinks',
  dishes: 'Dishes',
  alcohol: 'Alcohol',
  own: 'Your own food',
};

export const GROUP_DESCRIPTIONS: Record<FodmapGroup, string> = {
  fructans: 'Chains of fructose in wheat, onion and garlic. Gut bacteria ferment them into gas.',
  GOS: 'The sugars in beans, lentils and some nuts. We cannot digest them, so they ferment.',
  lactose: 'The sugar in milk. Left undigested, it draws water into the gut and ferments.',
  'excess fructose':
    'Fruit sugar beyond what the gut absorbs easily, as in honey, apples and mango.',
  polyols: 'Sugar alcohols in stone fruit, mushrooms and sugar-free sweets. They draw in water.',
};

export const TAG_CAUTIONS: Record<FoodTag, string> = {
  gluten: 'Not for coeliac disease in any amount, even where it is low in FODMAPs.',
  caffeine: 'Caffeine can relax the valve at the top of the stomach.',
  spicy: 'Spice can irritate the gullet.',
  fatty: 'Fat keeps the stomach full for longer.',
  acidic: 'Acid can sting a sore gullet.',
  fizzy: 'Bubbles can push acid upwards.',
};

export const ALCOHOL_WARNING =
  'Alcohol irritates the gut and raises stomach acid, even in a drink that is low in FODMAPs.';

export const ESTIMATE_DISCLAIMER =
  'Levels and portions are estimates, not laboratory results. Your own diary is the better guide.';
