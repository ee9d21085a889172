import { test } from '../support/browserTest';
import { meal, mood, symptom, water } from '../support/entries';
import { shoot } from '../support/shoot';

for (const dayCount of [7, 30, 90]) {
  test(`trends over ${dayCount} days`, async ({ phone }) => {
    await phone.openSample();
    await phone.tap('Trends', `${dayCount} days`);
    await phone.sees(`the ${dayCount} days before`);
    await shoot(phone, `trends-${dayCount}`);
    await phone.text('1 very low, 5 great').scrollIntoViewIfNeeded();
    await shoot(phone, `trends-${dayCount}-end`);
  });
}

test('trends of an empty diary', async ({ phone }) => {
  await phone.open();
  await phone.tap('Trends');
  await shoot(phone, 'trends-empty');
});

test('trends with gaps', async ({ phone }) => {
  await phone.open({
    settings: { volumeUnit: 'flOz' },
    entries: [
      meal('2027-01-02T13:00', ['garlic']),
      symptom('2027-01-03T02:00', 10, 'diarrhoea urgency'),
      mood('2027-01-03T09:00', 1, 5),
      water('2027-01-05T09:00', 2000),
      mood('2027-01-05T09:00', 5, 1),
    ],
    noSymptomDays: ['2027-01-05'],
  });
  await phone.tap('Trends');
  await shoot(phone, 'trends-gaps');
});
