import { findMatches, type Match } from './match';
import { buildIndex, type SearchIndex } from './searchIndex';
import { SURENESS } from './spelling';
import type { Food, FoodTable, SearchResult } from './types';

export interface FoodSearch {
  /** Best first. Of the foods that match well, those in `recentIds` lead, in that order. */
  search(query: string, recentIds?: string[]): SearchResult[];
  /** The food that a label names beyond doubt: no typo, no guess and no word left over. */
  identify(label: string): Food | undefined;
}

function recentFirst(matches: Match[], recentIds: string[]): Match[] {
  const goodEnough = Math.min(SURENESS.begun, matches[0]?.sureness || Infinity);
  const recency = ({ name: { result }, sureness }: Match): number =>
    result.kind === 'food' && sureness >= goodEnough ? recentIds.indexOf(result.food.id) : -1;
  const recent = matches.filter((match) => recency(match) >= 0);
  return [...recent.sort((a, b) => b.sureness - a.sureness || recency(a) - recency(b)), ...matches];
}

/** Costs nothing until it is first used. */
export function createFoodSearch(table: FoodTable): FoodSearch {
  let index: SearchIndex | undefined;
  const matchesOf = (text: string): Match[] => findMatches(text, (index ??= buildIndex(table)));
  return {
    search: (query, recentIds = []) => [
      ...new Set(recentFirst(matchesOf(query), recentIds).map((match) => match.name.result)),
    ],
    identify(label) {
      const [best] = matchesOf(label);
      if (best?.sureness !== SURENESS.exact || best.nameShare < 1) return undefined;
      return best.name.result.kind === 'food' ? best.name.result.food : undefined;
    },
  };
}
