export type FileName = `${string}.${'json' | 'csv' | 'pdf'}`;

export interface PickedFile {
  name: string;
  /** In bytes, known without reading the file. */
  size: number;
  bytes(): Promise<Uint8Array>;
}

export interface Files {
  /** Writes a UTF-8 file piece by piece, then opens the share sheet on it. */
  shareText(name: FileName, pieces: AsyncIterable<string>): Promise<void>;
  /** Opens the share sheet on a file that the app has made, such as a PDF, under this name. */
  shareFile(name: FileName, uri: string): Promise<void>;
  /** Null when the user chooses nothing. */
  pick(): Promise<PickedFile | null>;
  /** Removes the app's own copy of every file that it shared, printed or was handed. */
  clear(): Promise<void>;
}
