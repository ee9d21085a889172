import type { z } from 'zod';

/** Null when the text is not JSON of the schema's shape. */
export function parseStoredJson<Value>(text: string, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
