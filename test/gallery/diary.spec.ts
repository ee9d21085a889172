import { test } from '../support/browserTest';
import { meal } from '../support/entries';
import { shoot } from '../support/shoot';

test('onboarding', async ({ phone }) => {
  await phone.open({ settings: { onboarded: false } });
  await shoot(phone, 'onboarding-1-welcome');
  await phone.tap('Get started', 'IBS');
  await shoot(phone, 'onboarding-2-conditions');
  await phone.tap('Continue');
  await shoot(phone, 'onboarding-3-health');
  await phone.tap('Skip for now');
  await shoot(phone, 'onboarding-4-reminders');
  await phone.tap('Skip for now');
  await shoot(phone, 'onboarding-5-water');
  await phone.tap('Start my diary');
  await phone.sees('Log your first meal');
  await shoot(phone, 'today-empty');
  await phone.tap('Log your first meal');
  await shoot(phone, 'meal-empty');
});

test('today', async ({ phone }) => {
  await phone.openSample();
  await phone.sees('Vitamin D');
  await phone.page.waitForTimeout(1500);
  await shoot(phone, 'today-full');
  await phone.tap('Wellness score');
  await shoot(phone, 'today-score');
  await phone.tap('Close', 'Add an entry');
  await shoot(phone, 'today-add');
});

test('today with long names and an open question', async ({ phone }) => {
  const name = 'Grandmother’s slow-cooked Sunday lamb with all the trimmings and extra gravy';
  await phone.open({
    settings: { conditions: ['coeliac'], volumeUnit: 'flOz' },
    entries: [
      meal('2027-01-06T13:00', ['rice']),
      meal('2027-01-07T13:00', ['wheat bread', 'garlic', 'onion', 'carrot'], name),
    ],
  });
  await phone.tap('No symptoms');
  await phone.sees('Any symptoms yesterday?', 'Take back');
  await shoot(phone, 'today-long-names');
});

test('meal form', async ({ phone }) => {
  await phone.openSample();
  await phone.tap('Log meal');
  await phone.sees('Recent foods');
  await shoot(phone, 'meal-new');
  await phone.field('Search foods').fill('pasta');
  await phone.sees('Gluten-free pasta');
  await shoot(phone, 'meal-search');
  await phone.tap('Clear the search', 'Start from Cheese sandwich');
  await shoot(phone, 'meal-filled');
  await phone.tap('Other time');
  await shoot(phone, 'meal-time');
  await phone.tap('Earlier');
  await shoot(phone, 'meal-day');
  await phone.tap('Close', 'Cancel');
  await shoot(phone, 'meal-discard');
});

test('other forms', async ({ phone }) => {
  await phone.openSample();
  await phone.tap('Log symptom', 'Bloating', 'Severity 4');
  await shoot(phone, 'form-symptom');
  await phone.tap('Cancel', 'Log water');
  await shoot(phone, 'form-water');
  await phone.tap('Cancel', 'Log supplement', 'Vitamin D');
  await shoot(phone, 'form-supplement');
  await phone.tap('Cancel', 'Log mood', 'Mood 4', 'Save mood');
  await shoot(phone, 'form-mood');
  await phone.tap('Cancel', 'Log stool', 'Type 6', 'Blood');
  await shoot(phone, 'form-stool');
  await phone.tap('Save stool');
  await phone.sees('Please seek care today');
  await shoot(phone, 'form-care-advice');
});

test('history', async ({ phone }) => {
  await phone.openSample();
  await phone.tap('History');
  await shoot(phone, 'history-this-month');
  await phone.tap('Previous month');
  await shoot(phone, 'history-full');
  await phone.tap('Sunday 27 Dec');
  await phone.page.waitForTimeout(1000);
  await shoot(phone, 'day-full');
  await phone.tap('Previous day');
  await shoot(phone, 'day-empty');
  await phone.tap('Back', 'Previous month', 'Previous month');
  await shoot(phone, 'history-empty');
});
