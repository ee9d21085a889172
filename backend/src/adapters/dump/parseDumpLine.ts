import { decodeHTML } from 'entities';
import { z } from 'zod';

import { MAX_NESTING_DEPTH } from '../../api/labels/parseIngredientText';
import type { CatalogueProduct, Label, ListedIngredient } from '../../api/ports';

export interface DumpRecord {
  code: string;
  /** A Unix timestamp in seconds. */
  modifiedAt: number;
  product: CatalogueProduct;
}

export type ParseResult =
  | { record: DumpRecord; error?: never }
  | { record?: never; error: 'invalid JSON' | 'missing code' };

/** Dump records are crowdsourced, so a field of the wrong type is treated as missing. */
type Fields = Record<string, unknown>;

const MAX_NAME_LENGTH = 200;
const MAX_TEXT_LENGTH = 100_000;
const MAX_LIST_LENGTH = 1000;

const codeSchema = z.object({ code: z.union([z.string().trim(), z.int().transform(String)]) });

function parseText(value: unknown): string | undefined {
  if (typeof value !== 'string' || value.length > MAX_TEXT_LENGTH) return undefined;
  // PostgreSQL rejects NUL characters and lone surrogates.
  return value.replaceAll('\0', '').toWellFormed().trim() || undefined;
}

function parseName(value: unknown): string | undefined {
  if (typeof value !== 'string') return undefined;
  return parseText(decodeHTML(value).trim().slice(0, MAX_NAME_LENGTH));
}

function parseNonNegativeNumber(value: unknown): number | undefined {
  const number = typeof value === 'string' ? Number.parseFloat(value.replace(',', '.')) : value;
  return typeof number === 'number' && Number.isFinite(number) && number >= 0 ? number : undefined;
}

function parseIngredientTree(value: unknown, depth = 0): ListedIngredient[] | undefined {
  if (!Array.isArray(value) || value.length > MAX_LIST_LENGTH) return undefined;
  if (depth > MAX_NESTING_DEPTH) return undefined;
  return value.map((node: Fields | null) => ({
    text: parseText(node?.text) ?? '',
    id: parseText(node?.id),
    // `percent_estimate` is relative to the product, while `percent` can be relative to the parent.
    percent:
      parseNonNegativeNumber(node?.percent_estimate) ?? parseNonNegativeNumber(node?.percent),
    parts: parseIngredientTree(node?.ingredients, depth + 1),
  }));
}

/** Finds a non-empty `<fieldName>_xx`, preferring English. Longer suffixes are not languages. */
function findLocalisedText(fields: Fields, fieldName: string): Pick<Label, 'language' | 'text'> {
  for (const key of [`${fieldName}_en`, ...Object.keys(fields)]) {
    if (key.slice(0, -2) !== `${fieldName}_`) continue;
    const text = parseText(fields[key]);
    if (text) return { language: key.slice(-2), text };
  }
  return {};
}

function parseLabel(fields: Fields): Label {
  const ingredients = parseIngredientTree(fields.ingredients);
  const language = parseText(fields.lang);
  const text = parseText(fields.ingredients_text);
  if (text) return { language, text, ingredients };
  return { language, ...findLocalisedText(fields, 'ingredients_text'), ingredients };
}

function parseProduct(fields: Fields): CatalogueProduct {
  const [firstBrand] = parseName(fields.brands)?.split(',') ?? [];
  return {
    name:
      parseName(fields.product_name) ?? parseName(findLocalisedText(fields, 'product_name').text),
    brand: parseText(firstBrand),
    servingGrams: parseNonNegativeNumber(fields.serving_quantity) || undefined,
    label: parseLabel(fields),
  };
}

/** Parses one line of an Open Food Facts JSONL dump. */
export function parseDumpLine(line: string): ParseResult {
  let fields: Fields;
  try {
    fields = JSON.parse(line.replaceAll('\0', ''));
  } catch {
    return { error: 'invalid JSON' };
  }
  const code = codeSchema.safeParse(fields).data?.code;
  if (!code) return { error: 'missing code' };
  const modifiedAt = parseNonNegativeNumber(fields.last_modified_t) ?? 0;
  return { record: { code, modifiedAt, product: parseProduct(fields) } };
}
