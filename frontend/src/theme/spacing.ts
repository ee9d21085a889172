export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const SCREEN_EDGE = space.lg;
export const TOUCH_TARGET = 44;
