import { distance } from 'fastest-levenshtein';

import type { Vocabulary } from './searchIndex';
import { termOf } from './words';

/** The terms that a typed word may stand for, each with how sure that is, up to 1. */
export type Readings = Map<string, number>;

export const SURENESS = { exact: 1, begun: 0.8, oneSlip: 0.7, twoSlips: 0.55, begunWithSlip: 0.5 };

const LETTERS_FOR_ONE_SLIP = 4;
const LETTERS_FOR_TWO_SLIPS = 6;

const sortedLetters = (word: string): string => [...word].sort().join('');

function surenessOfTypo(typed: string, known: string): number {
  const startsAlike = typed[0] === known[0];
  const isForgiving = startsAlike && typed.length >= LETTERS_FOR_TWO_SLIPS;
  const lengthGap = Math.abs(typed.length - known.length);
  const slips = lengthGap > (startsAlike ? 2 : 1) ? Infinity : distance(typed, known);
  const isSwap = slips === 2 && sortedLetters(typed) === sortedLetters(known);
  if ((slips === 1 || isSwap) && startsAlike) return SURENESS.oneSlip;
  if (slips === 1 || isSwap || (slips === 2 && isForgiving)) return SURENESS.twoSlips;
  const isBegun = isForgiving && distance(typed, known.slice(0, typed.length)) === 1;
  return isBegun ? SURENESS.begunWithSlip : 0;
}

export function exactReading(word: string): Readings {
  return new Map([[termOf(word), SURENESS.exact]]);
}

/** A word that the table knows is never taken for a typo: "beet" is not "beef". */
export function looseReadings(word: string, isKnown: boolean, vocabulary: Vocabulary): Readings {
  const readings: Readings = isKnown ? exactReading(word) : new Map();
  const mayBeTypo = !isKnown && word.length >= LETTERS_FOR_ONE_SLIP;
  vocabulary.forEach((term, known) => {
    let sureness = 0;
    if (known.startsWith(word)) sureness = SURENESS.begun;
    else if (mayBeTypo) sureness = surenessOfTypo(word, known);
    if (sureness > 0) readings.set(term, Math.max(sureness, readings.get(term) ?? 0));
  });
  return readings;
}
