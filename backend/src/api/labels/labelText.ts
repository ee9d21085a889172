import { decodeHTML } from 'entities';

import { FOREIGN_GLOSSARIES } from './glossaries';
import { ENGLISH } from './glossaries/english';
import { splitCommaList } from './words';

export interface LabelSections {
  ingredientText: string;
  /** The sentences that name no ingredient, such as "May contain milk". */
  advisoryText: string;
}

/** Any character matches an accented letter, because labels are often typed without accents. */
function buildPrefixPattern(prefix: string): string {
  return prefix.replace(/[^a-z ]/g, '.').replaceAll(' ', String.raw`\s{1,3}`);
}

const ADVISORY_PREFIX = [ENGLISH, ...FOREIGN_GLOSSARIES]
  .flatMap(({ advisoryPrefixes }) => splitCommaList(advisoryPrefixes))
  .map(buildPrefixPattern)
  .join('|');
/** Matches the start of the sentence "Contains: milk", but not of "Contains 2% or less of: milk". */
const ALLERGEN_PREFIX = String.raw`(?<=\.\s{0,3})(?:contains?|contient|enth.lt|contiene|bevat)(?!\p{L}|.{0,12}(?:\d|less|one or))`;
const REST_OF_SENTENCE = String.raw`(?:[^.()\]]+|\([^()]*\))*`;
const ADVISORY = new RegExp(
  String.raw`(?<!\p{L})(?:${ADVISORY_PREFIX}|${ALLERGEN_PREFIX})${REST_OF_SENTENCE}`,
  'giu'
);

/** Decodes HTML entities, and removes tags, allergen underscores and footnote marks. */
export function stripMarkup(text: string): string {
  return decodeHTML(text)
    .normalize()
    .replace(/<\/?[a-z][^<>]*>|[_*†]/g, '');
}

export function splitLabelText(text: string): LabelSections {
  const plainText = stripMarkup(text);
  return {
    ingredientText: plainText.replace(ADVISORY, ''),
    advisoryText: plainText.match(ADVISORY)?.join(' ') ?? '',
  };
}
