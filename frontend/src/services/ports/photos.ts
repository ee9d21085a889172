/** The phone's photo library. It gives addresses that can be drawn or kept. */
export interface PhotoLibrary {
  /** Opens the system's picker, which needs no permission. Null when it is cancelled. */
  choose(): Promise<string | null>;
  /** Newest first. Null until the user has allowed it. */
  recent(count: number): Promise<string[] | null>;
  /** Asks for permission, and resolves to whether it was given. */
  allowRecent(): Promise<boolean>;
}

/**
 * Meal photos are known by file name, never by path: iOS moves the app's folder on each update.
 */
export interface Photos extends PhotoLibrary {
  /** Stores a small JPEG of the picture, with none of its metadata. */
  keep(address: string, name: string): Promise<void>;
  /** Where to draw the photo from, or null when this phone does not have it. */
  locate(name: string): Promise<string | null>;
  read(name: string): Promise<ArrayBuffer>;
  remove(name: string): Promise<void>;
  removeAll(): Promise<void>;
}
