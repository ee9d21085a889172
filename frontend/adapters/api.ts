import axios, { type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

import { type Api, ApiError, type ApiFailure } from '@/services/ports/api';
import {
  API_ERRORS,
  API_LIMITS,
  chatAnswerSchema,
  mealAnalysisSchema,
  productSchema,
  reportAnswerSchema,
} from '@tumwell/common/wire';

function classifyError(error: unknown): ApiFailure {
  // A non-axios error means that the response body failed schema validation.
  if (!axios.isAxiosError(error)) return 'serverError';
  const status = error.response?.status;
  if (!status) return 'networkError';
  if (status === API_ERRORS.modelTimeout) return 'timeout';
  if (status === API_ERRORS.notFound && error.config?.method === 'get') return 'notFound';
  if (status === API_ERRORS.rateLimited) return 'rateLimited';
  return status < API_ERRORS.internal ? 'clientError' : 'serverError';
}

export function createHttpApi(
  baseUrl: string | undefined,
  timeoutMs: number = API_LIMITS.timeoutMs
): Api {
  const client = axios.create({ baseURL: baseUrl });

  async function sendRequest<Body>(
    responseSchema: z.ZodType<Body>,
    request: AxiosRequestConfig,
    signal: AbortSignal
  ): Promise<Body> {
    if (!baseUrl) throw new ApiError('notConfigured');
    // axios's `timeout` counts only idle time on iOS, and surfaces as a network error on Android.
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    try {
      const response = await client({
        ...request,
        signal: AbortSignal.any([signal, timeoutSignal]),
      });
      return responseSchema.parse(response.data);
    } catch (error) {
      throw new ApiError(timeoutSignal.aborted ? 'timeout' : classifyError(error));
    }
  }

  return {
    isConfigured: Boolean(baseUrl),
    analyseMeal(jpeg, signal) {
      // axios passes an ArrayBuffer through unchanged, and React Native sends it as the raw body.
      const headers = { 'Content-Type': 'image/jpeg' };
      const request = { method: 'post', url: 'analyze-meal', headers, data: jpeg };
      return sendRequest(mealAnalysisSchema, request, signal);
    },
    findProduct(code, signal) {
      const url = `barcode/${encodeURIComponent(code)}`;
      return sendRequest(productSchema, { method: 'get', url }, signal);
    },
    sendChatMessage: (data, signal) =>
      sendRequest(chatAnswerSchema, { method: 'post', url: 'chat', data }, signal),
    writeReport: (data, signal) =>
      sendRequest(reportAnswerSchema, { method: 'post', url: 'weekly-report', data }, signal),
  };
}
