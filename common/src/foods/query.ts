import { DESCRIBING_WORDS, REVERSING_WORDS, REWORDINGS } from './lexicon';
import type { SearchIndex } from './searchIndex';
import { exactReading, looseReadings, type Readings } from './spelling';
import { plainText, termOf, wordsOf } from './words';

export interface QueryWord {
  readings: Readings;
  /** An amount or a way of cooking, which a result may leave unmatched at no cost. */
  isOptional: boolean;
  /** Leaving it unmatched would give the opposite food. */
  isRequired: boolean;
}

const CHARACTERS_READ = 200;
const WORDS_READ = 10;
const SHORTEST_PART = 3;
const REVERSING_TERMS = [...REVERSING_WORDS].map(termOf);

type IsKnown = (word: string) => boolean;

const isDescribing = (word: string): boolean => DESCRIBING_WORDS.has(word) || /^x?\d/.test(word);

/** "pine apple" is one word. */
function joinSplitWords(words: string[], isKnown: IsKnown): string[] {
  const joined: string[] = [];
  for (const word of words) {
    const before = joined.at(-1);
    const isRest = before && word.length >= SHORTEST_PART && isKnown(before + word);
    joined.push(isRest ? joined.pop() + word : word);
  }
  return joined;
}

/** "peanutbutter" is two. */
function splitJoinedWord(word: string, isKnown: IsKnown): string[] {
  if (isKnown(word) || isDescribing(word)) return [word];
  for (let cut = SHORTEST_PART; cut <= word.length - SHORTEST_PART; cut += 1) {
    const parts = [word.slice(0, cut), word.slice(cut)];
    if (parts.every(isKnown)) return parts;
  }
  return [word];
}

function mostLikelyMeans(readings: Readings | undefined, term: string): boolean {
  return !!readings?.has(term) && readings.get(term) === Math.max(...readings.values());
}

export function readQuery(text: string, { vocabulary, namesByTerm }: SearchIndex): QueryWord[] {
  const isKnown: IsKnown = (word) => namesByTerm.has(termOf(word));
  const plain = REWORDINGS.reduce(
    (sofar, [phrase, rewording]) => sofar.replace(phrase, rewording),
    plainText(text.slice(0, CHARACTERS_READ))
  ).trim();
  // Alone, "on" is the start of "onion" and "can" of "cantaloupe".
  const typed = /^\S+$/.test(plain) ? [plain] : wordsOf(plain).slice(0, WORDS_READ);
  const words = joinSplitWords(typed, isKnown).flatMap((word) => splitJoinedWord(word, isKnown));
  const namesAFood = !words.every(isDescribing);

  const read = words.map((word) => {
    const isOptional = namesAFood && isDescribing(word);
    const readings = isOptional
      ? exactReading(word)
      : looseReadings(word, isKnown(word), vocabulary);
    return { readings, isOptional };
  });
  return read.map((word, place) => ({
    ...word,
    isRequired:
      REVERSING_TERMS.some((term) => mostLikelyMeans(word.readings, term)) ||
      mostLikelyMeans(read[place + 1]?.readings, termOf('free')),
  }));
}
