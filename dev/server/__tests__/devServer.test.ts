import { startFakeModelServer } from '@tumwell/test/support/fakes/modelServer';

import { pathOf, STATUS_PATH } from '../contract';
import { startDevServer } from '../devServer';
import { SAMPLE_PRODUCTS } from '../sampleProducts';

const TIMEOUT_MS = 1;

let devServer;
let fakeModelServer;

beforeEach(async () => {
  fakeModelServer = await startFakeModelServer();
});

afterEach(async () => {
  await devServer.close();
  fakeModelServer.close();
});

async function startServer(env = {}) {
  devServer = await startDevServer({ PORT: '0', ...env }, TIMEOUT_MS);
}

async function fetchJson(path, init = undefined) {
  const response = await fetch(devServer.url + path, init);
  return response.json();
}

function postChat(pathPrefix = '') {
  return fetchJson(`${pathPrefix}/chat`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ message: 'Hello', summary: 'Monday: rice' }),
  });
}

describe('the development server', () => {
  it('uses the stand-ins when no URL is set', async () => {
    await startServer();

    expect(await fetchJson(STATUS_PATH)).toMatchObject({
      model: 'stand-in',
      catalogue: 'sample products',
    });
  });

  it('classifies a sample product with the real classifier', async () => {
    await startServer();

    const product = await fetchJson(`/barcode/${SAMPLE_PRODUCTS.pastaSauce.code}`);

    expect(product.groups).toEqual(['fructans']);
  });

  it('calls the model server at MODEL_URL', async () => {
    await startServer({ MODEL_URL: fakeModelServer.url, MODEL_NAME: 'test-model' });

    await postChat();

    expect(fakeModelServer.requests).toHaveLength(1);
  });

  it('selects PostgreSQL when DATABASE_URL is set', async () => {
    // The pool connects on the first lookup, and this test makes none.
    await startServer({ DATABASE_URL: 'postgres://database.invalid/tumwell' });

    expect(await fetchJson(STATUS_PATH)).toMatchObject({ catalogue: 'PostgreSQL', samples: [] });
  });

  it.each([
    ['error', 'internal'],
    ['timeout', 'modelTimeout'],
  ])('responds to the %s switch with the error %s', async (position, expectedError) => {
    await startServer();

    expect(await postChat(pathOf(position))).toMatchObject({ error: expectedError });
  });

  it('listens on a free port when PORT is in use', async () => {
    await startServer({ PORT: new URL(fakeModelServer.url).port });

    expect(await fetchJson('/health')).toEqual({ status: 'ok' });
  });
});
