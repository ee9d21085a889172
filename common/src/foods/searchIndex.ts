import { SYNONYMS } from './lexicon';
import type { FoodTable, SearchResult } from './types';
import { plainText, termOf, wordsOf } from './words';

export interface IndexedName {
  result: SearchResult;
  terms: string[];
  isAlias: boolean;
  /** Its food's place in the table, which lists the more usual of two like foods first. */
  place: number;
}

/** Every word that some name is spelt with, and its term. */
export type Vocabulary = Map<string, string>;

export interface SearchIndex {
  vocabulary: Vocabulary;
  namesByTerm: Map<string, IndexedName[]>;
}

export function resultsOf({ foods, dishes }: FoodTable): SearchResult[] {
  return [
    ...foods.map((food) => ({ kind: 'food' as const, food })),
    ...dishes.map((dish) => ({ kind: 'dish' as const, dish })),
  ];
}

export function buildIndex(table: FoodTable): SearchIndex {
  const vocabulary: Vocabulary = new Map();
  const namesByTerm = new Map<string, IndexedName[]>();

  function learn(word: string): string {
    const term = vocabulary.get(word) ?? termOf(word);
    vocabulary.set(word, term);
    if (!namesByTerm.has(term)) namesByTerm.set(term, []);
    return term;
  }

  for (const word of SYNONYMS.keys()) learn(word);
  resultsOf(table).forEach((result, place) => {
    const { name, aliases } = result.kind === 'food' ? result.food : result.dish;
    for (const text of [name, ...aliases]) {
      const terms = wordsOf(plainText(text)).map(learn);
      const indexed = { result, terms, isAlias: text !== name, place };
      for (const term of terms) namesByTerm.get(term)?.push(indexed);
    }
  });
  return { vocabulary, namesByTerm };
}
