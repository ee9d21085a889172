import type { Catalogue, Model } from '@tumwell/backend/api/ports';
import { buildServer, type ServerOptions } from '@tumwell/backend/core/server';

export const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0x01, 0x02, 0xff, 0xd9]);

export function createFakeModel(reply: string) {
  return { complete: jest.fn<Promise<string>, Parameters<Model['complete']>>(async () => reply) };
}

export function createFailingModel(error: Error): Model {
  return { complete: () => Promise.reject(error) };
}

export function createFailingCatalogue(error: Error): Catalogue {
  return { find: () => Promise.reject(error) };
}

/** Builds the real server. By default the model replies "ok" and the catalogue is empty. */
export function buildTestServer(options: Partial<ServerOptions> = {}) {
  return buildServer({
    model: createFakeModel('ok'),
    catalogue: { find: async () => undefined },
    requestsPerMinute: 1000,
    ...options,
  });
}

export function createPhotoRequest(payload: Buffer = JPEG, contentType = 'image/jpeg') {
  const headers = { 'content-type': contentType };
  return { method: 'POST', url: '/analyze-meal', headers, payload } as const;
}

export function createChatRequest(fields: object = {}) {
  const payload = { message: 'Why am I bloated?', summary: 'Monday: garlic bread', ...fields };
  return { method: 'POST', url: '/chat', payload } as const;
}

export function createReportRequest(fields: object = {}) {
  const payload = { summary: 'Monday: garlic bread', ...fields };
  return { method: 'POST', url: '/weekly-report', payload } as const;
}
