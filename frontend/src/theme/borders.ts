export const radius = { control: 12, card: 16, hero: 24, pill: 999 } as const;
