import { LINKING_WORDS, SYNONYMS } from './lexicon';

/** Lower case with no accents, and single spaces in place of punctuation. */
export function plainText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[\s!-/:-@[-`{-~\u2010-\u2044]+/g, ' ')
    .trim();
}

export function wordsOf(plain: string): string[] {
  return plain.split(' ').filter((word) => word !== '' && !LINKING_WORDS.has(word));
}

/** What a word shares with its plural and its synonyms: "berry" and "berries" give "berri". */
export function termOf(word: string): string {
  return (SYNONYMS.get(word) ?? word).replace(/(..)(es|e|s)$/, '$1').replace(/(..)y$/, '$1i');
}
