import type { Emblem } from '@/components/icons/IconTile';
import type { BrowseCategory } from '@/config/foods';

export const CATEGORY_EMBLEMS: Record<BrowseCategory, Emblem> = {
  vegetables: { icon: 'leaf-outline', tone: 'green' },
  fruit: { icon: 'nutrition-outline', tone: 'pink' },
  grains: { icon: 'bread-outline', tone: 'amber' },
  dairy: { icon: 'milk-outline', tone: 'blue' },
  meat: { icon: 'egg-outline', tone: 'pink' },
  fish: { icon: 'fish-outline', tone: 'teal' },
  pulses: { icon: 'bean-outline', tone: 'violet' },
  nuts: { icon: 'nut-outline', tone: 'amber' },
  sauces: { icon: 'bottle-outline', tone: 'teal' },
  seasonings: { icon: 'flower-outline', tone: 'green' },
  sweeteners: { icon: 'cube-outline', tone: 'indigo' },
  snacks: { icon: 'fast-food-outline', tone: 'amber' },
  desserts: { icon: 'ice-cream-outline', tone: 'pink' },
  drinks: { icon: 'cafe-outline', tone: 'blue' },
  dishes: { icon: 'restaurant-outline', tone: 'green' },
  alcohol: { icon: 'wine-outline', tone: 'violet' },
  own: { icon: 'bookmark-outline', tone: 'indigo' },
};
