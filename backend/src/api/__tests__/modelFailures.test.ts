import { EventEmitter, once } from 'node:events';

import {
  buildTestServer,
  createChatRequest,
  createFailingModel,
  createFakeModel,
  createPhotoRequest,
  createReportRequest,
} from '@tumwell/test/support/backendServer';

/** The model never replies, and rejects when its signal aborts. `called` resolves to that signal. */
function createHangingModel() {
  const events = new EventEmitter();
  const model = {
    async complete(_prompt, signal) {
      events.emit('call', signal);
      await once(signal, 'abort');
      throw signal.reason;
    },
  };
  const called = once(events, 'call').then(([signal]) => signal);
  return { model, called };
}

afterEach(() => jest.restoreAllMocks());

describe.each([createPhotoRequest(), createChatRequest(), createReportRequest()])(
  'POST $url',
  (request) => {
    it("returns 502 without forwarding the model's error message", async () => {
      const app = await buildTestServer({ model: createFailingModel(new Error('private text')) });

      const response = await app.inject(request);

      expect(response.statusCode).toBe(502);
      expect(response.body).not.toContain('private text');
    });

    it('returns 502 when the reply is blank', async () => {
      const app = await buildTestServer({ model: createFakeModel(' \n') });

      const response = await app.inject(request);

      expect(response.statusCode).toBe(502);
    });

    it('cancels the model call and returns 504 after 20 s', async () => {
      // Jest's fake timers do not control `AbortSignal.timeout`.
      const timeout = new AbortController();
      jest.spyOn(AbortSignal, 'timeout').mockReturnValue(timeout.signal);
      const { model, called } = createHangingModel();
      const app = await buildTestServer({ model });

      const [response] = await Promise.all([
        app.inject(request),
        called.then(() => timeout.abort()),
      ]);

      expect(AbortSignal.timeout).toHaveBeenCalledWith(20_000);
      expect(response.statusCode).toBe(504);
    });
  }
);

describe('a model call over a real connection', () => {
  let app;
  let client;
  let modelSignal;

  beforeEach(async () => {
    const { model, called } = createHangingModel();
    app = await buildTestServer({ model });
    const serverUrl = await app.listen({ host: '127.0.0.1', port: 0 });
    client = new AbortController();
    fetch(`${serverUrl}/chat`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(createChatRequest().payload),
      signal: client.signal,
    }).catch(() => undefined);
    modelSignal = await called;
  });

  afterEach(async () => {
    app.server.closeAllConnections();
    await app.close();
  });

  it('continues while the client waits', async () => {
    await fetch(`${app.listeningOrigin}/health`);

    expect(modelSignal.aborted).toBe(false);
  });

  it('is cancelled when the client disconnects', async () => {
    client.abort();
    await once(modelSignal, 'abort');

    // The 20 s timeout would abort with a TimeoutError.
    expect(modelSignal.reason.name).toBe('AbortError');
  });
});
