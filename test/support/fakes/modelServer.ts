import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

export interface ReceivedRequest {
  path?: string;
  headers: IncomingHttpHeaders;
  body: unknown;
}

type Responder = (response: ServerResponse) => void;

export function respondWithJson(body: unknown, statusCode = 200): Responder {
  return (response) => {
    response.writeHead(statusCode, { 'content-type': 'application/json' });
    response.end(JSON.stringify(body));
  };
}

export function respondWithMessage(message: object, finishReason = 'stop'): Responder {
  const choice = { finish_reason: finishReason, message: { role: 'assistant', ...message } };
  return respondWithJson({ choices: [choice] });
}

/** Starts a chat-completions server on a free loopback port. It replies "ok" by default. */
export async function startFakeModelServer() {
  const requests: ReceivedRequest[] = [];
  let respond = respondWithMessage({ content: 'ok' });

  const server = createServer(async (request, response) => {
    requests.push({ path: request.url, headers: request.headers, body: await json(request) });
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests,
    setResponder(responder: Responder) {
      respond = responder;
    },
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
