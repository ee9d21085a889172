/** Characters that Unicode decomposition leaves unchanged. */
const TRANSLITERATIONS: Record<string, string> = {
  ß: 'ss',
  œ: 'oe',
  æ: 'ae',
  ø: 'o',
  ł: 'l',
  '&': ' and ',
};

const PREFIXED_E_NUMBER = /\b(?:e|ins)[ -]?(\d{3,4})[a-z]{0,3}\b/g;
const BARE_E_NUMBER = /^(\d{3,4})i{0,3}$/;
const WORD = /\be\d{3,4}|\p{L}+|\d+/gu;

/** Returns lower-case words without diacritics. "E 420ii", "INS 420" and "420" all give `e420`. */
export function splitWords(text: string): string[] {
  const normalisedText = text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[ßœæøł&]/g, (character) => TRANSLITERATIONS[character] ?? character)
    .replace(PREFIXED_E_NUMBER, ' e$1')
    .replace(BARE_E_NUMBER, 'e$1');
  return normalisedText.match(WORD) ?? [];
}

/** Splits a comma-separated list of a term table or glossary, which may span several lines. */
export function splitCommaList(list: string): string[] {
  return list.split(',').map((entry) => entry.trim().replace(/\s+/g, ' '));
}
