import type { JobFailure } from '@/types/jobs';
import type {
  ChatAnswer,
  ChatRequest,
  MealAnalysis,
  Product,
  ReportAnswer,
  ReportRequest,
} from '@tumwell/common/wire';

export type ApiFailure = Exclude<JobFailure, 'phoneFault'>;

export class ApiError extends Error {
  constructor(readonly failure: ApiFailure) {
    super(`The server call failed: ${failure}`);
  }
}

/** Tumwell's server. Each call is made once, and rejects with an `ApiError`. */
export interface Api {
  /** False in a build that was given no server address. */
  isSetUp: boolean;
  analyseMeal(jpeg: ArrayBuffer, signal: AbortSignal): Promise<MealAnalysis>;
  findProduct(code: string, signal: AbortSignal): Promise<Product>;
  chat(request: ChatRequest, signal: AbortSignal): Promise<ChatAnswer>;
  writeReport(request: ReportRequest, signal: AbortSignal): Promise<ReportAnswer>;
}
