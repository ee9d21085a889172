import { SAMPLE_PLATES } from '@tumwell/dev/sample/plates';
import { SAMPLE_MEAL } from '@tumwell/dev/server/standInModel';

import {
  CONSENTING_USER,
  FAILED_REQUEST_LOG,
  recordRequests,
  SERVER_FAILURES,
} from '../support/assistant';
import { expect, test } from '../support/cameraTest';
import type { Phone } from '../support/phone';

test.use({ expectedComplaints: FAILED_REQUEST_LOG });

function getMealPhoto({ page }: Phone) {
  return page.getByRole('img', { name: 'Photo of the meal' });
}

/** In a browser, expo-camera calls `onCameraReady` before its video element has a frame. */
function waitForVideoFrame({ page }: Phone) {
  return page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA
  );
}

/** Returns `jpeg` with an EXIF (APP1) segment that contains `text`. */
function addExifSegment(jpeg: Buffer, text: string) {
  const payload = Buffer.from(`Exif\0\0${text}`);
  const header = Buffer.from([0xff, 0xe1, 0, payload.length + 2]);
  return Buffer.concat([jpeg.subarray(0, 2), header, payload, jpeg.subarray(2)]);
}

test('check 6: the Photo button shows a free user the paywall with the trial', async ({
  phone,
}) => {
  await phone.open();

  await phone.tap('Log meal', 'Photo');

  await expect(phone.control(/7-day free trial/)).toBeVisible();
});

test('a captured photo is analysed, edited and saved with its meal', async ({ phone, camera }) => {
  await camera.showImage(SAMPLE_PLATES[0]!);
  await phone.open({ switches: { premium: 'premium' } });

  await phone.tap('Log meal', 'Photo');
  await waitForVideoFrame(phone);
  await phone.tap('Take the photo', 'Agree');
  await phone.field('Amount of Garlic').fill('9');
  await phone.tap('Remove Onion', 'Add to meal', 'Save meal');
  await phone.sees('Today’s log');
  await phone.page.reload();
  await phone.tap(SAMPLE_MEAL.name);

  await expect(getMealPhoto(phone)).toBeVisible();
  await expect(phone.field('Amount of Garlic')).toHaveValue('9');
  await expect(phone.field('Amount of Onion')).toHaveCount(0);
  await phone.sees('Inflammatory estimate', `${SAMPLE_MEAL.inflammatoryScore} of 10`);
});

test('a library photo is uploaded without its EXIF data', async ({ phone, page }) => {
  await phone.open(CONSENTING_USER);
  const requests = recordRequests(phone, '/analyze-meal');
  const buffer = addExifSegment(await page.screenshot({ type: 'jpeg' }), 'GPSLatitude');
  const fileChooser = page.waitForEvent('filechooser');

  await phone.tap('Log meal', 'Photo');
  await phone.sees('Enable camera in Settings');
  await phone.tap('Choose from library');
  await (await fileChooser).setFiles({ name: 'lunch.jpg', mimeType: 'image/jpeg', buffer });
  await phone.sees('Check the foods');

  expect(requests[0]!.postDataBuffer()!.includes('GPSLatitude')).toBe(false);
});

test('declining consent attaches the photo without uploading it', async ({ phone }) => {
  await phone.open({ switches: CONSENTING_USER.switches });
  const requests = recordRequests(phone, '/analyze-meal');

  await phone.tap('Log meal', 'Photo', 'Recent photo 1', 'Not now');

  await phone.sees('Find the foods in this photo');
  await expect(getMealPhoto(phone)).toBeVisible();
  expect(requests).toHaveLength(0);
});

test('an invalid amount blocks the review with its error', async ({ phone }) => {
  await phone.open(CONSENTING_USER);
  await phone.tap('Log meal', 'Photo', 'Recent photo 1');

  await phone.field('Amount of Garlic').fill('lots');
  await phone.tap('Add to meal');

  await phone.sees('Check the foods', 'Enter an amount from');
});

for (const { server, message } of SERVER_FAILURES) {
  test(`Retry completes the analysis after a server ${server}`, async ({ phone }) => {
    await phone.open(CONSENTING_USER);
    await phone.setSwitches({ server });
    await phone.tap('Log meal', 'Photo', 'Recent photo 1');
    await phone.sees(message);

    await phone.setSwitches({ server: 'working' });
    await phone.tap('Retry');

    await phone.sees(SAMPLE_MEAL.name);
  });
}

test('a meal saved offline receives its analysis once on reconnection', async ({
  phone,
  context,
}) => {
  await phone.open(CONSENTING_USER);
  await context.setOffline(true);
  await phone.tap('Log meal', 'Photo', 'Recent photo 1');
  await phone.sees('Waiting for a connection');
  await phone.tap('Add foods by hand');
  await phone.field('Search foods').fill('garlic');
  await phone.tap('Garlic', 'Save meal');

  await context.setOffline(false);
  await phone.tap('Meal photo', 'Leave out the repeats', 'Add to meal');

  await phone.sees('Edit meal');
  await expect(phone.field(/^Amount of/)).toHaveCount(SAMPLE_MEAL.items.length);
  await phone.tap('Save meal');
  await phone.sees('Today’s log');
  await expect(phone.control('Meal photo')).toHaveCount(0);
});
