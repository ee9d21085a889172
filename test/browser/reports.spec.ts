import { CONDITIONS } from '@/types/settings';

import { expect, test } from '../support/browserTest';
import { meal, water } from '../support/entries';
import { createFlareEntries } from '../support/flareDiary';
import { createPdf, getShareSheet, IOS_PRINT_SCALE } from '../support/pdf';

test('check 10: a PDF of 14 days has the four sections, and the share sheet opens', async ({
  phone,
}) => {
  await phone.openSample({ sampleDays: 14 });
  await phone.tap('More', 'Reports');
  const { text } = await createPdf(phone);

  expect(text).toMatch(/FODMAP analysis \d+ portions in \d+ meals/);
  expect(text).toMatch(/Symptom breakdown \d+ days with symptoms/);
  expect(text).toMatch(/Stool patterns \d+ stools/);
  expect(text).toMatch(/Pattern alerts .*Looked for and not found/);
  await expect(getShareSheet(phone)).toContainText(
    'Tumwell report, 25 December 2026 to 7 January 2027.pdf'
  );
});

test('a PDF is created offline', async ({ phone, context }) => {
  await phone.open({ entries: [meal('2027-01-05T13:00', [], 'Leek soup')] });
  await phone.tap('More', 'Reports');
  await context.setOffline(true);
  expect((await createPdf(phone)).text).toContain('13:00 Meal Leek soup');
});

test('a meal named with an img tag prints as text', async ({ phone }) => {
  const name = '<img src=x onerror=alert(1)>';
  await phone.open({ entries: [meal('2027-01-05T13:00', [], name)] });
  await phone.tap('More', 'Reports');
  expect((await createPdf(phone)).text).toContain(name);
});

test('with the day starting at 08:00, the PDF puts water at 02:00 on the previous day', async ({
  phone,
}) => {
  await phone.open({
    settings: { dayStartHour: 8 },
    entries: [water('2027-01-04T23:00', 500), water('2027-01-05T02:00', 500)],
  });
  await phone.tap('More', 'Reports');
  expect((await createPdf(phone)).text).toContain('Mon 4 Jan Score 90 Water 1,000 ml');
});

test('the summary page names likely triggers and health links for a premium user', async ({
  phone,
}) => {
  await phone.openSample({ switches: { premium: 'premium' } });
  await phone.tap('Insights', 'Body');
  await phone.sees(/^Clear link/);
  await phone.tap('More', 'Reports');
  const { pages } = await createPdf(phone);
  expect(pages[0]).toMatch(
    /Likely triggers .*garlic.* Health data Symptoms were worse after nights under/i
  );
});

test('a summary with every red flag fits on one page at the print scale of iOS', async ({
  phone,
}) => {
  await phone.openSample({
    entries: createFlareEntries(),
    settings: { conditions: [...CONDITIONS] },
    switches: { premium: 'premium' },
  });
  await phone.tap('More', 'Reports');
  const { pages } = await createPdf(phone, { scale: IOS_PRINT_SCALE });
  expect(pages[1]).toMatch(/^(Page 2 of \d+ )?FODMAP analysis/);
});

test('the PDF covers the dates selected in the calendar', async ({ phone }) => {
  await phone.open();
  await phone.tap('More', 'Reports', 'From', '28 December 2026', 'To', '3 January 2027');
  const { text } = await createPdf(phone);
  expect(text).toContain('Gut diary report 28 December 2026 to 3 January 2027');
});

test('a last day before the first day moves both dates', async ({ phone }) => {
  await phone.open();
  await phone.tap('More', 'Reports', 'To', 'Previous month', '2 December 2026');
  await expect(phone.control('From 2 December 2026')).toBeVisible();
  await expect(phone.control('To 2 December 2026')).toBeVisible();
});

test('a PDF of a long diary shows its progress', async ({ phone }) => {
  await phone.open({ entries: [water('1990-01-01T09:00')] });
  await phone.tap('More', 'Reports', 'Whole diary', 'Create PDF');
  const progressBar = phone.page.getByRole('progressbar', { name: 'Making your PDF' });
  await expect(progressBar).toHaveAttribute('aria-valuenow', /^[1-9]/);
});

test('a failed PDF shows an error until a retry succeeds', async ({ phone }) => {
  await phone.open({ switches: { printer: 'failing' } });
  await phone.tap('More', 'Reports', 'Create PDF');
  await phone.sees('The PDF could not be made');

  await phone.setSwitches({ printer: 'working' });
  await phone.tap('Create PDF');
  await expect(getShareSheet(phone)).toBeVisible();
  await phone.doesNotSee('The PDF could not be made');
});
