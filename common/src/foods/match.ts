import { parseQuery, type QueryWord } from './query';
import type { IndexedName, SearchIndex } from './searchIndex';
import { SIMILARITY } from './spelling';
import { normaliseText } from './words';

export interface Match {
  name: IndexedName;
  /** The lowest similarity among the non-optional query words: 0 when the name lacks one. */
  minSimilarity: number;
  matchedWordCount: number;
  isWholeName: boolean;
  /** The last word of an English name is its head noun: "butter lettuce" is not butter. */
  hasHeadNoun: boolean;
  /** The mean similarity over the name's words, from 0 to 1. */
  nameCoverage: number;
  score: number;
}

const MAX_QUERY_LENGTH = 200;
const MIN_PARTIAL_COVERAGE = 0.5;
const WEIGHTS = {
  queryCoverage: 10,
  nameCoverage: 3,
  exactText: 1,
  optionalWord: 0.9,
  primaryName: 0.5,
  headNoun: 0.3,
  wholeNameWithHeadNoun: 3.5,
  sameFirstWord: 0.2,
};

function calculateMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns undefined when `name` lacks a required word of `query`. */
function matchName(name: IndexedName, query: QueryWord[], queryText: string): Match | undefined {
  const nameSimilarities = name.terms.map(() => 0);
  const querySimilarities: number[] = [];
  let headSimilarity = 0;
  let bonus = name.isAlias ? 0 : WEIGHTS.primaryName;
  for (const { similarities, isOptional, isRequired, isHeadNoun } of query) {
    const termIndex = name.terms.findIndex(
      (term, index) => nameSimilarities[index] === 0 && similarities.has(term)
    );
    const similarity = similarities.get(name.terms[termIndex] ?? '') ?? 0;
    if (similarity > 0) nameSimilarities[termIndex] = similarity;
    else if (isRequired) return undefined;
    if (isOptional) bonus += similarity * WEIGHTS.optionalWord;
    else querySimilarities.push(similarity);
    if (isHeadNoun) headSimilarity = similarity;
  }
  bonus += headSimilarity * WEIGHTS.headNoun;
  if (name.normalisedText === queryText) bonus += WEIGHTS.exactText;
  if (query[0]?.similarities.has(name.terms[0] ?? '')) bonus += WEIGHTS.sameFirstWord;

  const matchedWordCount = nameSimilarities.filter(Boolean).length;
  const isWholeName = matchedWordCount === name.terms.length;
  // Ranks hummus above red pepper for the query "red pepper hummus".
  if (isWholeName && headSimilarity === SIMILARITY.exact) bonus += WEIGHTS.wholeNameWithHeadNoun;
  const nameCoverage = calculateMean(nameSimilarities);
  const queryCoverage = calculateMean(querySimilarities);
  return {
    name,
    minSimilarity: Math.min(...querySimilarities),
    matchedWordCount,
    isWholeName,
    hasHeadNoun: nameSimilarities.at(-1) !== 0,
    nameCoverage,
    score: WEIGHTS.queryCoverage * queryCoverage + WEIGHTS.nameCoverage * nameCoverage + bonus,
  };
}

/** Returns the names that share a food word with `query`. "Gluten free" counts only on its own. */
function findCandidates(query: QueryWord[], { namesByTerm }: SearchIndex): IndexedName[] {
  const mainWords = query.filter((word) => !word.isOptional);
  const foodWords = mainWords.filter((word) => !word.isRequired && word.similarities.size > 0);
  const lookupWords = foodWords.length > 0 ? foodWords : mainWords;
  const terms = lookupWords.flatMap((word) => [...word.similarities.keys()]);
  return [...new Set(terms.flatMap((term) => namesByTerm.get(term) ?? []))];
}

function hasEveryQueryWord(match: Match): boolean {
  return match.minSimilarity > 0;
}

/** Keeps partial matches only as a fallback: once "oat milk" matches, oats and milk are dropped. */
function dropWeakMatches(matches: Match[]): Match[] {
  const fullMatches = matches.filter(hasEveryQueryWord);
  if (fullMatches.some((match) => match.isWholeName)) {
    return fullMatches.filter((match) => match.hasHeadNoun || !match.name.isAlias);
  }
  return matches.filter(
    (match) => hasEveryQueryWord(match) || match.nameCoverage >= MIN_PARTIAL_COVERAGE
  );
}

/** Returns the names that match `text`, highest score first. */
export function findMatches(text: string, index: SearchIndex): Match[] {
  const truncatedText = text.slice(0, MAX_QUERY_LENGTH);
  const query = parseQuery(truncatedText, index);
  const queryText = normaliseText(truncatedText);
  const matches = findCandidates(query, index).flatMap(
    (name) => matchName(name, query, queryText) ?? []
  );
  return dropWeakMatches(matches).sort(
    (a, b) => b.score - a.score || a.name.popularityRank - b.name.popularityRank
  );
}
