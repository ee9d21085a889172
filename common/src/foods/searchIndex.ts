import { SYNONYMS } from './lexicon';
import { getFoodOrDish } from './results';
import type { SearchResult } from './types';
import { normaliseText, splitWords, stemWord } from './words';

/** One name or alias of a food or dish. */
export interface IndexedName {
  result: SearchResult;
  normalisedText: string;
  terms: string[];
  isAlias: boolean;
  /** Breaks ties, because the table lists the more common of two similar foods first. */
  tableIndex: number;
}

/** Maps every word of every indexed name to its term. */
export type Vocabulary = Map<string, string>;

export interface SearchIndex {
  vocabulary: Vocabulary;
  namesByTerm: Map<string, IndexedName[]>;
}

/** Adds `word` to the vocabulary and returns its term. */
function addWord({ vocabulary, namesByTerm }: SearchIndex, word: string): string {
  const term = vocabulary.get(word) ?? stemWord(word);
  vocabulary.set(word, term);
  if (!namesByTerm.has(term)) namesByTerm.set(term, []);
  return term;
}

export function createSearchIndex(): SearchIndex {
  const index: SearchIndex = { vocabulary: new Map(), namesByTerm: new Map() };
  for (const word of SYNONYMS.keys()) addWord(index, word);
  return index;
}

export function addToIndex(index: SearchIndex, result: SearchResult, tableIndex: number): void {
  const { name, aliases } = getFoodOrDish(result);
  for (const text of [name, ...aliases]) {
    const normalisedText = normaliseText(text);
    const terms = splitWords(normalisedText).map((word) => addWord(index, word));
    const indexedName = { result, normalisedText, terms, isAlias: text !== name, tableIndex };
    for (const term of terms) index.namesByTerm.get(term)?.push(indexedName);
  }
}
