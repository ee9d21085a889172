// UNBUILT
export type Widget = object;
