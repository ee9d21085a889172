import { MODIFIER_WORDS, NEGATING_WORDS, QUERY_REWRITES } from './lexicon';
import type { SearchIndex } from './searchIndex';
import { findExactTerm, findSimilarTerms, type TermSimilarities } from './spelling';
import { normaliseText, splitWords, stemWord } from './words';

export interface QueryWord {
  similarities: TermSimilarities;
  /** An amount or a cooking method, which a result need not match. */
  isOptional: boolean;
  /** A negation such as "lactose free": a result without it would be the opposite food. */
  isRequired: boolean;
  /** The main food of the query: "hummus" in "red pepper hummus with pitta". */
  isHeadNoun: boolean;
}

const MAX_WORD_COUNT = 10;
const MIN_PART_LENGTH = 3;
const CLAUSE_SEPARATOR = /,| \(| (?:with|w\/|and|in|on) /i;
const NEGATING_TERMS = [...NEGATING_WORDS].map(stemWord);
const FREE_TERM = stemWord('free');

function isModifier(word: string): boolean {
  return MODIFIER_WORDS.has(word) || /^x?\d/.test(word);
}

function isIndexed(word: string, index: SearchIndex): boolean {
  return index.namesByTerm.has(stemWord(word));
}

/** Turns "pine apple" into "pineapple". */
function joinCompounds(words: string[], index: SearchIndex): string[] {
  const joinedWords: string[] = [];
  for (const word of words) {
    const previousWord = joinedWords.at(-1);
    if (previousWord && word.length >= MIN_PART_LENGTH && isIndexed(previousWord + word, index)) {
      joinedWords[joinedWords.length - 1] = previousWord + word;
    } else {
      joinedWords.push(word);
    }
  }
  return joinedWords;
}

/** Turns "peanutbutter" into "peanut" and "butter". */
function splitCompound(word: string, index: SearchIndex): string[] {
  if (isIndexed(word, index) || isModifier(word)) return [word];
  for (let offset = MIN_PART_LENGTH; offset <= word.length - MIN_PART_LENGTH; offset += 1) {
    const parts = [word.slice(0, offset), word.slice(offset)];
    if (parts.every((part) => index.vocabulary.has(part))) return parts;
  }
  return [word];
}

function extractWords(queryText: string, index: SearchIndex): string[] {
  let text = normaliseText(queryText);
  for (const [pattern, replacement] of QUERY_REWRITES)
    text = text.replace(pattern, replacement).trim();
  // A stop word on its own is kept as a prefix: "on" is the start of "onion".
  const isSingleWord = /^\S+$/.test(text);
  const words = isSingleWord ? [text] : splitWords(text).slice(0, MAX_WORD_COUNT);
  return joinCompounds(words, index).flatMap((word) => splitCompound(word, index));
}

function isClosestTerm(similarities: TermSimilarities | undefined, term: string): boolean {
  if (!similarities?.has(term)) return false;
  return similarities.get(term) === Math.max(...similarities.values());
}

/** Returns the last food word of the first clause of `queryText`. */
function findHeadNoun(queryText: string, index: SearchIndex): string | undefined {
  const [firstClause = ''] = queryText.split(CLAUSE_SEPARATOR);
  const foodWords = extractWords(firstClause, index).filter((word) => !isModifier(word));
  return foodWords.at(-1);
}

export function parseQuery(queryText: string, index: SearchIndex): QueryWord[] {
  const words = extractWords(queryText, index);
  const headNoun = findHeadNoun(queryText, index);
  const hasFoodWord = !words.every(isModifier);
  const parsedWords = words.map((word) => {
    const isOptional = hasFoodWord && isModifier(word);
    const similarities = isOptional
      ? findExactTerm(word)
      : findSimilarTerms(word, isIndexed(word, index), index.vocabulary);
    return { similarities, isOptional, isHeadNoun: word === headNoun };
  });
  return parsedWords.map((word, wordIndex) => {
    const isNegation = NEGATING_TERMS.some((term) => isClosestTerm(word.similarities, term));
    const precedesFree = isClosestTerm(parsedWords[wordIndex + 1]?.similarities, FREE_TERM);
    return { ...word, isRequired: isNegation || precedesFree };
  });
}
