import { API_LIMITS, mealAnalysisSchema } from '@tumwell/common/wire';
import {
  buildTestServer,
  createFakeModel,
  createPhotoRequest,
  JPEG,
} from '@tumwell/test/support/backendServer';

const RICE = { label: 'Rice', grams: 150, fodmapGroups: [], level: 'low' };

function formatReply(fields = {}) {
  return JSON.stringify({ name: 'Lunch', items: [RICE], inflammatoryScore: 3, ...fields });
}

async function analysePhoto(modelReply, request = createPhotoRequest()) {
  const app = await buildTestServer({ model: createFakeModel(modelReply) });
  return app.inject(request);
}

async function analyseItem(item) {
  const response = await analysePhoto(formatReply({ items: [{ ...RICE, ...item }] }));
  return response.json().items[0];
}

describe('POST /analyze-meal', () => {
  it('returns an analysis that matches the wire schema', async () => {
    const response = await analysePhoto(formatReply());

    expect(mealAnalysisSchema.parse(response.json())).toMatchObject({
      name: 'Lunch',
      items: [RICE],
      inflammatoryScore: 3,
    });
  });

  it('passes the photo to the model unchanged', async () => {
    const model = createFakeModel(formatReply());
    const app = await buildTestServer({ model });

    await app.inject(createPhotoRequest());

    expect(model.complete.mock.calls[0][0].jpeg).toEqual(JPEG);
  });

  it("overrides the model's groups and level with the food table's", async () => {
    const item = await analyseItem({ label: 'garlic', grams: 10, fodmapGroups: ['lactose'] });

    expect(item).toEqual({
      ingredientId: 'garlic',
      label: 'Garlic',
      grams: 10,
      fodmapGroups: ['fructans'],
      level: 'high',
    });
  });

  it.each([
    ['Onions', 'onion'],
    ['Mushroom', 'mushrooms'],
    ['Zucchini', 'courgette'],
  ])('matches the label %s to the food %s', async (label, expectedId) => {
    expect(await analyseItem({ label })).toMatchObject({ ingredientId: expectedId });
  });

  it("keeps the model's rating of a food that the table lacks", async () => {
    const item = { label: 'Ulluco', grams: 80, fodmapGroups: ['fructans'], level: 'moderate' };

    expect(await analyseItem(item)).toEqual(item);
  });

  it('removes a group that the model repeats', async () => {
    const item = await analyseItem({ label: 'Ulluco', fodmapGroups: ['GOS', 'GOS'] });

    expect(item.fodmapGroups).toEqual(['GOS']);
  });

  it('accepts a reply wrapped in a code fence', async () => {
    const response = await analysePhoto(`\`\`\`json\n${formatReply()}\n\`\`\``);

    expect(response.statusCode).toBe(200);
  });

  it.each([
    ['prose', 'That looks tasty.'],
    ['truncated JSON', formatReply().slice(0, 40)],
    ['a score above 10', formatReply({ inflammatoryScore: 11 })],
    ['negative grams', formatReply({ items: [{ ...RICE, grams: -5 }] })],
    ['an unknown group', formatReply({ items: [{ ...RICE, fodmapGroups: ['gluten'] }] })],
  ])('returns 502 when the model replies with %s', async (_description, modelReply) => {
    const response = await analysePhoto(modelReply);

    expect(response.statusCode).toBe(502);
  });

  it.each([
    [API_LIMITS.photoBytes, 200],
    [API_LIMITS.photoBytes + 1, 413],
  ])('responds to a photo of %i bytes with %i', async (byteCount, expectedStatus) => {
    const photo = Buffer.concat([JPEG], byteCount);

    const response = await analysePhoto(formatReply(), createPhotoRequest(photo));

    expect(response.statusCode).toBe(expectedStatus);
  });

  it.each([
    ['the content type image/png', createPhotoRequest(JPEG, 'image/png')],
    ['a body without the JPEG signature', createPhotoRequest(Buffer.from('not a photo'))],
    ['an empty body', createPhotoRequest(Buffer.alloc(0))],
  ])('returns 415 for %s', async (_description, request) => {
    const response = await analysePhoto(formatReply(), request);

    expect(response.statusCode).toBe(415);
  });
});
