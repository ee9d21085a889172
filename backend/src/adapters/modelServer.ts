import OpenAI from 'openai';

import { ApiError } from '../api/errors';
import type { Model, Prompt } from '../api/ports';
import type { MODEL_SETTINGS, Settings } from '../core/settings';

function messagesOf({ instructions, input, jpeg }: Prompt): OpenAI.ChatCompletionMessageParam[] {
  const withPhoto: OpenAI.ChatCompletionContentPart[] | undefined = jpeg && [
    { type: 'text', text: input },
    { type: 'image_url', image_url: { url: `data:image/jpeg;base64,${jpeg.toString('base64')}` } },
  ];
  return [
    { role: 'system', content: instructions },
    { role: 'user', content: withPhoto ?? input },
  ];
}

/** The opening tag is missing when the server's template wrote it, and the closing one can be. */
function withoutReasoning(content: string): string {
  return content.replace(/^.*<\/think>/s, '').replace(/<think>.*/s, '');
}

/** Any server that speaks the chat-completions protocol. */
export function modelServer(settings: Settings<typeof MODEL_SETTINGS>): Model {
  const client = new OpenAI({
    baseURL: settings.MODEL_URL,
    // The client insists on a key, so without one its header is taken off again.
    apiKey: settings.MODEL_KEY ?? 'none',
    defaultHeaders: settings.MODEL_KEY ? {} : { Authorization: null },
    // Left out, these are read from OPENAI_* variables, and its debug log holds the conversation.
    organization: null,
    project: null,
    logLevel: 'off',
    maxRetries: 0,
  });

  return {
    async complete(prompt, signal) {
      const { choices } = await client.chat.completions.create(
        {
          model: settings.MODEL_NAME,
          messages: messagesOf(prompt),
          max_tokens: prompt.maxTokens,
          response_format: prompt.replySchema && {
            type: 'json_schema',
            json_schema: { name: prompt.task, strict: true, schema: prompt.replySchema },
          },
        },
        { signal }
      );
      const [choice] = choices;
      if (choice?.finish_reason === 'length' || choice?.finish_reason === 'content_filter') {
        throw new ApiError('modelFailed', { message: 'The model’s answer was cut short.' });
      }
      return withoutReasoning(choice?.message.content ?? '');
    },
  };
}
