import { z } from 'zod';

const required = z.string('is not set.');

function wholeNumber(min: number, max: number): z.ZodCoercedNumber {
  const message = `must be a whole number from ${min} to ${max}.`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
}

export const MODEL_SETTINGS = {
  MODEL_URL: required.pipe(
    z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address.' })
  ),
  MODEL_NAME: required,
  MODEL_KEY: z.string().optional(),
};

export const DATABASE_SETTINGS = {
  DATABASE_URL: required.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address.'),
};

export const HTTP_SETTINGS = {
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(8787),
  RATE_LIMIT: wholeNumber(1, 1_000_000_000).default(60),
  TRUST_PROXY: z.string().optional(),
};

export type Settings<Shape extends z.ZodRawShape> = z.infer<z.ZodObject<Shape>>;

/** Reads settings from the environment, or throws with the name of each one at fault. */
export function readSettings<Shape extends z.ZodRawShape>(
  shape: Shape,
  env: NodeJS.Dict<string>
): Settings<Shape> {
  const given = Object.keys(shape).map((name) => [name, env[name]?.trim() || undefined]);
  const { data, error } = z.object(shape).safeParse(Object.fromEntries(given));
  if (!error) return data;
  throw new Error(error.issues.map(({ path, message }) => `${path.join()} ${message}`).join('\n'));
}
