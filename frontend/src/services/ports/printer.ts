// UNBUILT
export type Printer = object;
