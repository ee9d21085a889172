import type { Product, ProductIngredient } from '@tumwell/common/wire';

import type { Label, ListedIngredient } from '../ports';
import { analyseName } from './analyseName';
import { buildProductIngredient } from './buildProductIngredient';
import { type Claims, detectClaims } from './claims';
import { flattenIngredients, type ListContext } from './flattenIngredients';
import { sortUniqueGroups } from '../foods';
import { detectLanguages } from './detectLanguages';
import { type LabelSections, splitLabelText } from './labelText';
import { parseIngredientText } from './parseIngredientText';
import { splitWords } from './words';

type Classification = Pick<Product, 'known' | 'groups' | 'ingredients'>;

function listNames(tree: ListedIngredient[]): string[] {
  return tree.flatMap(({ text, parts = [] }) => [text, ...listNames(parts)]);
}

function findAdvisoryOnlyWords({ ingredientText, advisoryText }: LabelSections): Set<string> {
  const ingredientWords = new Set(splitWords(ingredientText));
  return new Set(splitWords(advisoryText).filter((word) => !ingredientWords.has(word)));
}

/** Open Food Facts' parser sometimes turns "May contain milk, soy" into ingredient nodes. */
function removeAdvisoryNodes(
  tree: ListedIngredient[],
  advisoryOnlyWords: Set<string>
): ListedIngredient[] {
  return tree.flatMap((node) => {
    const parts = removeAdvisoryNodes(node.parts ?? [], advisoryOnlyWords);
    const [firstWord = ''] = splitWords(node.text);
    return advisoryOnlyWords.has(firstWord) ? parts : { ...node, parts };
  });
}

/** Returns `undefined` for 0, because an estimate of 0 means only that the amount is small. */
function roundPercent(percent = 0): number | undefined {
  return Number(Math.min(percent, 100).toFixed(1)) || undefined;
}

/** Merges ingredients that differ only in `percent`, such as the salt of a dough and its filling. */
function mergeDuplicates(ingredients: ProductIngredient[]): ProductIngredient[] {
  const ingredientsByKey = new Map<string, ProductIngredient>();
  for (const { percent = 0, ...ingredient } of ingredients) {
    const key = JSON.stringify(ingredient);
    const previousPercent = ingredientsByKey.get(key)?.percent ?? 0;
    ingredientsByKey.set(key, { ...ingredient, percent: roundPercent(previousPercent + percent) });
  }
  return [...ingredientsByKey.values()];
}

function classifyTree(
  tree: ListedIngredient[],
  context: ListContext,
  claims: Claims
): Classification {
  const ingredients = mergeDuplicates(
    flattenIngredients(tree, context).map((ingredient) =>
      buildProductIngredient(ingredient, claims)
    )
  );
  const groups = sortUniqueGroups(ingredients.flatMap((ingredient) => ingredient.groups));

  const knownCount = ingredients.filter((ingredient) => ingredient.known).length;
  const isMainIngredientKnown = ingredients[0]?.known ?? false;
  // An empty `groups` reads as "low", so it also requires the main ingredient to be recognised.
  const known =
    knownCount >= ingredients.length / 2 && (groups.length > 0 || isMainIngredientKnown);
  return { known, groups, ingredients };
}

/**
 * Returns the FODMAP groups of `label` and the ingredient that contributes each. It uses the tree in
 * `label.ingredients`, and parses `label.text` when the tree is missing or mostly unrecognised.
 */
export function classifyLabel(label: Label, productName = ''): Classification {
  const tree = label.ingredients ?? [];
  const sections = splitLabelText(label.text ?? listNames(tree).join());
  const languages = detectLanguages(sections.ingredientText, label.language);
  const claims = detectClaims(`${productName}, ${sections.ingredientText}`, languages);
  const context: ListContext = {
    languages,
    parent: analyseName({ text: productName }, languages),
    percent: 100,
    neutralisedFamilies: [],
  };

  const ingredientTree = removeAdvisoryNodes(tree, findAdvisoryOnlyWords(sections));
  const treeResult = classifyTree(ingredientTree, context, claims);
  if (treeResult.known) return treeResult;

  const textResult = classifyTree(parseIngredientText(sections.ingredientText), context, claims);
  return textResult.known || tree.length === 0 ? textResult : treeResult;
}
