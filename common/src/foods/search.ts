import { findMatches, type Match } from './match';
import { getFoodOrDish, listSearchResults } from './results';
import { addToIndex, createSearchIndex, type SearchIndex } from './searchIndex';
import { SIMILARITY } from './spelling';
import type { Food, FoodTable, SearchResult } from './types';

export interface FoodSearch {
  /** Returns results best first. Close matches whose id is in `recentIds` rank above the rest. */
  search(query: string, recentIds?: string[]): SearchResult[];
  /** Returns the food that `label` names exactly: no typo, no prefix and no unmatched food word. */
  identify(label: string): Food | undefined;
  /** Builds the index ahead of the first search, yielding after each food or dish. */
  prepareIndex(): Generator<void, void, void>;
}

/** True when `match` covers the query as well as `bestMatch`, as "peanut butter" does for "butter". */
function isCloseMatch(match: Match, bestMatch: Match): boolean {
  return (
    match.minSimilarity >= Math.min(bestMatch.minSimilarity, SIMILARITY.prefix) &&
    match.matchedWordCount >= bestMatch.matchedWordCount &&
    (!match.name.isAlias || match.isWholeName)
  );
}

function findRecentMatches(matches: Match[], recentIds: Set<string>): Match[] {
  const [bestMatch] = matches;
  if (!bestMatch) return [];
  return matches.filter(
    (match) => recentIds.has(getFoodOrDish(match.name.result).id) && isCloseMatch(match, bestMatch)
  );
}

/** The index is built lazily, by `prepareIndex` or by the first search. */
export function createFoodSearch(table: FoodTable): FoodSearch {
  const index = createSearchIndex();
  const results = listSearchResults(table);
  let indexedCount = 0;

  function indexNextResult(): void {
    const result = results[indexedCount];
    if (result) addToIndex(index, result, indexedCount);
    indexedCount += 1;
  }

  function getCompleteIndex(): SearchIndex {
    while (indexedCount < results.length) indexNextResult();
    return index;
  }

  return {
    search(query, recentIds = []) {
      const matches = findMatches(query, getCompleteIndex());
      const rankedMatches = [...findRecentMatches(matches, new Set(recentIds)), ...matches];
      return [...new Set(rankedMatches.map((match) => match.name.result))];
    },
    identify(label) {
      const [bestMatch] = findMatches(label, getCompleteIndex());
      if (bestMatch?.minSimilarity !== SIMILARITY.exact || !bestMatch.isWholeName) return undefined;
      const { result } = bestMatch.name;
      return result.kind === 'food' ? result.food : undefined;
    },
    *prepareIndex() {
      while (indexedCount < results.length) {
        indexNextResult();
        yield;
      }
    },
  };
}
