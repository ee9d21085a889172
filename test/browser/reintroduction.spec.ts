import { expect, test } from '../support/browserTest';
import type { Phone } from '../support/phone';
import { createGarlicDiary } from '../support/triggerDiaries';

const switches = { premium: 'premium' };

/** Logs the first portion on Thursday 7 January 2027 at 15:00. */
async function startMilkChallenge(phone: Phone) {
  await phone.open({ switches });
  await phone.tap('More', 'Reintroduction', 'Milk', 'Start and log day 1');
  await phone.sees('Day 1 check-in');
}

async function completeWithoutSymptoms(phone: Phone) {
  await phone.tap('No symptoms');
  await phone.sees('Day 1 done');
  await phone.returnAt('2027-01-08T15:00Z');
  await phone.tap('I’ve had it', 'No symptoms');
  await phone.sees('Day 2 done');
  await phone.returnAt('2027-01-09T15:00Z');
  await phone.tap('I’ve had it', 'No symptoms');
  await phone.sees(/^Tolerated$/, /You tolerated 200\sml/);
}

test('check 8: severity 7 on day 1 ends the challenge and starts the washout', async ({
  phone,
}) => {
  await startMilkChallenge(phone);
  await phone.tap('Back', 'Today', 'Log symptom', 'Pain', 'Severity 7', 'Save symptom');
  await phone.sees('Milk challenge ended', /^Not tolerated$/, /^Washout: 3 days left$/);
});

test('deleting a mistyped severity 7 reopens the challenge', async ({ phone }) => {
  await startMilkChallenge(phone);
  await phone.tap('Log a symptom', 'Pain', 'Severity 7', 'Save symptom');
  await phone.sees('Not tolerated');
  await phone.tap('Pain', 'Delete symptom');
  await phone.sees('Day 1 check-in');
  await phone.doesNotSee('Washout');
});

test('a symptom within 48 h of the last portion revises the result', async ({ phone }) => {
  await startMilkChallenge(phone);
  await completeWithoutSymptoms(phone);
  await phone.sees('Symptoms until Monday at 15:00 still count');
  await phone.returnAt('2027-01-11T14:00Z');
  await phone.sees('Washout: 1 day left');
  await phone.tap('Back', 'Today', 'Log symptom', 'Gas', 'Severity 4', 'Save symptom');
  await phone.sees('Milk: result changed', /^Partly tolerated$/, /You tolerated 100\sml/);
});

test('an abandoned challenge is listed as past after its washout', async ({ phone }) => {
  await startMilkChallenge(phone);
  await phone.tap('Abandon this challenge', /^Abandon$/);
  await phone.sees('Washout: 3 days left');
  await phone.returnAt('2027-01-11T00:00Z');
  await phone.tap('Milk Abandoned');
  await phone.sees('You stopped this challenge');
});

test('a late check-in dates its symptom after the portion', async ({ phone, page }) => {
  await startMilkChallenge(phone);
  await phone.returnAt('2027-01-10T08:00Z');
  await phone.tap('Log a symptom', 'Gas', 'Severity 2', 'Save symptom');
  await expect(page.getByRole('img', { name: /^Day 1, .*, symptoms followed$/ })).toBeVisible();
});

test('the portion of a missed day can be logged afterwards', async ({ phone }) => {
  await startMilkChallenge(phone);
  await phone.tap('No symptoms');
  await phone.sees('Day 1 done');
  await phone.returnAt('2027-01-09T09:00Z');
  await phone.tap('I had it on Friday');
  await phone.sees('Day 2 · Fri 8 Jan');
});

test('the picker lists suspects first', async ({ phone, page }) => {
  await phone.open({ switches, entries: createGarlicDiary() });
  await phone.tap('More', 'Reintroduction');
  const foodRows = page.getByRole('button', { name: /^(Garlic|Milk|Honey)/ });
  await expect(foodRows.first()).toHaveAccessibleName('Garlic High confidence · Bloating');
});

test('a gluten food is barred with coeliac disease, with the reason', async ({ phone }) => {
  await phone.open({ switches, settings: { conditions: ['coeliac'] } });
  await phone.tap('More', 'Reintroduction');
  await phone.field('Search for a food').fill('wheat bread');
  await phone.tap('Wheat bread');
  await phone.sees('gluten harms the gut even when you feel fine');
  await expect(phone.control('Start and log day 1')).toHaveCount(0);
});

test('"Test it" explains that another challenge is still running', async ({ phone }) => {
  await phone.open({ switches, entries: createGarlicDiary() });
  await phone.tap('More', 'Reintroduction', 'Milk', 'Start and log day 1');
  await phone.sees('Day 1 check-in');
  await phone.tap('Back', 'Insights', 'Triggers', 'Garlic', 'Test it');
  await phone.sees('One challenge at a time');
});
