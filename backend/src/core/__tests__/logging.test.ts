import {
  buildTestServer,
  createChatRequest,
  createFailingCatalogue,
  createFailingModel,
  createFakeModel,
  createPhotoRequest,
  createReportRequest,
} from '@tumwell/test/support/backendServer';

/** Valid as a barcode, a message and a summary. */
const PRIVATE_VALUE = '5012345678900';
const CHAT_REQUEST = createChatRequest({ message: PRIVATE_VALUE, summary: PRIVATE_VALUE });
const BARCODE_PATH = `/barcode/${PRIVATE_VALUE}`;

async function captureLog(request, options = {}) {
  let log = '';
  const stream = { write: (line) => (log += line) };
  const app = await buildTestServer({ ...options, logger: { level: 'trace', stream } });
  await app.inject(request);
  return log;
}

describe('the server log', () => {
  it('records the route pattern and the status code', async () => {
    const log = await captureLog(BARCODE_PATH);

    expect(JSON.parse(log)).toMatchObject({ route: '/barcode/:code', statusCode: 404 });
  });

  it('records the error code of a failure', async () => {
    const error = Object.assign(new Error('connect failed'), { code: 'ECONNREFUSED' });

    const log = await captureLog(BARCODE_PATH, { catalogue: createFailingCatalogue(error) });

    expect(log).toContain('ECONNREFUSED');
  });

  it("omits the client's IP address", async () => {
    const log = await captureLog({ ...CHAT_REQUEST, remoteAddress: '198.51.100.7' });

    expect(log).not.toContain('198.51.100.7');
  });

  it.each([
    ['a chat message and summary', CHAT_REQUEST, {}],
    ['a report summary', createReportRequest({ summary: PRIVATE_VALUE }), {}],
    ['a barcode', BARCODE_PATH, {}],
    ['the path of an unknown route', `/products/${PRIVATE_VALUE}`, {}],
    ['a malformed path', `${BARCODE_PATH}%E0`, {}],
    ["the model's reply", createChatRequest(), { model: createFakeModel(PRIVATE_VALUE) }],
    [
      'an unparseable meal reply',
      createPhotoRequest(),
      { model: createFakeModel(`{"a":x${PRIVATE_VALUE}}`) },
    ],
    [
      'a multi-line model error that quotes the request',
      CHAT_REQUEST,
      { model: createFailingModel(new Error(`Invalid prompt:\n${PRIVATE_VALUE}`)) },
    ],
    [
      'a database error that quotes the barcode',
      BARCODE_PATH,
      { catalogue: createFailingCatalogue(new Error(`Query failed for ${PRIVATE_VALUE}`)) },
    ],
  ])('omits %s', async (_description, request, options) => {
    expect(await captureLog(request, options)).not.toContain(PRIVATE_VALUE);
  });
});
