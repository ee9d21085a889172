import { SAMPLE_PRODUCTS } from '@tumwell/dev/server/sampleProducts';

import { FAILED_REQUEST_LOG, SERVER_FAILURES, typeBarcode } from '../support/assistant';
import { expect, test } from '../support/cameraTest';
import { meal, symptom } from '../support/entries';
import type { Phone } from '../support/phone';

const { pastaSauce, cerealBar, unlabelled, upcProduct } = SAMPLE_PRODUCTS;
const NOT_FOUND = 'Product not found — add manually.';

test.use({ expectedComplaints: FAILED_REQUEST_LOG });

/** Camera permission is denied in every test that does not use the `camera` fixture. */
async function openDeniedScanner(phone: Phone) {
  await phone.tap('Log meal', 'Barcode');
  await phone.sees('Enable camera in Settings');
}

async function lookUpBarcode(phone: Phone, digits: string) {
  await openDeniedScanner(phone);
  await typeBarcode(phone, digits);
}

test('check 7: a denied camera offers Settings and a manual search', async ({ phone }) => {
  await phone.open();

  await openDeniedScanner(phone);

  await expect(phone.control('Open Settings')).toBeVisible();
  await phone.tap('Search manually');
  await expect(phone.field('Search foods')).toBeFocused();
});

test('a scanned product marks the ingredients that bring FODMAPs', async ({ phone, camera }) => {
  await camera.showBarcode(pastaSauce.code);
  await phone.open();

  await phone.tap('Log meal', 'Barcode');

  await phone.sees(pastaSauce.name, 'Contains data from Open Food Facts');
  const markedRows = phone.page.getByRole('listitem').filter({ hasText: 'Fructans' });
  await expect(markedRows).toContainText(['Onion', 'Garlic powder']);
});

test('042563008123 and 0042563008123 are the same product', async ({ phone, camera, context }) => {
  await camera.showBarcode('0042563008123');
  await phone.open();
  await phone.tap('Log meal', 'Barcode');
  await phone.sees(upcProduct.name);
  await context.clearPermissions();

  for (const digits of ['042563008123', '0 042563 008123']) {
    await phone.tap('Scan another');
    await phone.sees('Enable camera in Settings');
    await typeBarcode(phone, digits);
    await phone.sees(upcProduct.name);
  }
});

test("a product's ingredients count as exposures in trigger detection", async ({ phone }) => {
  const riceMeals = [20, 21, 24, 25, 28, 29].map((day) => meal(`2026-12-${day}T12:00`, ['rice']));
  const twoGarlicExposures = [
    meal('2026-12-22T12:00', ['garlic']),
    symptom('2026-12-23T08:00', 6),
    meal('2026-12-26T12:00', ['garlic']),
    symptom('2026-12-27T08:00', 6),
  ];
  const entries = [...riceMeals, ...twoGarlicExposures];
  await phone.open({ now: '2026-12-31T12:00:00Z', entries, switches: { premium: 'premium' } });

  await lookUpBarcode(phone, pastaSauce.code);
  await phone.tap('Add to meal', 'Save meal');
  await phone.sees('Today’s log');
  await phone.returnAt('2027-01-01T08:00:00Z');
  await phone.tap('Log symptom', 'Bloating', 'Severity 6 of 10', 'Save symptom', 'Insights');

  await expect(phone.control('Garlic').first()).toContainText('3 of 3');
});

test('a product with gluten warns a user with coeliac disease', async ({ phone }) => {
  await phone.open({ settings: { conditions: ['coeliac'] } });

  await lookUpBarcode(phone, cerealBar.code);

  await expect(phone.page.getByRole('alert')).toContainText('From wheat flakes');
});

test('a product without an ingredient list is unknown', async ({ phone }) => {
  await phone.open();

  await lookUpBarcode(phone, unlabelled.code);

  await phone.sees('FODMAPs unknown');
});

test('an unlisted barcode is reported as not found', async ({ phone }) => {
  await phone.open();

  await lookUpBarcode(phone, '2999999999991');

  await phone.sees(NOT_FOUND, 'Add manually');
});

test('an offline lookup is queued and delivered on Today', async ({ phone, context }) => {
  await phone.open();
  await context.setOffline(true);
  await lookUpBarcode(phone, pastaSauce.code);
  await phone.sees(NOT_FOUND, 'Waiting for a connection');
  await phone.tap('Back', 'Cancel');

  await context.setOffline(false);
  await phone.page.reload();
  await phone.tap('Barcode', 'Add to meal', 'Save meal');

  await phone.sees('Today’s log', pastaSauce.name);
  await expect(phone.control('Barcode')).toHaveCount(0);
});

for (const { server, message } of SERVER_FAILURES) {
  test(`Retry finds the product after a server ${server}`, async ({ phone }) => {
    await phone.open({ switches: { server } });
    await lookUpBarcode(phone, pastaSauce.code);
    await phone.sees(message);

    await phone.setSwitches({ server: 'working' });
    await phone.tap('Retry');

    await phone.sees(pastaSauce.name);
  });
}
