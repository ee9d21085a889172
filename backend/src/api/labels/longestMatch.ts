export interface Segment<Match> {
  start: number;
  /** Exclusive. */
  end: number;
  match?: Match;
}

/**
 * Splits the indexes from 0 to `length` by greedy longest match, from the left. An index at which
 * `findMatch` matches nothing becomes a segment of length 1 with no `match`.
 */
export function splitByLongestMatch<Match>(
  length: number,
  maxSegmentLength: number,
  findMatch: (start: number, end: number) => Match | undefined
): Segment<Match>[] {
  const segments: Segment<Match>[] = [];
  let start = 0;
  while (start < length) {
    let end = Math.min(start + maxSegmentLength, length);
    let match = findMatch(start, end);
    while (match === undefined && end > start + 1) {
      end -= 1;
      match = findMatch(start, end);
    }
    segments.push({ start, end, match });
    start = end;
  }
  return segments;
}
