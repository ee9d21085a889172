// UNBUILT
export type Photos = object;
