/** The device's photo library. The URIs it returns can be rendered or passed to `saveResizedCopy`. */
export interface PhotoLibrary {
  /** Opens the system picker, which needs no permission. Returns null when the user cancels. */
  pickPhoto(): Promise<string | null>;
  /** Returns up to `limit` URIs, newest first, or null without library permission. */
  listRecentPhotos(limit: number): Promise<string[] | null>;
  /** Returns whether library permission was granted. */
  requestPermission(): Promise<boolean>;
}

/** Meal photos are keyed by `fileName`, because iOS changes the app's directory on each update. */
export interface Photos extends PhotoLibrary {
  /** Stores the image at `sourceUri` as a resized JPEG without EXIF metadata. */
  saveResizedCopy(sourceUri: string, fileName: string): Promise<void>;
  /** Returns a URI that can be rendered, or null when the file does not exist. */
  resolveUri(fileName: string): Promise<string | null>;
  readBytes(fileName: string): Promise<ArrayBuffer>;
  deleteFile(fileName: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
}
