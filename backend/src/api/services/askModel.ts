import { API_LIMITS } from '@tumwell/common/wire';

import { ApiError } from '../errors';
import type { Model, Prompt } from '../ports';

/** The model's reply, which is never empty. The call is cancelled once nobody waits for it. */
export async function askModel(
  model: Model,
  prompt: Prompt,
  callerLeft: AbortSignal
): Promise<string> {
  const deadline = AbortSignal.timeout(API_LIMITS.timeoutMs);
  try {
    const reply = (await model.complete(prompt, AbortSignal.any([callerLeft, deadline]))).trim();
    if (!reply) throw new ApiError('modelFailed', { message: 'The model gave an empty answer.' });
    return reply;
  } catch (cause) {
    if (deadline.aborted) throw new ApiError('modelTimeout');
    if (callerLeft.aborted) {
      throw new ApiError('modelTimeout', { message: 'The caller left before the model answered.' });
    }
    throw cause instanceof ApiError ? cause : new ApiError('modelFailed', { cause });
  }
}
