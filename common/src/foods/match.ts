import { type QueryWord, readQuery } from './query';
import type { IndexedName, SearchIndex } from './searchIndex';

export interface Match {
  name: IndexedName;
  /** How sure the least sure of the query's main words is: 0 if the name lacks one. */
  sureness: number;
  /** The share of the name's words that were typed. */
  nameShare: number;
  score: number;
}

const POINTS = { query: 10, name: 3, optionalWord: 0.4, lastWord: 0.3, start: 0.2, ownName: 0.5 };

function matchName(name: IndexedName, query: QueryWord[]): Match | undefined {
  const unmatched = [...name.terms];
  const mainWords: number[] = [];
  let bonus = name.isAlias ? 0 : POINTS.ownName;
  for (const { readings, isOptional, isRequired } of query) {
    const fits = unmatched.map((term) => readings.get(term) ?? 0);
    const fit = Math.max(0, ...fits);
    if (fit > 0) unmatched.splice(fits.indexOf(fit), 1);
    else if (isRequired) return undefined;
    if (isOptional) bonus += fit * (POINTS.ownName + POINTS.optionalWord);
    else mainWords.push(fit);
  }
  // In English the last word says what a thing is: "banana muffin" is a muffin.
  if (mainWords.at(-1)) bonus += POINTS.lastWord;
  if (query[0]?.readings.has(name.terms[0] ?? '')) bonus += POINTS.start;

  const queryShare = mainWords.reduce((sum, fit) => sum + fit, 0) / mainWords.length;
  const nameShare = 1 - unmatched.length / name.terms.length;
  const score = POINTS.query * queryShare + POINTS.name * nameShare + bonus;
  return { name, sureness: Math.min(...mainWords), nameShare, score };
}

/** The names that hold the whole query or are mostly held by it, best first. */
export function findMatches(text: string, index: SearchIndex): Match[] {
  const query = readQuery(text, index);
  const terms = query.flatMap((word) => (word.isOptional ? [] : [...word.readings.keys()]));
  const names = new Set(terms.flatMap((term) => index.namesByTerm.get(term) ?? []));
  const matches = [...names].flatMap((name) => matchName(name, query) ?? []);
  // Once "oat milk" is found, oats and milk are no answer to it.
  const isAnswered = matches.some((match) => match.sureness > 0 && match.nameShare === 1);
  return matches
    .filter((match) => match.sureness > 0 || (!isAnswered && match.nameShare > 0.5))
    .sort((a, b) => b.score - a.score || a.name.place - b.name.place);
}
