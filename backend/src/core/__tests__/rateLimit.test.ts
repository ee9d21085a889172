import { buildTestServer, createChatRequest } from '@tumwell/test/support/backendServer';

// Requests are injected in process, so these documentation addresses are never contacted.
const PROXY_IP = '192.0.2.1';
const FIRST_CLIENT_IP = '198.51.100.1';
const SECOND_CLIENT_IP = '198.51.100.2';

function sendChat(app, remoteAddress, forwardedFor = undefined) {
  const headers = forwardedFor ? { 'x-forwarded-for': forwardedFor } : {};
  return app.inject({ ...createChatRequest(), remoteAddress, headers });
}

describe('the rate limit', () => {
  it('returns 429 with Retry-After to a client over the limit', async () => {
    const app = await buildTestServer({ requestsPerMinute: 1 });
    await sendChat(app, FIRST_CLIENT_IP);

    const response = await sendChat(app, FIRST_CLIENT_IP);

    expect(response.statusCode).toBe(429);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('counts each client separately', async () => {
    const app = await buildTestServer({ requestsPerMinute: 1 });
    await sendChat(app, FIRST_CLIENT_IP);

    const response = await sendChat(app, SECOND_CLIENT_IP);

    expect(response.statusCode).toBe(200);
  });

  it('counts the clients behind a trusted proxy separately', async () => {
    const app = await buildTestServer({ requestsPerMinute: 1, trustProxy: [PROXY_IP] });
    await sendChat(app, PROXY_IP, FIRST_CLIENT_IP);

    const response = await sendChat(app, PROXY_IP, SECOND_CLIENT_IP);

    expect(response.statusCode).toBe(200);
  });

  it('ignores X-Forwarded-For by default', async () => {
    const app = await buildTestServer({ requestsPerMinute: 1 });
    await sendChat(app, PROXY_IP, FIRST_CLIENT_IP);

    const response = await sendChat(app, PROXY_IP, SECOND_CLIENT_IP);

    expect(response.statusCode).toBe(429);
  });

  it('exempts GET /health', async () => {
    const app = await buildTestServer({ requestsPerMinute: 1 });
    await app.inject('/health');

    const response = await app.inject('/health');

    expect(response.json()).toEqual({ status: 'ok' });
  });
});
