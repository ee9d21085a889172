import { FOREIGN_GLOSSARIES } from './glossaries';
import { ENGLISH } from './glossaries/english';
import { findVocabularyWord } from './terms';
import type { Glossary } from './types';
import { splitCommaList, splitWords } from './words';

export interface Language extends Glossary {
  /** Maps a normalised phrase to English. A stop word maps to an empty string. */
  dictionary: Map<string, string>;
}

/** Fewer matches than this can come from another language by chance. */
const MIN_DETECTION_MATCHES = 3;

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
const FOREIGN_LANGUAGES = FOREIGN_GLOSSARIES.map(compileGlossary);

/** Looks `phrase` up as written, then without its plural endings. */
export function findTranslation({ dictionary }: Language, phrase: string): string | undefined {
  return dictionary.get(phrase) ?? dictionary.get(phrase.replace(/(?<=\w{3})[sx]\b/g, ''));
}

function isRecognised(word: string, languages: Language[]): boolean {
  if (findVocabularyWord(word)) return true;
  return languages.some((language) => findTranslation(language, word) !== undefined);
}

/**
 * Returns the languages of `text`, most likely first. A record's `languageCode` is often wrong and
 * many labels are multilingual, so the words that it leaves unrecognised add further languages.
 */
export function detectLanguages(text: string, languageCode = ''): Language[] {
  const declaredLanguages = [
    ...FOREIGN_LANGUAGES.filter(({ codes }) => codes.includes(languageCode)),
    ENGLISH_LANGUAGE,
  ];
  const words = [...new Set(splitWords(text))].filter((word) => /\D{3}/.test(word));
  const unrecognisedWords = words.filter((word) => !isRecognised(word, declaredLanguages));

  const candidates = FOREIGN_LANGUAGES.map((language) => ({
    language,
    matchCount: unrecognisedWords.filter((word) => findTranslation(language, word)).length,
  }));
  const detectedLanguages = candidates
    .filter(
      ({ matchCount }) => matchCount >= MIN_DETECTION_MATCHES || matchCount > words.length / 3
    )
    .sort((left, right) => right.matchCount - left.matchCount)
    .map(({ language }) => language);
  return [...declaredLanguages, ...detectedLanguages];
}
