import { test } from '../support/browserTest';
import { shoot } from '../support/shoot';
import { createGarlicDiary } from '../support/triggerDiaries';

const switches = { premium: 'premium' };

test('a challenge from start to result', async ({ phone }) => {
  await phone.openSample({ switches });
  await phone.tap('More', 'Reintroduction');
  await phone.sees('Your suspects');
  await shoot(phone, 'challenge-picker');
  await phone.tap('Garlic');
  await shoot(phone, 'challenge-plan');
  await phone.tap('I’ll have it later');
  await shoot(phone, 'challenge-planned');
  await phone.tap('I’ve had it');
  await shoot(phone, 'challenge-check-in');
  await phone.tap('No symptoms');
  await shoot(phone, 'challenge-waiting');
  await phone.returnAt('2027-01-09T15:00Z');
  await shoot(phone, 'challenge-missed-day');
  await phone.tap('I had it on Friday', 'No symptoms', 'I’ve had it', 'Log a symptom');
  await phone.tap('Bloating', 'Severity 4', 'Save symptom');
  await phone.sees('Partly tolerated');
  await phone.doesNotSee('Bloating logged');
  await shoot(phone, 'challenge-result');
  await phone.returnAt('2027-01-11T18:00Z');
  await shoot(phone, 'challenge-washout');
  await phone.returnAt('2027-01-14T15:00Z');
  await phone.sees('Past challenges');
  await shoot(phone, 'challenge-history');
  await phone.field('Search for a food').fill('garl');
  await shoot(phone, 'challenge-search');
  await phone.field('Search for a food').fill('qqqq');
  await shoot(phone, 'challenge-no-match');
  await phone.tap('Clear the search', /^Garlic Partly tolerated/);
  await shoot(phone, 'challenge-past');
});

test('a challenge on Today', async ({ phone }) => {
  await phone.open({ switches });
  await phone.tap('More', 'Reintroduction', 'Milk', 'Start and log');
  await phone.sees('Day 1 check-in');
  await phone.tap('Back');
  await shoot(phone, 'challenge-more');
  await phone.tap('Today');
  await shoot(phone, 'challenge-today');
  await phone.tap('Log symptom', 'Pain', 'Severity 7', 'Save symptom');
  await phone.sees('Milk challenge ended');
  await shoot(phone, 'challenge-ended');
  await phone.tap('View the challenge');
  await shoot(phone, 'challenge-not-tolerated');
});

test('a barred food and an abandoned challenge', async ({ phone }) => {
  await phone.open({ switches, settings: { conditions: ['coeliac'] } });
  await phone.tap('More', 'Reintroduction');
  await phone.field('Search for a food').fill('wheat bread');
  await phone.tap('Wheat bread');
  await shoot(phone, 'challenge-gluten');
  await phone.tap('Choose another food', 'Clear the search', 'Chickpeas', 'Start and log');
  await phone.sees('Day 1 check-in');
  await phone.tap('Abandon this challenge');
  await shoot(phone, 'challenge-abandon');
  await phone.tap('Abandon');
  await shoot(phone, 'challenge-abandoned');
});

test('a suspect with a long name that is in no food table', async ({ phone }) => {
  const label = 'Grandma’s slow-fermented Worcestershire and tamarind chutney';
  const entries = createGarlicDiary([{ label, grams: 30, fodmapGroups: [], level: 'unknown' }]);
  await phone.open({ switches, entries, settings: { conditions: ['coeliac'] } });
  await phone.tap('More', 'Reintroduction', 'Grandma');
  await shoot(phone, 'challenge-long-name-plan');
  await phone.tap('Start and log');
  await phone.sees('Day 1 check-in');
  await shoot(phone, 'challenge-long-name');
});
