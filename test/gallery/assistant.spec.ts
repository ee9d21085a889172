import type { Route } from '@playwright/test';

import { SAMPLE_PLATES } from '@tumwell/dev/sample/plates';
import { SAMPLE_PRODUCTS } from '@tumwell/dev/server/sampleProducts';

import {
  CONSENTING_USER,
  FAILED_REQUEST_LOG,
  sendQuestion,
  typeBarcode,
} from '../support/assistant';
import { expect, test } from '../support/cameraTest';
import { meal, stool } from '../support/entries';
import { shoot } from '../support/shoot';

test.use({ expectedComplaints: FAILED_REQUEST_LOG });

test('photo analysis', async ({ phone, camera }) => {
  await camera.showImage(SAMPLE_PLATES[0]!);
  await phone.open({ switches: { premium: 'premium', server: 'error' } });
  await phone.tap('Log meal', 'Photo');
  await expect(phone.control('Take the photo')).toBeEnabled();
  await shoot(phone, 'photo-camera');
  await phone.tap('Show recent photos');
  await shoot(phone, 'photo-recent');
  await phone.tap('Recent photo 1');
  await phone.sees('What is sent');
  await shoot(phone, 'photo-consent');
  await phone.tap('Agree');
  await phone.sees('The server had a problem');
  await shoot(phone, 'photo-failed');
  await phone.setSwitches({ server: 'working' });
  await phone.tap('Retry');
  await phone.sees('Check the foods');
  await shoot(phone, 'photo-review');
  await phone.tap('Add a food');
  await phone.field('Search foods').fill('basil');
  await shoot(phone, 'photo-add-food');
  await phone.tap('Basil', 'Add to meal');
  await phone.sees('Log a meal');
  await shoot(phone, 'photo-on-form');
});

test('photo analysis without a camera or a result', async ({ phone, page }) => {
  const routes: Route[] = [];
  await page.route('**/analyze-meal', (route) => void routes.push(route));
  await phone.open(CONSENTING_USER);
  await phone.tap('Log meal', 'Photo');
  await phone.sees('Enable camera in Settings');
  await shoot(phone, 'photo-denied');
  await phone.tap('Recent photo 2');
  await phone.sees('Looking for foods');
  await shoot(phone, 'photo-pending');
  await routes[0]!.fulfill({ json: { name: '', items: [], inflammatoryScore: 0 } });
  await phone.sees('No food was found');
  await shoot(phone, 'photo-no-food');
});

test('barcode lookup', async ({ phone, context, camera }) => {
  await camera.showBarcode(SAMPLE_PRODUCTS.cerealBar.code);
  await phone.open({ settings: { conditions: ['coeliac'] } });
  // Decoding is disabled so that the scanner stays open for its screenshot.
  await phone.page.evaluate('BarcodeDetector.prototype.detect = async () => []');
  await phone.tap('Log meal', 'Barcode');
  await phone.sees('Point at the barcode');
  await shoot(phone, 'barcode-scanner');
  await typeBarcode(phone, '123');
  await shoot(phone, 'barcode-digits');
  await phone.tap('Close');
  await context.clearPermissions();
  for (const name of ['cerealBar', 'riceCakes', 'unlabelled'] as const) {
    await typeBarcode(phone, SAMPLE_PRODUCTS[name].code);
    await phone.sees(SAMPLE_PRODUCTS[name].name);
    await shoot(phone, `barcode-${name}`);
    await phone.tap('Scan another');
    await phone.sees('Enable camera in Settings');
  }
  await shoot(phone, 'barcode-denied');
  await typeBarcode(phone, '2999999999991');
  await phone.sees('is not in the catalogue');
  await shoot(phone, 'barcode-not-found');
  await phone.tap('Scan another');
  await context.setOffline(true);
  await typeBarcode(phone, SAMPLE_PRODUCTS.cerealBar.code);
  await shoot(phone, 'barcode-offline');
  await context.setOffline(false);
  await phone.tap('Add to meal');
  await phone.sees('Log a meal');
  await shoot(phone, 'barcode-on-form');
});

test('chat', async ({ phone, context }) => {
  await phone.openSample();
  await phone.tap('More', 'AI chat');
  await shoot(phone, 'chat-locked');
  await phone.setSwitches({ premium: 'premium' });
  await phone.sees('Each question is answered afresh');
  await shoot(phone, 'chat-empty');
  await phone.tap('How has my week been?');
  await shoot(phone, 'chat-consent');
  await phone.tap('Agree');
  await phone.page.getByRole('article', { name: 'Tumwell' }).waitFor();
  await shoot(phone, 'chat-thread');
  await phone.tap('Chat options');
  await shoot(phone, 'chat-options');
  await phone.tap('See what is sent');
  await shoot(phone, 'chat-summary');
  await phone.tap('Close', 'Chat options', 'Clear this chat');
  await shoot(phone, 'chat-clear');
  await phone.tap('Keep it');
  await phone.setSwitches({ server: 'timeout' });
  await sendQuestion(phone, 'There was some blood in my stool this morning. Is that my IBS?');
  await phone.sees('The server took too long');
  await shoot(phone, 'chat-failed');
  await context.setOffline(true);
  await shoot(phone, 'chat-offline');
});

test('weekly report, queued jobs and sharing settings', async ({ phone }) => {
  await phone.openSample({ switches: { premium: 'premium' } });
  await phone.control('Weekly report').scrollIntoViewIfNeeded();
  await shoot(phone, 'jobs-waiting');
  await phone.tap('Weekly report');
  await shoot(phone, 'weekly-waiting');
  await phone.tap('See what is sent', 'Agree');
  await phone.sees('Your week in words');
  await shoot(phone, 'weekly-report');
  await phone.tap('Back', 'More', 'Settings', 'What leaves your phone');
  await shoot(phone, 'sharing');
  await phone.tap('Back', 'Back', 'Reports');
  await shoot(phone, 'weekly-list');
});

test('weekly report with a red flag, and a missing photo', async ({ phone }) => {
  const restoredMeal = {
    ...meal('2027-01-07T14:00', ['rice'], 'Risotto'),
    photoUri: 'missing.jpg',
  };
  const entries = [stool('2027-01-01T08:00', 4, { blood: true }), restoredMeal];
  await phone.openSample({ ...CONSENTING_USER, entries });
  await phone.text('See how it went').scrollIntoViewIfNeeded();
  await shoot(phone, 'jobs-ready');
  await phone.tap('Weekly report');
  await shoot(phone, 'weekly-red-flag');
  await phone.tap('Back', 'Risotto');
  await shoot(phone, 'photo-missing');
});
