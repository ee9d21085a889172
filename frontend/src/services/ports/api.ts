import type { JobFailure } from '@/types/jobs';
import type {
  ChatAnswer,
  ChatRequest,
  MealAnalysis,
  Product,
  ReportAnswer,
  ReportRequest,
} from '@tumwell/common/wire';

export type ApiFailure = Exclude<JobFailure, 'storageError'>;

export class ApiError extends Error {
  constructor(readonly failure: ApiFailure) {
    super(`API request failed: failure=${failure}`);
  }
}

/** The backend client. Each method sends one request, with no retry, and rejects with `ApiError`. */
export interface Api {
  /** False when the app was built without a base URL. */
  isConfigured: boolean;
  analyseMeal(jpeg: ArrayBuffer, signal: AbortSignal): Promise<MealAnalysis>;
  findProduct(code: string, signal: AbortSignal): Promise<Product>;
  sendChatMessage(request: ChatRequest, signal: AbortSignal): Promise<ChatAnswer>;
  writeReport(request: ReportRequest, signal: AbortSignal): Promise<ReportAnswer>;
}
