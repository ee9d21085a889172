import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';

import { API_ERRORS, API_LIMITS, type ApiErrorCode, type ErrorBody } from '@tumwell/common/wire';

const MESSAGES: Record<ApiErrorCode, string> = {
  badRequest: 'The request could not be read.',
  notFound: 'There is no such route.',
  tooLarge: `The request is too large. A photo may be ${API_LIMITS.photoBytes / 2 ** 20} MB, a message ${API_LIMITS.messageLength} characters and a summary ${API_LIMITS.summaryLength}.`,
  unsupportedType: 'Send a photo as image/jpeg, and anything else as application/json.',
  rateLimited: 'Too many requests. Try again in a minute.',
  internal: 'The server failed. Try again.',
  modelFailed: 'The model gave no usable answer. Try again.',
  catalogueFailed: 'The product catalogue is unavailable. Try again later.',
  modelTimeout: 'The model took too long to answer. Try again.',
};

/** A failure whose message is safe to send to the caller. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    { message = MESSAGES[code], cause }: { message?: string; cause?: unknown } = {}
  ) {
    super(message, { cause });
  }
}

export function parseRequest<Parsed>(schema: z.ZodType<Parsed>, input: unknown): Parsed {
  const { data, error } = schema.safeParse(input);
  if (error) throw new ApiError('badRequest', { message: error.issues[0]?.message });
  return data;
}

function asApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  const status = error.statusCode ?? API_ERRORS.internal;
  if (status >= API_ERRORS.internal) return new ApiError('internal', { cause: error });
  const codes = Object.keys(API_ERRORS) as ApiErrorCode[];
  return new ApiError(codes.find((code) => API_ERRORS[code] === status) ?? 'badRequest');
}

/** Leaves the message out, because a model's or a database's can quote what the user sent. */
function loggable(cause: unknown): object | undefined {
  if (!(cause instanceof Error)) return undefined;
  const { code, status } = cause as { code?: unknown; status?: unknown };
  const frames = cause.stack?.split('\n').slice(cause.message.split('\n').length);
  return { type: cause.constructor.name, code, status, frames, cause: loggable(cause.cause) };
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, cause } = asApiError(error);
  const status = API_ERRORS[code];
  if (status >= API_ERRORS.internal) request.log.error({ cause: loggable(cause) }, message);
  void reply.code(status).send({ error: code, message } satisfies ErrorBody);
}
