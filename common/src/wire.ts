import { z } from 'zod';

import { FODMAP_GROUPS, FODMAP_LEVELS } from './fodmap';

export const API_LIMITS = {
  timeoutMs: 20_000,
  photoBytes: 2 * 1024 * 1024,
  messageLength: 1000,
  /** With the instructions and the reply, this fits a model's context of 4,000 tokens. */
  summaryLength: 8000,
} as const;

/** The catalogue's licence asks for these words wherever a product is shown. */
export const PRODUCT_CREDIT =
  'Contains data from Open Food Facts, available under the Open Database License';

function text(name: string, maxLength: number): z.ZodString {
  return z
    .string(`Send the ${name} as text.`)
    .trim()
    .min(1, `The ${name} is empty.`)
    .max(maxLength, `Keep the ${name} to ${maxLength} characters or fewer.`);
}

const groups = z.array(z.enum(FODMAP_GROUPS));
const summary = text('summary', API_LIMITS.summaryLength);
/** The id of a food in our table, where the table has one. */
const ingredientId = z.string().optional();

/** The answer of `POST /analyze-meal`, whose body is the raw `image/jpeg`. */
export const mealAnalysisSchema = z.object({
  name: z.string(),
  /** Empty when the photo shows no food. */
  items: z.array(
    z.object({
      label: z.string(),
      grams: z.number().positive(),
      fodmapGroups: groups,
      level: z.enum(FODMAP_LEVELS),
      ingredientId,
    })
  ),
  inflammatoryScore: z.number().min(0).max(10),
});
export type MealAnalysis = z.infer<typeof mealAnalysisSchema>;

/** `POST /chat` */
export const chatRequestSchema = z.object(
  { message: text('message', API_LIMITS.messageLength), summary },
  'Send a JSON object with a message and a summary.'
);
export type ChatRequest = z.infer<typeof chatRequestSchema>;
export const chatAnswerSchema = z.object({ reply: z.string().min(1) });
export type ChatAnswer = z.infer<typeof chatAnswerSchema>;

/** `POST /weekly-report` */
export const reportRequestSchema = z.object({ summary }, 'Send a JSON object with a summary.');
export type ReportRequest = z.infer<typeof reportRequestSchema>;
export const reportAnswerSchema = z.object({ body: z.string().min(1) });
export type ReportAnswer = z.infer<typeof reportAnswerSchema>;

/** The code of `GET /barcode/{code}`. Spaces and hyphens, as printed on packs, are dropped. */
export const barcodeSchema = z
  .string()
  .transform((typed) => typed.replace(/[\s-]/g, ''))
  .pipe(z.string().regex(/^\d{8,14}$/, 'A barcode has 8 to 14 digits.'));

const productIngredientSchema = z.object({
  label: z.string(),
  /** False for a name that we could not read, whose empty `groups` then says nothing. */
  known: z.boolean(),
  groups,
  gluten: z.boolean(),
  /** Its share of the product from 0 to 100, stated or estimated. Absent when not known. */
  percent: z.number().min(0).max(100).optional(),
  ingredientId,
});
export type ProductIngredient = z.infer<typeof productIngredientSchema>;

export const productSchema = z.object({
  code: z.string(),
  name: z.string(),
  brand: z.string().optional(),
  servingGrams: z.number().positive().optional(),
  /** False when the ingredient list is missing or mostly unreadable: unknown, never low. */
  known: z.boolean(),
  groups,
  ingredients: z.array(productIngredientSchema),
});
export type Product = z.infer<typeof productSchema>;

export const API_ERRORS = {
  badRequest: 400,
  notFound: 404,
  tooLarge: 413,
  unsupportedType: 415,
  rateLimited: 429,
  internal: 500,
  modelFailed: 502,
  catalogueFailed: 503,
  modelTimeout: 504,
} as const;
export type ApiErrorCode = keyof typeof API_ERRORS;

/** The body of every answer that is not a 200. */
export const errorBodySchema = z.object({
  error: z.enum(Object.keys(API_ERRORS) as ApiErrorCode[]),
  message: z.string(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
