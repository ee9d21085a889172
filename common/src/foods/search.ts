import { findMatches, type Match } from './match';
import { getFoodOrDish } from './results';
import { createSearchIndex, indexTable, type SearchIndex } from './searchIndex';
import { SIMILARITY } from './spelling';
import type { FoodTable, SearchResult } from './types';

export interface FoodSearch {
  /** Returns results best first. Close matches whose id is in `recentIds` rank above the rest. */
  search(query: string, recentIds?: string[]): SearchResult[];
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

/** Keeps only the first match of each food or dish. */
function listUniqueResults(matches: Match[]): SearchResult[] {
  const resultsById = new Map<string, SearchResult>();
  for (const { name } of matches) {
    const { id } = getFoodOrDish(name.result);
    if (!resultsById.has(id)) resultsById.set(id, name.result);
  }
  return [...resultsById.values()];
}

/** The index is built lazily, by `prepareIndex` or by the first search. */
export function createFoodSearch(table: FoodTable): FoodSearch {
  const index = createSearchIndex();
  const indexingSteps = indexTable(index, table);

  function completeIndex(): SearchIndex {
    let step = indexingSteps.next();
    while (!step.done) step = indexingSteps.next();
    return index;
  }

  return {
    search(query, recentIds = []) {
      const matches = findMatches(query, completeIndex());
      return listUniqueResults([...findRecentMatches(matches, new Set(recentIds)), ...matches]);
    },
    prepareIndex: () => indexingSteps,
  };
}
