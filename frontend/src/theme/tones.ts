/** Text or an icon in `ink` is legible on its `wash` and on the page. */
export interface ToneColors {
  ink: string;
  wash: string;
}

export const lightTones = {
  blue: { ink: '#1D4ED8', wash: '#EAF1FE' },
  green: { ink: '#15753A', wash: '#E7F3EB' },
  red: { ink: '#C21F1F', wash: '#FCE9E9' },
  amber: { ink: '#A34A08', wash: '#FAEFE2' },
  violet: { ink: '#6D28D9', wash: '#F1EBFD' },
  pink: { ink: '#BE185D', wash: '#FAE8EF' },
  indigo: { ink: '#4F46E5', wash: '#EDECFC' },
  teal: { ink: '#0F6F68', wash: '#E2F3F1' },
  neutral: { ink: '#52525B', wash: '#F1F1F3' },
  low: { ink: '#166534', wash: '#DCFCE7' },
  moderate: { ink: '#92400E', wash: '#FEF3C7' },
  high: { ink: '#991B1B', wash: '#FEE2E2' },
} satisfies Record<string, ToneColors>;

export type Tone = keyof typeof lightTones;

export const darkTones: Record<Tone, ToneColors> = {
  blue: { ink: '#7DB5FB', wash: '#17233B' },
  green: { ink: '#4ADE80', wash: '#1B3123' },
  red: { ink: '#F87171', wash: '#362121' },
  amber: { ink: '#FBBF24', wash: '#372D15' },
  violet: { ink: '#C4B5FD', wash: '#2D2A38' },
  pink: { ink: '#F9A8D4', wash: '#372931' },
  indigo: { ink: '#A5B4FC', wash: '#25273D' },
  teal: { ink: '#5EEAD4', wash: '#16322E' },
  neutral: { ink: '#C4C4C4', wash: '#2D2D2D' },
  low: { ink: '#DCFCE7', wash: '#166534' },
  moderate: { ink: '#FEF3C7', wash: '#92400E' },
  high: { ink: '#FEE2E2', wash: '#991B1B' },
};
