import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { ANALYSIS, PRODUCT } from '@tumwell/test/support/fakes/api';

import { createHttpApi } from '../api';

const CHAT_REQUEST = { message: 'Why?', summary: 'A week.' };
const { signal } = new AbortController();
let server: Server | undefined;

async function startServer(listener: RequestListener) {
  server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** Starts a server that records each request and responds with `status` and `responseBody`. */
async function startRecordingServer(status: number, responseBody: unknown) {
  const requests: object[] = [];
  const url = await startServer(async (request, response) => {
    const { method, url: path, headers } = request;
    const body = await buffer(request);
    requests.push({ method, path, contentType: headers['content-type'], body });
    response.writeHead(status, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(responseBody));
  });
  return { api: createHttpApi(url), url, requests };
}

afterEach(() => {
  server?.closeAllConnections();
  server?.close();
});

test('analyseMeal posts the JPEG bytes unchanged', async () => {
  const { api, requests } = await startRecordingServer(200, ANALYSIS);
  const jpeg = new Uint8Array([0xff, 0xd8, 0x00, 0x80]);

  expect(await api.analyseMeal(jpeg.buffer, signal)).toEqual(ANALYSIS);
  expect(requests).toEqual([
    { method: 'POST', path: '/analyze-meal', contentType: 'image/jpeg', body: Buffer.from(jpeg) },
  ]);
});

test('sendChatMessage posts the message and summary as JSON', async () => {
  const { api, requests } = await startRecordingServer(200, { reply: 'Because.' });

  await api.sendChatMessage(CHAT_REQUEST, signal);

  const body = Buffer.from(JSON.stringify(CHAT_REQUEST));
  expect(requests).toEqual([
    { method: 'POST', path: '/chat', contentType: 'application/json', body },
  ]);
});

test('a base URL may have a path and a trailing slash', async () => {
  const { url, requests } = await startRecordingServer(200, PRODUCT);

  await createHttpApi(`${url}/v1/`).findProduct('042563008123', signal);

  expect(requests).toMatchObject([{ path: '/v1/barcode/042563008123' }]);
});

test.each([
  [400, 'clientError'],
  [404, 'notFound'],
  [429, 'rateLimited'],
  [500, 'serverError'],
  [504, 'timeout'],
])('HTTP %i is reported as %s without a retry', async (status, failure) => {
  const { api, requests } = await startRecordingServer(status, {});

  await expect(api.findProduct(PRODUCT.code, signal)).rejects.toMatchObject({ failure });
  expect(requests).toHaveLength(1);
});

test('an HTTP 200 with an invalid body is a serverError', async () => {
  const { api } = await startRecordingServer(200, '<html>Sign in to the Wi-Fi</html>');

  const request = api.sendChatMessage(CHAT_REQUEST, signal);

  await expect(request).rejects.toMatchObject({ failure: 'serverError' });
});

test('a response that stalls after its headers is a timeout', async () => {
  const url = await startServer((_request, response) => response.write('{'));

  const request = createHttpApi(url, 50).sendChatMessage(CHAT_REQUEST, signal);

  await expect(request).rejects.toMatchObject({ failure: 'timeout' });
});

test('a dropped connection is a networkError', async () => {
  const url = await startServer(({ socket }) => socket.destroy());

  const request = createHttpApi(url).sendChatMessage(CHAT_REQUEST, signal);

  await expect(request).rejects.toMatchObject({ failure: 'networkError' });
});

test.each([undefined, ''])('the base URL %p leaves the API unconfigured', async (baseUrl) => {
  const api = createHttpApi(baseUrl);

  expect(api.isConfigured).toBe(false);
  await expect(api.findProduct(PRODUCT.code, signal)).rejects.toMatchObject({
    failure: 'notConfigured',
  });
});
