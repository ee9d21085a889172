/** Clamps `fraction` to 0..1, and returns it as a percentage for a style. */
export function toPercent(fraction: number): `${number}%` {
  return `${100 * Math.min(1, Math.max(0, fraction))}%`;
}
