import { z } from 'zod';

const requiredString = z.string('is not set.');
const ipOrCidrSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

function createIntegerSchema(min: number, max: number): z.ZodCoercedNumber {
  const message = `must be an integer from ${min} to ${max}.`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
}

export const MODEL_SETTINGS = {
  MODEL_URL: requiredString.pipe(
    z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL.' })
  ),
  MODEL_NAME: requiredString,
  MODEL_KEY: z.string().optional(),
};

export const DATABASE_SETTINGS = {
  DATABASE_URL: requiredString.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL.'),
};

export const HTTP_SETTINGS = {
  HOST: z.string().default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535).default(8787),
  RATE_LIMIT: createIntegerSchema(1, 1_000_000_000).default(60),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .refine(
      (proxies) => proxies.every((proxy) => ipOrCidrSchema.safeParse(proxy).success),
      'must list IP addresses or CIDR ranges, such as 127.0.0.1,10.0.0.0/8.'
    )
    .optional(),
};

export type Settings<Shape extends z.ZodRawShape> = z.infer<z.ZodObject<Shape>>;

/** Parses the variables of `shape` from `env`. Throws an error that names each invalid variable. */
export function readSettings<Shape extends z.ZodRawShape>(
  shape: Shape,
  env: NodeJS.Dict<string>
): Settings<Shape> {
  const entries = Object.keys(shape).map((name) => [name, env[name]?.trim() || undefined]);
  const { data, error } = z.object(shape).safeParse(Object.fromEntries(entries));
  if (!error) return data;
  throw new Error(error.issues.map(({ path, message }) => `${path.join()} ${message}`).join('\n'));
}
