import { once } from 'node:events';

import {
  buildTestServer,
  createChatRequest,
  createPhotoRequest,
  JPEG,
} from '@tumwell/test/support/backendServer';
import {
  respondWithJson,
  respondWithMessage,
  startFakeModelServer,
} from '@tumwell/test/support/fakes/modelServer';

import { modelServer } from '../modelServer';

let fakeServer;

beforeEach(async () => {
  fakeServer = await startFakeModelServer();
});

afterEach(() => {
  fakeServer.close();
  jest.restoreAllMocks();
});

function createModel(settings = {}) {
  return modelServer({ MODEL_URL: fakeServer.url, MODEL_NAME: 'test-model', ...settings });
}

async function sendRequest(request, settings = {}) {
  const app = await buildTestServer({ model: createModel(settings) });
  return app.inject(request);
}

async function captureModelRequest(request, settings = {}) {
  await sendRequest(request, settings);
  return fakeServer.requests[0];
}

describe('the request to the model server', () => {
  it('names the model at the chat-completions path', async () => {
    expect(await captureModelRequest(createChatRequest())).toMatchObject({
      path: '/v1/chat/completions',
      body: { model: 'test-model' },
    });
  });

  it('limits the reply with max_tokens', async () => {
    const { body } = await captureModelRequest(createChatRequest());

    expect(body.max_tokens).toBeGreaterThan(0);
  });

  it('sends a photo as an image_url part with a data URL', async () => {
    const { body } = await captureModelRequest(createPhotoRequest());

    expect(body.messages[1].content).toContainEqual({
      type: 'image_url',
      image_url: { url: `data:image/jpeg;base64,${JPEG.toString('base64')}` },
    });
  });

  it('nests the reply schema under response_format.json_schema', async () => {
    const { body } = await captureModelRequest(createPhotoRequest());

    expect(body.response_format).toMatchObject({
      type: 'json_schema',
      json_schema: { name: 'meal', strict: true, schema: { type: 'object' } },
    });
  });

  it('declares ranges on integers, because llama.cpp ignores them on numbers', async () => {
    const { body } = await captureModelRequest(createPhotoRequest());

    expect(body.response_format.json_schema.schema.properties).toMatchObject({
      inflammatoryScore: { type: 'integer', minimum: 0, maximum: 10 },
      items: { items: { properties: { grams: { type: 'integer', minimum: 1, maximum: 2000 } } } },
    });
  });

  it('sends MODEL_KEY as a bearer token', async () => {
    const { headers } = await captureModelRequest(createChatRequest(), { MODEL_KEY: 'test-key' });

    expect(headers.authorization).toBe('Bearer test-key');
  });

  it('sends no Authorization header without MODEL_KEY, even if OPENAI_API_KEY is set', async () => {
    jest.replaceProperty(process, 'env', { OPENAI_API_KEY: 'unrelated-key' });

    const { headers } = await captureModelRequest(createChatRequest());

    expect(headers.authorization).toBeUndefined();
  });

  it('is not retried after a 500, which a text-only model returns for every photo', async () => {
    fakeServer.setResponder(respondWithJson({ error: { message: 'No image support' } }, 500));

    await sendRequest(createPhotoRequest());

    expect(fakeServer.requests).toHaveLength(1);
  });

  it('closes its connection when the signal aborts', async () => {
    const controller = new AbortController();
    const received = new Promise((resolve) => fakeServer.setResponder(resolve));
    const prompt = { task: 'chat', instructions: 'Reply.', input: 'Hello', maxTokens: 10 };
    createModel()
      .complete(prompt, controller.signal)
      .catch(() => undefined);
    const pendingResponse = await received;

    controller.abort();
    await once(pendingResponse, 'close');

    expect(pendingResponse.destroyed).toBe(true);
  });
});

describe('the response from the model server', () => {
  it.each([
    ['a reasoning_content field', { reasoning_content: 'Hmm.', content: 'Answer' }],
    ['think tags', { content: '<think>Hmm.\nYes.</think>\nAnswer' }],
    ['a closing think tag alone', { content: 'Hmm.</think>Answer' }],
  ])('loses the reasoning marked by %s', async (_description, message) => {
    fakeServer.setResponder(respondWithMessage(message));

    const response = await sendRequest(createChatRequest());

    expect(response.json()).toEqual({ reply: 'Answer' });
  });

  it.each([
    ['finish_reason "length"', respondWithMessage({ content: 'Half an ans' }, 'length')],
    ['finish_reason "content_filter"', respondWithMessage({ content: 'Half' }, 'content_filter')],
    ['null content', respondWithMessage({ content: null })],
    ['reasoning and empty content', respondWithMessage({ reasoning_content: 'Hmm.', content: '' })],
    ['an unclosed think tag', respondWithMessage({ content: '<think>Hmm.' })],
    ['an empty choices array', respondWithJson({ choices: [] })],
    ['an HTML body', (response) => response.end('<html>Not the API</html>')],
    ['a dropped connection', (response) => response.destroy()],
    ['status 401', respondWithJson({ error: { message: 'Invalid key' } }, 401)],
    ['status 429', respondWithJson({ error: { message: 'Busy' } }, 429)],
  ])('becomes a 502 when it has %s', async (_description, responder) => {
    fakeServer.setResponder(responder);

    const response = await sendRequest(createChatRequest());

    expect(response.statusCode).toBe(502);
  });

  it('has its error body neither logged nor forwarded', async () => {
    fakeServer.setResponder(respondWithJson({ error: { message: 'Bad:\nprivate text' } }, 400));
    let log = '';
    const stream = { write: (line) => (log += line) };
    const app = await buildTestServer({ model: createModel(), logger: { stream } });

    const response = await app.inject(createChatRequest());

    expect(log).toContain('"status":400');
    expect(log + response.body).not.toContain('private text');
  });
});
