import type { FastifyInstance, FastifyReply } from 'fastify';

import {
  API_LIMITS,
  type ChatAnswer,
  chatRequestSchema,
  type MealAnalysis,
  type ReportAnswer,
  reportRequestSchema,
} from '@tumwell/common/wire';

import { ApiError, parseRequest } from '../errors';
import type { Model } from '../ports';
import { chatPrompt, reportPrompt } from '../prompts/diary';
import { mealPrompt } from '../prompts/meal';
import { askModel } from '../services/askModel';
import { buildMealAnalysis } from '../services/mealAnalysis';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

function jpegOf(body: unknown): Buffer {
  if (Buffer.isBuffer(body) && body.subarray(0, JPEG_START.length).equals(JPEG_START)) return body;
  throw new ApiError('unsupportedType', { message: 'The body is not a JPEG photo.' });
}

/** Fastify's `request.signal` follows the request, which closes as soon as its body is read. */
function callerLeft({ raw }: FastifyReply): AbortSignal {
  if (raw.destroyed) return AbortSignal.abort();
  const left = new AbortController();
  raw.once('close', () => left.abort());
  return left.signal;
}

export function addAssistantRoutes(app: FastifyInstance, model: Model): void {
  app.addContentTypeParser('image/jpeg', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body)
  );

  app.post(
    '/analyze-meal',
    { bodyLimit: API_LIMITS.photoBytes },
    async ({ body }, reply): Promise<MealAnalysis> =>
      buildMealAnalysis(await askModel(model, mealPrompt(jpegOf(body)), callerLeft(reply)))
  );

  app.post('/chat', async ({ body }, reply): Promise<ChatAnswer> => {
    const prompt = chatPrompt(parseRequest(chatRequestSchema, body));
    return { reply: await askModel(model, prompt, callerLeft(reply)) };
  });

  app.post('/weekly-report', async ({ body }, reply): Promise<ReportAnswer> => {
    const prompt = reportPrompt(parseRequest(reportRequestSchema, body));
    return { body: await askModel(model, prompt, callerLeft(reply)) };
  });
}
