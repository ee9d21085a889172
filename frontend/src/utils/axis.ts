const ROUND_STEPS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

/** The lowest top for an axis that holds these values and has a round, whole number half-way up. */
export function axisTop(values: (number | null)[], min: number = 0): number {
  const half = Math.max(1, ...values.map((value) => ((value ?? min) - min) / 2));
  const magnitude = 10 ** Math.floor(Math.log10(half));
  const steps = ROUND_STEPS.map((step) => step * magnitude);
  return min + 2 * (steps.find((step) => step >= half && Number.isInteger(step)) ?? half);
}
