import type { Language } from './languages';
import { isAssumption, type Term } from './terms';
import { translateWords } from './translateWords';
import { splitWords } from './words';

/** The claims that a label makes about the whole product. */
export interface Claims {
  isLactoseFree: boolean;
  isGlutenFree: boolean;
}

export function detectClaims(text: string, languages: Language[]): Claims {
  const phrases = text.split(/[,.;:()]/).map(splitWords);
  const englishText = languages
    .flatMap((language) => phrases.map((words) => translateWords(words, language).join(' ')))
    .join();
  return {
    isLactoseFree: /\b(lactase|lactose free|without lactose)\b/.test(englishText),
    isGlutenFree: /\b(gluten free|without gluten)\b/.test(englishText),
  };
}

/** A gluten-free claim excludes oats and assumed wheat ("flour"), but never a named grain. */
export function isExcludedByClaims(term: Term, claims: Claims): boolean {
  if (term.groups?.includes('lactose')) return claims.isLactoseFree;
  if (!claims.isGlutenFree || !term.gluten) return false;
  return isAssumption(term) || term.name === 'oat';
}
