import { FOREIGN_GLOSSARIES } from './glossaries';
import { ENGLISH } from './glossaries/english';
import type { Glossary } from './types';
import { splitCommaList, splitWords } from './words';

export interface Language extends Glossary {
  /** Maps a normalised phrase to English. A stop word maps to an empty string. */
  dictionary: Map<string, string>;
}

function compileGlossary(glossary: Glossary): Language {
  const dictionary = new Map<string, string>();
  for (const stopWord of splitWords(glossary.stopWords)) dictionary.set(stopWord, '');
  for (const entry of glossary.translations.split(';')) {
    const [english = '', phrases = ''] = entry.split('=');
    for (const phrase of splitCommaList(phrases)) {
      dictionary.set(splitWords(phrase).join(' '), english.trim());
    }
  }
  return { ...glossary, dictionary };
}

export const ENGLISH_LANGUAGE = compileGlossary(ENGLISH);
export const FOREIGN_LANGUAGES = FOREIGN_GLOSSARIES.map(compileGlossary);

/** Looks `phrase` up as written, then without its plural endings. */
export function findTranslation({ dictionary }: Language, phrase: string): string | undefined {
  return dictionary.get(phrase) ?? dictionary.get(phrase.replace(/(?<=\w{3})[sx]\b/g, ''));
}
