import type { FodmapGroup } from '@tumwell/common/fodmap';

/** FODMAP sources that the same processes neutralise. A `potent` source counts even as a trace. */
export type SourceFamily = 'potent' | 'grain' | 'soy' | 'milk' | 'other';

/** A `qualifier` in brackets applies to the parent ingredient: "leek (green part)". */
export type TermRole =
  'additive' | 'heading' | 'qualifier' | 'ignored' | 'and' | 'from' | 'without' | 'free';

/** One row of a term table. */
export interface TermRule {
  /** Comma-separated, in English and singular. The words of a name match in any order. */
  names: string;
  groups?: FodmapGroup[];
  gluten?: true;
  /** The name to look up in the food table. Defaults to the name that matched. */
  foodName?: string;
  /** Defaults to `other`. */
  family?: SourceFamily;
  /** `groups` count only when the ingredient is at least this percentage of the product. */
  minPercent?: number;
  /**
   * Makes the rule an assumption. It is dropped after any of these comma-separated names
   * ("rice flour"), and when the ingredient lists its own parts.
   */
  unlessPrecededBy?: string;
  /** The families neutralised in the preceding term and in brackets: "soy oil", "oil (soy)". */
  neutralises?: SourceFamily[];
  /** The families neutralised in brackets only: "emulsifier (soy)". */
  neutralisesParts?: SourceFamily[];
  /** The family neutralised in the list that contains this term: "milk, salt, rennet". */
  neutralisesSiblings?: SourceFamily;
  /** Absent for a food. */
  role?: TermRole;
}

export interface Glossary {
  /** ISO 639-1 codes, as in a dump record's `lang`. */
  codes: string[];
  /** The head noun precedes its modifiers: "huile de soja". */
  isHeadFirst?: true;
  /** Words are compounded or inflected, so an entry also matches inside a longer word. */
  matchesStems?: true;
  /** Comma-separated words that translation drops. */
  stopWords: string;
  /** Comma-separated phrases, such as "may contain", after which a sentence lists no ingredients. */
  advisoryPrefixes: string;
  /** Semicolon-separated entries such as `milk = lait, laitier`. */
  translations: string;
}
