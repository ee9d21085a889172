import { distance } from 'fastest-levenshtein';

import type { Vocabulary } from './searchIndex';
import { stemWord } from './words';

/** Maps each term that a query word may mean to a similarity above 0 and up to 1. */
export type TermSimilarities = Map<string, number>;

export const SIMILARITY = { exact: 1, prefix: 0.8, oneEdit: 0.7, twoEdits: 0.45, fuzzyPrefix: 0.4 };

const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 6;

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

/** Returns the Levenshtein distance, counting two transposed letters as one edit. */
function countEdits(queryWord: string, indexedWord: string): number {
  if (Math.abs(queryWord.length - indexedWord.length) > 2) return Infinity;
  const editCount = distance(queryWord, indexedWord);
  const isTransposition = editCount === 2 && sortLetters(queryWord) === sortLetters(indexedWord);
  return isTransposition ? 1 : editCount;
}

/** True when one edit of the first letter turns `queryWord` into `indexedWord`. */
function differsInFirstLetter(queryWord: string, indexedWord: string): boolean {
  return indexedWord.endsWith(queryWord.slice(2)) && countEdits(queryWord, indexedWord) === 1;
}

function calculateTypoSimilarity(queryWord: string, indexedWord: string): number {
  // First letters are rarely mistyped, so that edit counts double.
  if (queryWord[0] !== indexedWord[0]) {
    return differsInFirstLetter(queryWord, indexedWord) ? SIMILARITY.twoEdits : 0;
  }
  const editCount = countEdits(queryWord, indexedWord);
  if (editCount === 1) return SIMILARITY.oneEdit;
  if (queryWord.length < MIN_LENGTH_FOR_TWO_EDITS) return 0;
  if (editCount === 2) return SIMILARITY.twoEdits;
  const prefix = indexedWord.slice(0, queryWord.length);
  return distance(queryWord, prefix) === 1 ? SIMILARITY.fuzzyPrefix : 0;
}

export function findExactTerm(word: string): TermSimilarities {
  return new Map([[stemWord(word), SIMILARITY.exact]]);
}

/** When `isIndexed` is true, `word` is never treated as a typo: "beet" does not match "beef". */
export function findSimilarTerms(
  word: string,
  isIndexed: boolean,
  vocabulary: Vocabulary
): TermSimilarities {
  const similarities: TermSimilarities = isIndexed ? findExactTerm(word) : new Map();
  const allowsTypo = !isIndexed && word.length >= MIN_LENGTH_FOR_ONE_EDIT;
  vocabulary.forEach((term, indexedWord) => {
    let similarity = 0;
    if (indexedWord.startsWith(word)) similarity = SIMILARITY.prefix;
    else if (allowsTypo) similarity = calculateTypoSimilarity(word, indexedWord);
    if (similarity > 0) similarities.set(term, Math.max(similarity, similarities.get(term) ?? 0));
  });
  return similarities;
}
