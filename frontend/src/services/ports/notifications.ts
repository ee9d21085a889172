// UNBUILT
export type Notifications = object;
