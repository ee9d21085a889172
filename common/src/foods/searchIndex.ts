import { SYNONYMS } from './lexicon';
import { getFoodOrDish, listSearchResults } from './results';
import type { FoodTable, SearchResult } from './types';
import { normaliseText, splitWords, stemWord } from './words';

/** One name or alias of a food or dish. */
export interface IndexedName {
  result: SearchResult;
  normalisedText: string;
  terms: string[];
  isAlias: boolean;
  /** Breaks ties between equal scores. 0 is the most common food. */
  popularityRank: number;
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

function addToIndex(index: SearchIndex, result: SearchResult, popularityRank: number): void {
  const { name, aliases } = getFoodOrDish(result);
  for (const text of [name, ...aliases]) {
    const normalisedText = normaliseText(text);
    const terms = splitWords(normalisedText).map((word) => addWord(index, word));
    const isAlias = text !== name;
    const indexedName = {
      result: isAlias ? { ...result, matchedAlias: text } : result,
      normalisedText,
      terms,
      isAlias,
      popularityRank,
    };
    for (const term of terms) index.namesByTerm.get(term)?.push(indexedName);
  }
}

/** Estimates popularity as the number of dishes that contain a food. Ties keep table order. */
function sortByPopularity(table: FoodTable): SearchResult[] {
  const dishCounts = new Map<string, number>();
  for (const { foodId } of table.dishes.flatMap((dish) => dish.ingredients)) {
    dishCounts.set(foodId, (dishCounts.get(foodId) ?? 0) + 1);
  }
  const countDishes = (result: SearchResult): number =>
    dishCounts.get(getFoodOrDish(result).id) ?? 0;
  return listSearchResults(table).sort((a, b) => countDishes(b) - countDishes(a));
}

/** Adds every food and dish of `table` to `index`, yielding after each. */
export function* indexTable(index: SearchIndex, table: FoodTable): Generator<void, void, void> {
  for (const [popularityRank, result] of sortByPopularity(table).entries()) {
    addToIndex(index, result, popularityRank);
    yield;
  }
}
