import { STOP_WORDS, SYNONYMS } from './lexicon';

/** Lower-cases `text`, strips accents and apostrophes, and replaces other punctuation with a space. */
export function normaliseText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[\s!-/:-@[-`{-~\u2010-\u2044]+/g, ' ')
    .trim();
}

export function splitWords(normalisedText: string): string[] {
  return normalisedText.split(' ').filter((word) => word !== '' && !STOP_WORDS.has(word));
}

/** Returns the index term that `word` shares with its plural and synonyms: "berries" gives "berri". */
export function stemWord(word: string): string {
  const canonicalWord = SYNONYMS.get(word) ?? word;
  return canonicalWord.replace(/(..)(es|e|s)$/, '$1').replace(/(..)y$/, '$1i');
}
