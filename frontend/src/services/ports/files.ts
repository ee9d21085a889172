// UNBUILT
export type Files = object;
