/** Tumwell's mark: one line that winds as a gut does, and ends in a smile. */
export const MARK = {
  size: 100,
  strokeWidth: 8,
  path: 'M32 27H63a8.5 8.5 0 0 1 0 17H36c-6 0-9.5 5-8 11 3 11.5 12 18 23 18 9.5 0 17-5 21-14',
} as const;
