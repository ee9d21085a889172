export const FODMAP_GROUPS = ['fructans', 'GOS', 'lactose', 'excess fructose', 'polyols'] as const;
export type FodmapGroup = (typeof FODMAP_GROUPS)[number];

/** A food that we have no data for is unknown, never low. */
export const FODMAP_LEVELS = ['low', 'moderate', 'high', 'unknown'] as const;
export type FodmapLevel = (typeof FODMAP_LEVELS)[number];
