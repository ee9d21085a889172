import { splitByLongestMatch } from './longestMatch';
import { DAIRY } from './tables/dairy';
import { GRAINS } from './tables/grains';
import { LOW_FODMAP } from './tables/lowFodmap';
import { FRUIT, PULSES_AND_NUTS, SWEETENERS, VEGETABLES } from './tables/plants';
import { GRAMMAR, PROCESSES } from './tables/processes';
import type { SourceFamily, TermRule } from './types';
import { splitCommaList } from './words';

/** A `TermRule` for one of its names. */
export interface Term extends Omit<TermRule, 'names' | 'unlessPrecededBy'> {
  name: string;
  unlessPrecededBy?: string[];
}

const RULES = [
  ...GRAINS,
  ...DAIRY,
  ...VEGETABLES,
  ...PULSES_AND_NUTS,
  ...FRUIT,
  ...SWEETENERS,
  ...PROCESSES,
  ...GRAMMAR,
  ...LOW_FODMAP,
];
const MAX_NAME_WORDS = 3;
const OTHER_E_NUMBER: Term = { name: 'additive', role: 'additive' };

function expandRule({ names, unlessPrecededBy, ...rule }: TermRule): Term[] {
  const exceptions = unlessPrecededBy ? splitCommaList(unlessPrecededBy) : undefined;
  return splitCommaList(names).map((name) => ({ ...rule, name, unlessPrecededBy: exceptions }));
}

/** The key ignores word order, so "flour, wheat" and "wheat flour" are the same term. */
function getTermKey(words: string[]): string {
  return [...words].sort().join(' ');
}

export const TERMS = RULES.flatMap(expandRule);
const TERMS_BY_KEY = new Map(TERMS.map((term) => [getTermKey(term.name.split(' ')), term]));
const VOCABULARY = new Set(TERMS.flatMap(({ name }) => name.split(' ')));

/** Returns `word` or its singular, whichever the term tables contain. */
export function findVocabularyWord(word: string): string | undefined {
  const forms = [word, word.replace(/s$/, ''), word.replace(/es$/, ''), word.replace(/ies$/, 'y')];
  return forms.find((form) => VOCABULARY.has(form));
}

function findTerm(words: string[]): Term | undefined {
  const key = getTermKey(words);
  const term = TERMS_BY_KEY.get(key);
  if (!term && /^e\d+$/.test(key)) return OTHER_E_NUMBER;
  return term;
}

/** Returns the terms in English `words` in order, with `undefined` for each unmatched word. */
export function matchTerms(words: string[]): (Term | undefined)[] {
  const segments = splitByLongestMatch(words.length, MAX_NAME_WORDS, (start, end) =>
    findTerm(words.slice(start, end))
  );
  return segments.map(({ match }) => match);
}

export function isInFamilies(term: Term, families: SourceFamily[] = []): boolean {
  return families.includes(term.family ?? 'other');
}

/** True for a term such as "flour", whose groups are assumed and not stated by the label. */
export function isAssumption(term: Term): boolean {
  return term.unlessPrecededBy !== undefined;
}
