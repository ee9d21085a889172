// UNBUILT
export type Network = object;
