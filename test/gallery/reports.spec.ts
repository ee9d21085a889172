import { join } from 'node:path';

import { CONDITIONS } from '@/types/settings';

import { test } from '../support/browserTest';
import { createFlareEntries } from '../support/flareDiary';
import { createPdf, IOS_PRINT_SCALE } from '../support/pdf';
import { shoot } from '../support/shoot';

function getPdfPath(name: string) {
  return join(__dirname, `../../screenshots/report-${name}.pdf`);
}

test('reports with an empty diary', async ({ phone }) => {
  await phone.open();
  await phone.tap('More', 'Reports');
  await shoot(phone, 'reports-empty');
  await createPdf(phone, { path: getPdfPath('empty') });
});

test('reports with the default range', async ({ phone }) => {
  await phone.openSample({ switches: { premium: 'premium' } });
  await phone.tap('More', 'Reports');
  await shoot(phone, 'reports');
  await createPdf(phone, { path: getPdfPath('14-days') });
  await shoot(phone, 'reports-share-sheet');
});

test('reports with a range of one year', async ({ phone }) => {
  await phone.openSample({ sampleDays: 400 });
  await phone.tap('More', 'Reports', '1 year');
  await shoot(phone, 'reports-year');
  await createPdf(phone, { path: getPdfPath('year') });
});

test('the date picker of reports', async ({ phone }) => {
  await phone.open();
  await phone.tap('More', 'Reports', 'From');
  await shoot(phone, 'reports-first-day');
});

test('reports after a print failure', async ({ phone }) => {
  await phone.openSample({ switches: { printer: 'failing' } });
  await phone.tap('More', 'Reports', 'Create PDF');
  await phone.sees('could not be made');
  await shoot(phone, 'reports-failed');
});

test('the PDF of a flare at the print scale of iOS', async ({ phone }) => {
  await phone.openSample({
    entries: createFlareEntries(),
    settings: { conditions: [...CONDITIONS] },
    switches: { premium: 'premium' },
  });
  await phone.tap('More', 'Reports');
  await createPdf(phone, { path: getPdfPath('flare'), scale: IOS_PRINT_SCALE });
});
