import type { FodmapGroup } from '@tumwell/common/fodmap';
import { getFoodLevel } from '@tumwell/common/foods/level';
import type { Food } from '@tumwell/common/foods/types';
import type { ProductIngredient } from '@tumwell/common/wire';

import { type Claims, isExcludedByClaims } from './claims';
import type { AnalysedIngredient } from './flattenIngredients';
import { findTableFood, sortUniqueGroups } from '../foods';
import { stripMarkup } from './labelText';
import type { Term } from './terms';

const MAX_LABEL_LENGTH = 80;
/** The first letter, the letter of a code such as E420, and a vitamin's letter. */
const CAPITALISED_LETTER = /^.|\b[a-z](?=\d)|(?<=vitamine? )[a-k]\b/g;

/** Converts to sentence case, because labels print allergens in capitals. */
function formatLabel({ text, englishName }: AnalysedIngredient): string {
  const label = (stripMarkup(text).trim() || englishName)
    .replace(/\s+/g, ' ')
    .toLowerCase()
    .replace(CAPITALISED_LETTER, (letter) => letter.toUpperCase());
  if (label.length <= MAX_LABEL_LENGTH) return label;
  return `${label.slice(0, MAX_LABEL_LENGTH - 1).trimEnd()}…`;
}

function findTermFood(term: Term): Food | undefined {
  return findTableFood(term.foodName ?? term.name);
}

/** Finds the food of an ingredient that has no FODMAP source. */
function findLowFodmapFood({ englishName, terms }: AnalysedIngredient): Food | undefined {
  const [term] = terms;
  if (!term || terms.length > 1) return findTableFood(englishName);
  if (term.name === englishName) {
    // On a label, a bare "cereal" or "chocolate" is not the food that has that alias.
    return term.role === 'heading' ? undefined : findTermFood(term);
  }
  if (term.role) return findTableFood(englishName);
  return findTableFood(englishName) ?? findTermFood(term);
}

function findFood(ingredient: AnalysedIngredient, sources: Term[]): Food | undefined {
  if (sources.length > 0) {
    return sources.map(findTermFood).find(Boolean) ?? findTableFood(ingredient.englishName);
  }
  const food = findLowFodmapFood(ingredient);
  // The app rates an item by its food, so the milk in a cheese must not get the id of milk.
  const neutralisedGroups = ingredient.terms.flatMap(({ groups }) => groups ?? []);
  return food?.groups.some((group) => neutralisedGroups.includes(group)) ? undefined : food;
}

function getGroups(ingredient: AnalysedIngredient, sources: Term[], food?: Food): FodmapGroup[] {
  const { terms, estimatedPercent } = ingredient;
  // A name that only the food table knows is rated by its grams in 100 g of the product.
  if (terms.length === 0 && food) {
    return getFoodLevel(food, estimatedPercent) === 'high' ? food.groups : [];
  }
  return sources
    .filter(({ minPercent = 0 }) => estimatedPercent >= minPercent)
    .flatMap(({ groups }) => groups ?? []);
}

function containsGluten(ingredient: AnalysedIngredient, claims: Claims, food?: Food): boolean {
  const glutenTerms = ingredient.terms.filter(({ gluten }) => gluten);
  if (glutenTerms.length > 0) return glutenTerms.some((term) => !isExcludedByClaims(term, claims));
  if (ingredient.terms.length === 0 && food?.tags.includes('gluten')) return true;
  return ingredient.hasGluten;
}

function isKnown({ terms }: AnalysedIngredient, food?: Food): boolean {
  if (terms.some(({ role }) => role !== 'heading')) return true;
  return food !== undefined && getFoodLevel(food) !== 'unknown';
}

/** The app marks gluten by food, so gluten-free oats must not get the id of ordinary oats. */
function getIngredientId(food: Food | undefined, hasGluten: boolean): string | undefined {
  if (!hasGluten && food?.tags.includes('gluten')) {
    return findTableFood(`gluten-free ${food.name}`)?.id;
  }
  return food?.id;
}

export function buildProductIngredient(
  ingredient: AnalysedIngredient,
  claims: Claims
): ProductIngredient {
  const sources = ingredient.sources.filter((source) => !isExcludedByClaims(source, claims));
  const food = findFood(ingredient, sources);
  const hasGluten = containsGluten(ingredient, claims, food);
  return {
    label: formatLabel(ingredient),
    known: isKnown(ingredient, food),
    groups: sortUniqueGroups(getGroups(ingredient, sources, food)),
    gluten: hasGluten,
    percent: ingredient.percent,
    ingredientId: getIngredientId(food, hasGluten),
  };
}
