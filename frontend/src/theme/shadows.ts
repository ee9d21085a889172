export const shadow = {
  card: '0 1px 3px rgba(0, 0, 0, 0.07)',
  glow: '0 6px 16px rgba(37, 99, 235, 0.25)',
  floating: '0 6px 20px rgba(0, 0, 0, 0.25)',
} as const;
