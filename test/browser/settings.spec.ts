import { expect, test } from '../support/browserTest';
import { meal, water } from '../support/entries';

test('a goal of 83.2 fl oz and a drink of 16 are 2,461 ml and 473 ml, and score 84', async ({
  phone,
}) => {
  await phone.open();
  await phone.tap('More', 'Settings', 'fl oz');
  await phone.sees('67.6 fl oz a day');
  await phone.tap('Water goal');
  await phone.field('Amount of water').fill('83.2');
  await phone.tap('Save');
  await phone.sees('83.2 fl oz a day');
  await phone.tap('Back', 'Today', 'Log water', '16 fl oz', 'Save');
  await phone.seesScore(84);

  await phone.tap('More', 'Settings', 'ml');
  await phone.sees('2,461 ml a day');
  await phone.tap('Back', 'Today');
  await phone.sees('473 ml');
});

test('the water goal field rejects "2" and reads "2,000" as 2000 ml', async ({ phone }) => {
  await phone.open({ settings: { waterGoalMl: 1500 } });
  await phone.tap('More', 'Settings', 'Water goal');
  await phone.field('Amount of water').fill('2');
  await phone.tap('Save');
  await phone.sees('Enter a goal from 250 to 10,000 ml');

  await phone.field('Amount of water').fill('2,000');
  await phone.tap('Save');
  await phone.sees('2,000 ml a day');
});

test('changing the day start to 08:00 regroups a night shift into one day', async ({ phone }) => {
  const entries = [water('2027-01-04T23:00', 500), water('2027-01-05T02:00', 500)];
  await phone.open({ entries, now: '2027-01-05T03:00:00Z' });
  await phone.tap('More', 'Settings', 'Day starts at', '08:00', 'Save');
  await phone.sees('1 day logged');
  await phone.tap('Back', 'Today');
  await phone.sees('Monday 4 Jan');
  await phone.seesScore(90);
});

test('selecting coeliac disease marks gluten in stored meals', async ({ phone }) => {
  await phone.open({ entries: [meal('2027-01-07T08:00', ['wheat bread'], 'Toast')] });
  await phone.tap('More', 'Settings', 'Conditions', 'Coeliac disease', 'Save');
  await phone.doesNotSee('Choose any that apply');
  await phone.tap('Back', 'Today');
  await phone.sees('Gluten');
});

test('the dark appearance applies immediately', async ({ phone }) => {
  await phone.open();
  await phone.tap('More', 'Settings', 'Dark');
  await expect(phone.text('About you')).toHaveCSS('color', 'rgb(255, 255, 255)');
});
