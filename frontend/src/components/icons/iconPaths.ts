/** SVG paths on a 24-unit grid for the icons that Ionicons lacks, drawn to match its stroke. */
export const ICON_PATHS = {
  'toilet-outline': 'M5.5 11V3h6v8M4 11h16c0 3.2-2 5.3-5 6.1l.6 3.9H8.4l.6-3.9C6 16.3 4 14.2 4 11Z',
  'bread-outline':
    'M5.5 11.2C2 9.8 2.3 3.5 12 3.5s10 6.3 6.5 7.7V19a1.5 1.5 0 0 1-1.5 1.5H7A1.5 1.5 0 0 1 5.5 19ZM9.5 12.5l3-3M11 16l3.5-3.5',
  'milk-outline':
    'M8.5 2.5h7v3l3 4.5v10.5a1 1 0 0 1-1 1h-11a1 1 0 0 1-1-1V10l3-4.5ZM8.5 5.5h7l-3 4.5v11.5M5.5 10h7',
  'bean-outline':
    'M16.5 3.5c2.8 0 4.3 2.4 4 5.5-.6 6-5.5 10.9-11.5 11.5-3.1.3-5.5-1.2-5.5-4 0-5 4.4-3.8 6.8-6.2s1.2-6.8 6.2-6.8ZM8 12c1.5 3.5 7.5-2.5 4-4',
  'nut-outline':
    'M4 11.5c0-4 3.5-6 8-6s8 2 8 6ZM5.8 11.5c0 5 2.7 8 6.2 10 3.5-2 6.2-5 6.2-10M12 5.5c0-1.5.5-2.4 1.5-3',
  'bottle-outline':
    'M10 2.5h4v3c0 2.5 3 3.5 3 6.5v8a1.5 1.5 0 0 1-1.5 1.5h-7A1.5 1.5 0 0 1 7 20v-8c0-3 3-4 3-6.5ZM10 5h4M7 13h10M7 18h10',
};
