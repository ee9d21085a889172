import { test } from '../support/browserTest';
import { meal, symptom, water } from '../support/entries';
import { shoot } from '../support/shoot';

test('trends', async ({ phone }) => {
  await phone.openSample();
  await phone.tap('Trends');
  for (const length of [7, 30, 90]) {
    await phone.tap(`${length} days`);
    await phone.sees(`the ${length} days before`);
    await shoot(phone, `trends-${length}`);
    await phone.text('1 very low, 5 great').scrollIntoViewIfNeeded();
    await shoot(phone, `trends-${length}-end`);
  }
});

test('trends with little or nothing logged', async ({ phone }) => {
  await phone.open({
    settings: { volumeUnit: 'flOz' },
    entries: [
      meal('2026-12-20T13:00', ['garlic']),
      symptom('2026-12-22T02:00', 10, 'diarrhoea urgency'),
      water('2026-12-23T09:00', 2000),
    ],
    noSymptomDays: ['2026-12-23'],
  });
  await phone.tap('Trends');
  await shoot(phone, 'trends-empty');
  await phone.tap('30 days');
  await shoot(phone, 'trends-sparse');
});
