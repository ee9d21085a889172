import type { FileName } from './files';

export interface PrintJob {
  fileName: FileName;
  /** A whole document without an `@page` rule, since each platform sets up the page its own way. */
  html: string;
}

export interface Printer {
  /** Makes a PDF and opens the share sheet on it. Once aborted, it shares and keeps nothing. */
  sharePdf(job: PrintJob, signal: AbortSignal): Promise<void>;
}
