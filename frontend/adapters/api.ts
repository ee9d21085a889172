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

function failureOf(error: unknown): ApiFailure {
  // Anything else is an answer of the wrong shape.
  if (!axios.isAxiosError(error)) return 'serverFault';
  const status = error.response?.status;
  if (!status) return 'unreachable';
  if (status === API_ERRORS.modelTimeout) return 'timeout';
  if (status === API_ERRORS.notFound && error.config?.method === 'get') return 'notFound';
  if (status === API_ERRORS.rateLimited) return 'busy';
  return status < API_ERRORS.internal ? 'refused' : 'serverFault';
}

export function httpApi(
  address: string | undefined,
  timeoutMs: number = API_LIMITS.timeoutMs
): Api {
  const client = axios.create({ baseURL: address });

  async function call<Answer>(
    schema: z.ZodType<Answer>,
    { signal, ...request }: AxiosRequestConfig & { signal: AbortSignal }
  ): Promise<Answer> {
    if (!address) throw new ApiError('notSetUp');
    // Not axios's timeout: iOS counts only idle time, and Android reports it as a lost connection.
    const deadline = AbortSignal.timeout(timeoutMs);
    try {
      const { data } = await client({ ...request, signal: AbortSignal.any([signal, deadline]) });
      return schema.parse(data);
    } catch (error) {
      throw new ApiError(deadline.aborted ? 'timeout' : failureOf(error));
    }
  }

  return {
    isSetUp: Boolean(address),
    // axios passes an ArrayBuffer through untouched, and React Native sends it as the raw body.
    analyseMeal: (data, signal) =>
      call(mealAnalysisSchema, {
        method: 'post',
        url: 'analyze-meal',
        headers: { 'Content-Type': 'image/jpeg' },
        data,
        signal,
      }),
    findProduct: (code, signal) =>
      call(productSchema, { method: 'get', url: `barcode/${encodeURIComponent(code)}`, signal }),
    chat: (data, signal) => call(chatAnswerSchema, { method: 'post', url: 'chat', data, signal }),
    writeReport: (data, signal) =>
      call(reportAnswerSchema, { method: 'post', url: 'weekly-report', data, signal }),
  };
}
