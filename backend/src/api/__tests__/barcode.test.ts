import { productSchema } from '@tumwell/common/wire';
import { buildTestServer, createFailingCatalogue } from '@tumwell/test/support/backendServer';

const EAN_13 = '5012345678900';
const SAUCE = { name: 'Pasta sauce', brand: 'Acme', label: { text: 'Tomatoes 90%, garlic' } };

async function lookUpBarcode(scannedCode, products = { [EAN_13]: SAUCE }) {
  const app = await buildTestServer({ catalogue: { find: async (code) => products[code] } });
  return app.inject(`/barcode/${encodeURIComponent(scannedCode)}`);
}

describe('GET /barcode/:code', () => {
  it('returns the product with its classified ingredients', async () => {
    const response = await lookUpBarcode(EAN_13);

    expect(productSchema.parse(response.json())).toMatchObject({
      code: EAN_13,
      name: 'Pasta sauce',
      known: true,
      groups: ['fructans'],
      ingredients: [
        { label: 'Tomatoes', groups: [], percent: 90, ingredientId: 'tomato' },
        { label: 'Garlic', groups: ['fructans'], ingredientId: 'garlic' },
      ],
    });
  });

  it.each([
    ['12-digit UPC-A', '042563008123', '0042563008123'],
    ['zero-padded UPC-A', '0042563008123', '0042563008123'],
    ['GTIN-14', `0${EAN_13}`, EAN_13],
    ['EAN-8', '96385074', '96385074'],
    ['a code with spaces and hyphens', '5 012345-678900', EAN_13],
    ['UPC-E with the mode digit 1', '04252614', '0042100005264'],
    ['UPC-E with the mode digit 3', '01234531', '0012300000451'],
    ['UPC-E with the mode digit 4', '01234543', '0012340000053'],
    ['UPC-E with the mode digit 6', '01234565', '0012345000065'],
  ])('finds a product by %s', async (_format, scannedCode, storedCode) => {
    const response = await lookUpBarcode(scannedCode, { [storedCode]: SAUCE });

    expect(response.json().code).toBe(storedCode);
  });

  it('prefers the EAN-8 reading of 8 digits to the UPC-E reading', async () => {
    const response = await lookUpBarcode('04252614', { '04252614': SAUCE, '0042100005264': SAUCE });

    expect(response.json().code).toBe('04252614');
  });

  it('reports a product without an ingredient list as unknown', async () => {
    const response = await lookUpBarcode(EAN_13, { [EAN_13]: { name: 'Rice', label: {} } });

    expect(response.json()).toMatchObject({ known: false, groups: [], ingredients: [] });
  });

  it('uses the brand as the name of an unnamed product', async () => {
    const response = await lookUpBarcode(EAN_13, { [EAN_13]: { brand: 'Acme', label: {} } });

    expect(response.json().name).toBe('Acme');
  });

  it('returns 404 for a code that is not in the catalogue', async () => {
    const response = await lookUpBarcode(EAN_13, {});

    expect(response.statusCode).toBe(404);
  });

  it.each([
    ['7 digits', '1234567'],
    ['15 digits', '1'.repeat(15)],
    ['500 digits', '1'.repeat(500)],
    ['letters', '50123456789AB'],
  ])('returns 400 for %s', async (_description, scannedCode) => {
    const response = await lookUpBarcode(scannedCode);

    expect(response.statusCode).toBe(400);
  });

  it('returns 503 when the catalogue fails', async () => {
    const app = await buildTestServer({ catalogue: createFailingCatalogue(new Error('offline')) });

    const response = await app.inject(`/barcode/${EAN_13}`);

    expect(response.statusCode).toBe(503);
  });
});
