import type { ListedIngredient } from '../ports';

/** The list that the parser is appending to. */
interface Scope {
  parent: ListedIngredient;
  /** A colon's scope ends at the next separator, and a bracket's at its closing bracket. */
  isColonScope: boolean;
}

export const MAX_NESTING_DEPTH = 8;

const PUNCTUATION = /([()[\]{}:]|[,;•·|\n]|\.(?!\d)| [-–—] )/;
const PERCENTAGE = /(?<![\d.])(\d{1,3}(?:\.\d{1,4})?) ?%/;
const DECIMAL_COMMA = /(?<=\d),(?=\d{1,4} ?%)/g;
/** The US phrase "contains 2% or less of", which introduces the minor ingredients. */
const MINOR_INGREDIENTS_PREFIX =
  /(?:contains )?(?:less than [\d.]{1,4} ?%|[\d.]{1,4} ?% or less) of(?: each of)?(?: the following)?:?/gi;
const OPENING_BRACKETS = new Set(['(', '[', '{']);
const CLOSING_BRACKETS = new Set([')', ']', '}']);

function splitTokens(text: string): string[] {
  let normalisedText = text.replace(DECIMAL_COMMA, '.').replace(MINOR_INGREDIENTS_PREFIX, ',');
  // In a list that has commas or semicolons, a line break is word wrap and not a separator.
  if (/[,;]/.test(normalisedText)) normalisedText = normalisedText.replace(/\s+/g, ' ');
  return normalisedText.split(PUNCTUATION).filter((token) => token === '\n' || token.trim());
}

/** Replaces each unclosed bracket with a colon, so that it nests one name and not all the rest. */
function replaceUnclosedBrackets(tokens: string[]): string[] {
  const openIndexes: number[] = [];
  for (const [index, token] of tokens.entries()) {
    if (OPENING_BRACKETS.has(token)) openIndexes.push(index);
    if (CLOSING_BRACKETS.has(token)) openIndexes.pop();
  }
  const unclosedIndexes = new Set(openIndexes);
  return tokens.map((token, index) => (unclosedIndexes.has(index) ? ':' : token));
}

function appendName(parent: ListedIngredient, token: string): void {
  const percentText = PERCENTAGE.exec(token)?.[1];
  const percent = percentText ? Number(percentText) : undefined;
  const text = token.replace(PERCENTAGE, '').trim();

  if (/[\p{L}\d]/u.test(text)) {
    parent.parts ??= [];
    parent.parts.push({ text, percent });
  } else {
    // A token such as the "20%" of "sauce (20%)" belongs to the preceding name.
    const precedingIngredient = parent.parts?.at(-1) ?? parent;
    precedingIngredient.percent ??= percent;
  }
}

/** Parses "sauce 20% (water, garlic), salt" into a tree shaped like a dump record's. */
export function parseIngredientText(text: string): ListedIngredient[] {
  const root: ListedIngredient = { text: '' };
  const scopes: Scope[] = [];

  for (const token of replaceUnclosedBrackets(splitTokens(text))) {
    const parent = scopes.at(-1)?.parent ?? root;
    if (OPENING_BRACKETS.has(token) || token === ':') {
      const lastPart = scopes.length < MAX_NESTING_DEPTH ? parent.parts?.at(-1) : undefined;
      scopes.push({ parent: lastPart ?? parent, isColonScope: token === ':' });
    } else if (PUNCTUATION.test(token)) {
      while (scopes.at(-1)?.isColonScope) scopes.pop();
      if (CLOSING_BRACKETS.has(token)) scopes.pop();
    } else {
      appendName(parent, token);
    }
  }
  return root.parts ?? [];
}
