import type { ListedIngredient } from '../ports';
import { analyseName, type NameAnalysis } from './analyseName';
import type { Language } from './languages';
import { isAssumption, isInFamilies } from './terms';
import type { SourceFamily } from './types';

/** An ingredient whose `sources` take its parent, siblings and parts into account. */
export interface AnalysedIngredient
  extends NameAnalysis, Pick<ListedIngredient, 'text' | 'percent'> {
  /** `percent`, or an estimate from the ingredient's position when `percent` is absent. */
  estimatedPercent: number;
  hasGluten: boolean;
}

export interface ListContext {
  languages: Language[];
  /** The parent ingredient's name, or the product's name for the top-level list. */
  parent: NameAnalysis;
  /** The percentage of the product that the whole list makes up. */
  percent: number;
  neutralisedFamilies: SourceFamily[];
}

function isFood({ terms }: NameAnalysis): boolean {
  return terms.some(({ role }) => role === undefined);
}

/** "Milk, salt, rennet" is a ripened cheese, unless `parent` names a source such as ricotta. */
function findNeutralisedFamilies(siblings: NameAnalysis[], parent: NameAnalysis): SourceFamily[] {
  if (parent.sources.some((source) => !source.family)) return [];

  const mainIngredient = siblings.find(({ englishName }) => !/\bwater$/.test(englishName));
  const mainSources = mainIngredient?.sources ?? [];
  const neutralisedBySiblings = siblings
    .flatMap(({ terms }) => terms)
    .flatMap(({ neutralisesSiblings }) => neutralisesSiblings ?? []);

  for (const families of [parent.neutralisedInParts, neutralisedBySiblings]) {
    if (mainSources.some((source) => isInFamilies(source, families))) return families;
  }
  return [];
}

/** True when `parts` is a full recipe that accounts for every group that the name states. */
function isReplacedByParts(ingredient: AnalysedIngredient, parts: AnalysedIngredient[]): boolean {
  const partGroups = parts.flatMap(({ sources }) => sources).flatMap(({ groups }) => groups);
  const statedGroups = ingredient.sources
    .filter((source) => !isAssumption(source))
    .flatMap(({ groups }) => groups);
  if (statedGroups.some((group) => !partGroups.includes(group))) return false;

  const foodCount = parts.filter(isFood).length;
  if (!isFood(ingredient)) return foodCount >= 1 || ingredient.terms.length > 0;
  // A single part is an allergen note, as in "whey (milk)", and not a recipe.
  return foodCount >= 2 && ingredient.neutralisedInParts.length === 0;
}

function applyQualifiers(
  ingredient: AnalysedIngredient,
  parts: AnalysedIngredient[]
): AnalysedIngredient {
  const neutralisedFamilies = parts
    .filter((part) => !isFood(part))
    .flatMap(({ terms }) => terms)
    .filter(({ role }) => role === 'qualifier')
    .flatMap(({ neutralises }) => neutralises ?? []);
  const sources = ingredient.sources.filter((source) => !isInFamilies(source, neutralisedFamilies));
  return { ...ingredient, sources };
}

/** Returns `parts` alone, or `ingredient` followed by the parts that contribute a new source. */
function mergeWithParts(
  ingredient: AnalysedIngredient,
  parts: AnalysedIngredient[]
): AnalysedIngredient[] {
  if (isReplacedByParts(ingredient, parts)) return parts;

  const hasGluten = ingredient.hasGluten || parts.some((part) => part.hasGluten);
  const contributingParts = parts.filter(({ sources }) =>
    sources.some((source) => !ingredient.sources.includes(source))
  );
  return [{ ...ingredient, hasGluten }, ...contributingParts];
}

/** Flattens an ingredient tree into the ingredients that the app shows. */
export function flattenIngredients(
  tree: ListedIngredient[],
  context: ListContext
): AnalysedIngredient[] {
  const { languages, parent } = context;
  const siblings = tree.map((node) => ({ ...node, ...analyseName(node, languages) }));
  const neutralisedFamilies = [
    ...new Set([...context.neutralisedFamilies, ...findNeutralisedFamilies(siblings, parent)]),
  ];
  const result: AnalysedIngredient[] = [];
  let remainingPercent = context.percent;

  for (const [index, { parts = [], ...sibling }] of siblings.entries()) {
    // Labels list ingredients by descending weight, so each is estimated at half the remainder.
    const isLast = index === siblings.length - 1;
    const estimatedPercent = sibling.percent ?? (isLast ? remainingPercent : remainingPercent / 2);
    remainingPercent = Math.max(remainingPercent - estimatedPercent, 0);

    const ingredient: AnalysedIngredient = {
      ...sibling,
      estimatedPercent,
      sources: sibling.sources.filter((source) => !isInFamilies(source, neutralisedFamilies)),
      hasGluten: sibling.terms.some(({ gluten }) => gluten),
    };
    if (parts.length === 0) {
      if (!ingredient.isNegationOnly) result.push(ingredient);
      continue;
    }
    const flattenedParts = flattenIngredients(parts, {
      languages,
      parent: ingredient,
      percent: estimatedPercent,
      neutralisedFamilies: [...neutralisedFamilies, ...ingredient.neutralisedInParts],
    });
    result.push(...mergeWithParts(applyQualifiers(ingredient, flattenedParts), flattenedParts));
  }
  return result;
}
