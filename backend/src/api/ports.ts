export interface Prompt {
  task: 'meal' | 'chat' | 'report';
  instructions: string;
  /** The user's side of the conversation. */
  input: string;
  jpeg?: Buffer;
  /** The JSON Schema that the reply must follow. Without one the reply is prose. */
  replySchema?: Record<string, unknown>;
  maxTokens: number;
}

export interface Model {
  /** Gives the whole reply, or rejects: a reply that was cut short is a failure. */
  complete(prompt: Prompt, signal: AbortSignal): Promise<string>;
}

export interface ListedIngredient {
  text: string;
  /** From Open Food Facts' taxonomy, such as `en:wheat-flour`, whatever the label's language. */
  id?: string;
  percent?: number;
  parts?: ListedIngredient[];
}

export interface Label {
  language?: string;
  text?: string;
  /** The text as Open Food Facts parsed it. */
  ingredients?: ListedIngredient[];
}

export interface CatalogueProduct {
  name?: string;
  brand?: string;
  servingGrams?: number;
  label: Label;
}

export interface Catalogue {
  /** `code` must be normalised by `catalogueCode`. */
  find(code: string): Promise<CatalogueProduct | undefined>;
  close?(): Promise<void>;
}
