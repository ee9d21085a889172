import { findTranslation, type Language } from './languages';
import { splitByLongestMatch } from './longestMatch';
import { findVocabularyWord } from './terms';

const MAX_PHRASE_WORDS = 4;
const MIN_STEM_LENGTH = 4;
const MAX_STEM_LENGTH = 20;
const CONNECTIVES = new Set(['and', 'with', 'in', 'from']);
/** The "n" of "Sonnenblumenöl". */
const LINKING_LETTERS = /^e?[ns](?=..)/;

/** "sojaol" gives "soy oil". A stem under `MIN_STEM_LENGTH` matches only as the word's suffix. */
export function translateCompound(word: string, { dictionary }: Language): string | undefined {
  const segments = splitByLongestMatch(word.length, MAX_STEM_LENGTH, (start, end) =>
    end - start >= MIN_STEM_LENGTH ? dictionary.get(word.slice(start, end)) : undefined
  );
  const stems = segments.filter(({ match }) => match !== undefined);
  const lastStem = stems.at(-1);
  if (!lastStem) return undefined;

  const translations = stems.map(({ match }) => match);
  const suffix = dictionary.get(word.slice(lastStem.end).replace(LINKING_LETTERS, ''));
  if (suffix && !CONNECTIVES.has(suffix)) translations.push(suffix);
  return translations.join(' ');
}

function translateUnlistedWord(word: string, language: Language): string {
  const vocabularyWord = findVocabularyWord(word);
  if (vocabularyWord) return vocabularyWord;
  if (language.matchesStems) return translateCompound(word, language) ?? word;
  return word;
}

/** Turns "oil soy and flour wheat" into "soy oil and wheat flour". */
function reverseNounPhrases(translations: string[]): string[] {
  const result: string[] = [];
  let nounPhrase: string[] = [];
  for (const translation of translations) {
    if (CONNECTIVES.has(translation)) {
      result.push(...nounPhrase.reverse(), translation);
      nounPhrase = [];
    } else {
      nounPhrase.push(translation);
    }
  }
  return [...result, ...nounPhrase.reverse()];
}

/** Translates `words` literally into the term tables' English. An unknown word is kept as it is. */
export function translateWords(words: string[], language: Language): string[] {
  const segments = splitByLongestMatch(words.length, MAX_PHRASE_WORDS, (start, end) =>
    findTranslation(language, words.slice(start, end).join(' '))
  );
  const translations = segments.map(
    ({ start, match }) => match ?? translateUnlistedWord(words[start] ?? '', language)
  );
  const ordered = language.isHeadFirst ? reverseNounPhrases(translations) : translations;
  return ordered.flatMap((translation) => translation.split(' ')).filter(Boolean);
}
