import { z } from 'zod';

export function lettersOf(text: string): string {
  return text.toLowerCase().replace(/[^a-z]/g, '');
}

/** One of these words, whatever its case, spaces, hyphens or underscores. */
export function looseEnum<const Word extends string>(
  words: readonly Word[],
  otherSpellings: Record<string, NoInfer<Word>> = {}
): z.ZodType<Word> {
  const spellings = new Map(Object.entries(otherSpellings));
  for (const word of words) spellings.set(lettersOf(word), word);
  return z
    .string()
    .transform((text): unknown => spellings.get(lettersOf(text)))
    .pipe(z.literal(words));
}
