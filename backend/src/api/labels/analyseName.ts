import type { ListedIngredient } from '../ports';
import { ENGLISH_LANGUAGE, type Language } from './languages';
import { isInFamilies, matchTerms, type Term } from './terms';
import { translateWords } from './translateWords';
import type { SourceFamily, TermRole } from './types';
import { splitWords } from './words';

export interface NameAnalysis {
  /** The whole name, as far as it could be translated. */
  englishName: string;
  /** The foods, additives and headings that the name states. */
  terms: Term[];
  /** The subset of `terms` that contributes a FODMAP group. */
  sources: Term[];
  /** The families that are neutralised in the ingredient's parts. */
  neutralisedInParts: SourceFamily[];
  /** True for "gluten-free" or "no onion", which name no ingredient. */
  isNegationOnly: boolean;
}

const GRAMMAR_ROLES = new Set<TermRole | undefined>(['ignored', 'and', 'from', 'without', 'free']);

function countUnmatchedWords(words: string[]): number {
  return matchTerms(words).filter((term) => !term).length;
}

/** Prefers the taxonomy `id`, then `text` in the language that leaves fewest words unmatched. */
function translateName({ id, text }: ListedIngredient, languages: Language[]): string[] {
  const textWords = splitWords(text);
  const idWords = id?.startsWith('en:') ? splitWords(id.slice('en:'.length)) : [];
  // For a name that the taxonomy lacks, `id` only repeats `text` in the label's language.
  if (idWords.join() !== textWords.join()) {
    const idTranslation = translateWords(idWords, ENGLISH_LANGUAGE);
    if (matchTerms(idTranslation).some(Boolean)) return idTranslation;
  }

  let best = { words: textWords, unmatchedCount: Infinity };
  for (const language of languages) {
    const words = translateWords(textWords, language);
    const unmatchedCount = countUnmatchedWords(words);
    if (unmatchedCount === 0) return words;
    if (unmatchedCount < best.unmatchedCount) best = { words, unmatchedCount };
  }
  return best.words;
}

/** Removes the terms that "no onion or garlic" and "wheat free" negate. */
function removeNegatedTerms(terms: Term[]): Term[] {
  const keptTerms: Term[] = [];
  let isNegated = false;
  for (const [index, term] of terms.entries()) {
    const previousTerm = terms[index - 1];
    const continuesList = term.name === 'and' || previousTerm?.name === 'and';
    isNegated = previousTerm?.role === 'without' || (isNegated && continuesList);
    if (!isNegated && terms[index + 1]?.role !== 'free') keptTerms.push(term);
  }
  return keptTerms;
}

/** Removes the "flour" of "rice flour" and the "milk" of "coconut milk". */
function removeOverriddenTerms(terms: Term[]): Term[] {
  return terms.filter((term, index) => {
    const previousName = terms[index - 1]?.name ?? '';
    return !term.unlessPrecededBy?.includes(previousName);
  });
}

/** Excludes a source that a process neutralises, as in "soy oil" and "starch from wheat". */
function findSources(terms: Term[]): Term[] {
  return terms.filter((term, index) => {
    if (!term.groups) return false;
    if (isInFamilies(term, terms[index + 1]?.neutralises)) return false;
    const derivative = terms[index - 1]?.role === 'from' ? terms[index - 2] : undefined;
    return !isInFamilies(term, derivative?.neutralises);
  });
}

/** Returns the head noun: "sauce" in "cheese sauce", and "oil" in "oil from soy". */
function findHeadTerm(matches: (Term | undefined)[]): Term | undefined {
  const connectiveIndex = matches.findIndex(
    (term) => term?.role === 'and' || term?.role === 'from'
  );
  const endsAtConnective = connectiveIndex > 0 && matches[connectiveIndex]?.name !== 'and';
  return endsAtConnective ? matches[connectiveIndex - 1] : matches.at(-1);
}

/** Analyses one ingredient's name in isolation, ignoring its parent, siblings and parts. */
export function analyseName(ingredient: ListedIngredient, languages: Language[]): NameAnalysis {
  const words = translateName(ingredient, languages);
  const matches = matchTerms(words);
  const matchedTerms = matches.filter((term) => term !== undefined);
  const terms = removeOverriddenTerms(removeNegatedTerms(matchedTerms));
  const ingredientTerms = terms.filter(({ role }) => !GRAMMAR_ROLES.has(role));
  const headTerm = findHeadTerm(matches);
  const isNegation = matches[0]?.role === 'without' || matches.at(-1)?.role === 'free';
  return {
    englishName: words.join(' '),
    terms: ingredientTerms,
    sources: findSources(terms),
    neutralisedInParts: headTerm?.neutralises ?? headTerm?.neutralisesParts ?? [],
    isNegationOnly: isNegation && ingredientTerms.length === 0,
  };
}
