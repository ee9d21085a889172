// UNBUILT
export type Api = object;
