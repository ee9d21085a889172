import { expect, test } from '../support/browserTest';
import { meal, supplement, symptom, water } from '../support/entries';

test('check 1: a fresh install reaches an empty Today with no score', async ({ phone, page }) => {
  await page.goto('/');
  await phone.tap('Get started', 'IBS', 'Continue', 'Skip for now');
  await phone.sees('A few gentle reminders');
  await phone.tap('Skip for now');
  await phone.field('Amount of water').fill('2,500');
  await phone.tap('Start my diary');

  await phone.sees('Log your first meal', /^—$/, 'Water 0 of 2.5 L');
  await phone.seesScore(null);
});

test('check 2: 1000 ml and a type 4 stool score 90, also after a reload', async ({
  phone,
  page,
}) => {
  await phone.open();
  await phone.tap('Log water');
  await phone.field('Amount of water').fill('1000');
  await phone.tap('Save water', 'Log stool', 'Type 4', 'Save stool');
  await phone.seesScore(90);

  await page.reload();
  await phone.seesScore(90);
  await phone.tap('Wellness score');
  await phone.sees('1,000 ml of 2,000 ml', '100 − 10');
});

test('check 3: deleting a symptom rescores the day, and Undo brings it back', async ({ phone }) => {
  await phone.open({ entries: [symptom('2027-01-07T09:00', 7)] });
  await phone.seesScore(66);
  await phone.tap('Bloating', 'Delete symptom');
  await phone.seesScore(null);
  await phone.doesNotSee('7 of 10');

  await phone.tap('Undo');
  await phone.seesScore(66);
});

test('check 12: a skipped day resets the streak, and filling it in repairs it', async ({
  phone,
  page,
}) => {
  const streak = page.getByRole('img', { name: /^Streak/ });
  await phone.open({ entries: [water('2027-01-06T09:00'), water('2027-01-07T09:00')] });
  await expect(streak).toHaveAccessibleName('Streak: 2 days');
  await phone.returnAt('2027-01-09T10:00:00Z');
  await expect(streak).toHaveAccessibleName('Streak: 0 days');
  await phone.tap('Add 250 ml');
  await expect(streak).toHaveAccessibleName('Streak: 1 day');

  await phone.tap('History', 'Friday 8 Jan, nothing logged', 'Log water', 'Save water');
  await phone.seesScore(83);
  await phone.tap('Back');
  await expect(phone.control('Friday 8 Jan, score 83')).toBeVisible();
  await phone.tap('Back');
  await expect(streak).toHaveAccessibleName('Streak: 4 days');
});

test('everyday entries take the fewest taps', async ({ phone }) => {
  await phone.open({
    entries: [
      meal('2027-01-05T14:30', ['salmon', 'rice', 'carrot', 'egg'], 'Rice bowl'),
      supplement('2027-01-05T08:00'),
    ],
  });
  const jobs = [
    { most: 1, taps: ['Add 250 ml'], row: '15:00 · 250 ml' },
    { most: 1, taps: ['No symptoms'], row: 'Take back' },
    { most: 1, taps: ['Repeat Rice bowl'], row: '15:00 · Salmon, rice and 2 more' },
    { most: 3, taps: ['Log stool', 'Type 3', 'Save stool'], row: 'Stool logged' },
    { most: 3, taps: ['Log supplement', 'Vitamin D', 'Save supplement'], row: '15:00 · 25 µg' },
    { most: 4, taps: ['Log symptom', 'Gas', 'Severity 3', 'Save symptom'], row: '3 of 10' },
    { most: 4, taps: ['Log mood', 'Mood 4', 'Stress 1', 'Save mood'], row: '15:00 · Calm' },
    {
      most: 5,
      taps: ['Log meal', 'Egg', 'Rice', 'Carrot', 'Save meal'],
      row: 'Egg, rice and carrot logged',
    },
  ];
  for (const { most, taps, row } of jobs) {
    phone.taps = 0;
    await phone.tap(...taps);
    await phone.sees(row);
    expect(phone.taps).toBe(most);
  }
});

test('a one-tap entry can be undone, and "No symptoms" taken back', async ({ phone }) => {
  await phone.open({ entries: [meal('2027-01-05T14:30', ['garlic'], 'Garlic soup')] });
  await phone.tap('Repeat Garlic soup');
  await phone.seesScore(75);
  await phone.tap('Undo');
  await phone.seesScore(null);
  await phone.tap('No symptoms');
  await phone.seesScore(80);
  await phone.tap('Take back');
  await phone.seesScore(null);
});

test('left open overnight, Today moves to the new day by itself', async ({ phone, page }) => {
  await phone.open({ now: '2027-01-08T23:00:00Z', entries: [water('2027-01-08T22:00', 500)] });
  await phone.sees('Friday 8 Jan');
  await page.clock.setFixedTime('2027-01-09T08:00:00Z');
  await page.clock.fastForward('01:00');
  await phone.sees('Saturday 9 Jan');
  await phone.tap('Add 250 ml');
  await phone.sees('Water 0.25 of 2 L');
});

test('a night shift stays in one day', async ({ phone }) => {
  await phone.open({
    now: '2027-01-05T02:30:00Z',
    settings: { dayStartHour: 8 },
    entries: [water('2027-01-04T23:00', 500), water('2027-01-05T02:00', 500)],
  });
  await phone.sees('Monday 4 Jan', 'Water 1 of 2 L');
});

test('Today asks once about a day of meals with no word on symptoms', async ({ phone, page }) => {
  await phone.open({ entries: [meal('2027-01-06T13:00'), meal('2027-01-07T13:00')] });
  await phone.sees('Any symptoms yesterday?');
  await phone.tap('Skip');
  await phone.doesNotSee('Any symptoms yesterday?');
  await page.reload();
  await phone.seesScore(80);
  await phone.doesNotSee('Any symptoms yesterday?');

  await phone.returnAt('2027-01-08T09:00:00Z');
  await phone.tap('None', 'History', 'Thursday 7 Jan');
  await phone.sees('Take back');
});

test.describe('after flying from Auckland to Kathmandu', () => {
  test.use({ timezoneId: 'Asia/Kathmandu' });

  test('a meal keeps its date and time, and is corrected on its own clock', async ({ phone }) => {
    await phone.open({
      now: '2027-05-28T06:00:00Z',
      entries: [meal('2027-05-27T05:00+12:00', ['oats'], 'Porridge')],
    });
    await phone.tap('History', 'Thursday 27 May, score 80');
    await phone.sees('05:00 · Oats');
    await phone.tap('Porridge', 'Yesterday, 05:00', 'Hour 04', 'Done', 'Save meal');
    await phone.sees('04:00 · Oats');
  });
});

test('undoing a back-dated entry removes it from a day that was never opened', async ({
  phone,
}) => {
  await phone.open();
  await phone.tap('Log water', 'Other time', 'Earlier', '4 January', 'Done', 'Save water');
  await phone.tap('Undo', 'History', 'Monday 4 Jan, nothing logged');
  await phone.sees('Nothing logged on this day');
});
