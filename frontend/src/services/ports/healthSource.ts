// UNBUILT
export type HealthSource = object;
