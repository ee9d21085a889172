import { ENGLISH_LANGUAGE, findTranslation, FOREIGN_LANGUAGES, type Language } from './languages';
import { findVocabularyWord } from './terms';
import { translateCompound } from './translateWords';
import { splitWords } from './words';

/** Fewer whole-word matches than this can come from another language by chance. */
const MIN_WORD_MATCHES = 3;
/** Stems match by chance more often, so they count only towards this share of all the words. */
const MIN_MATCHED_SHARE = 1 / 3;

function isRecognised(word: string, languages: Language[]): boolean {
  if (findVocabularyWord(word)) return true;
  return languages.some((language) => findTranslation(language, word) !== undefined);
}

/** Returns the number of `words` that `language` translates, or 0 if chance could explain it. */
function scoreLanguage(language: Language, words: string[], totalWordCount: number): number {
  const wordMatchCount = words.filter((word) => findTranslation(language, word)).length;
  if (wordMatchCount >= MIN_WORD_MATCHES) return wordMatchCount;

  const threshold = totalWordCount * MIN_MATCHED_SHARE;
  if (words.length <= threshold) return 0;
  const matchCount = words.filter(
    (word) =>
      findTranslation(language, word) ||
      (language.matchesStems && translateCompound(word, language))
  ).length;
  return matchCount > threshold ? matchCount : 0;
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
    score: scoreLanguage(language, unrecognisedWords, words.length),
  }));
  const detectedLanguages = candidates
    .filter(({ score }) => score > 0)
    .sort((left, right) => right.score - left.score)
    .map(({ language }) => language);
  return [...new Set([...declaredLanguages, ...detectedLanguages])];
}
