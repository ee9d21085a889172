import { expect, test } from '../support/browserTest';
import {
  createGarlicDiary,
  createLoggedDays,
  createMeals,
  createReactions,
  getTime,
  listDays,
} from '../support/triggerDiaries';

const PREMIUM = { switches: { premium: 'premium' }, now: getTime(10, 22) };

test('check 4: six logged days show "Calibrating: 6/7 days" and no candidates', async ({
  phone,
}) => {
  const meals = createMeals([1, 2, 3, 4, 5], 19, ['garlic']);
  await phone.open({
    ...PREMIUM,
    entries: [...createLoggedDays(6), ...meals, ...createReactions(meals.slice(0, 4), 20)],
  });
  await phone.tap('Insights');
  await phone.sees('Calibrating: 6/7 days', 'Not learned yet');
  await phone.doesNotSee(/garlic/i);
});

test('a free user sees the calibration count', async ({ phone }) => {
  await phone.open({ entries: createLoggedDays(6) });
  await phone.tap('Insights');
  await phone.sees('Calibrating: 6/7 days');
});

test('check 5: garlic is listed with high confidence and bloating linked', async ({ phone }) => {
  await phone.open({ ...PREMIUM, entries: createGarlicDiary() });
  await phone.tap('Insights');
  await expect(phone.control('Garlic High confidence')).toContainText(
    'Bloating followed about 20 h later: 4 of 5 times, and not at those hours otherwise.'
  );
});

test('check 5: daily garlic is listed, and rice eaten every day is folded away', async ({
  phone,
}) => {
  const garlicMeals = createMeals([1, 2, 3, 4, 5], 19, ['garlic']);
  const riceMeals = createMeals(listDays(7), 19, ['rice']);
  await phone.open({
    ...PREMIUM,
    entries: [...garlicMeals, ...riceMeals, ...createReactions(garlicMeals.slice(0, 4), 20)],
  });
  await phone.tap('Insights');
  await expect(phone.control('Garlic High confidence')).toBeVisible();
  await phone.doesNotSee(/rice/i);
  await phone.tap('No clear link');
  await expect(phone.control(/rice In 7 meals/i)).toBeVisible();
});

test('the locked preview contains no result', async ({ phone }) => {
  await phone.open({ entries: createGarlicDiary() });
  await phone.tap('Insights');
  await phone.sees('An example, not your result');
  await phone.doesNotSee(/garlic|bloating|confidence|\d h/i);
});

test('the detail page shows the FODMAP groups and the outcome of each meal', async ({ phone }) => {
  await phone.open({ ...PREMIUM, entries: createGarlicDiary() });
  await phone.tap('Insights', 'Garlic High confidence');
  await phone.sees('Fructans', 'No bloating followed');
  await expect(phone.text('Bloating 20 h later')).toHaveCount(4);
});

test('"Test it" opens the challenge plan for the ingredient', async ({ phone, page }) => {
  await phone.open({ ...PREMIUM, entries: createGarlicDiary() });
  await phone.tap('Insights', 'Garlic High confidence', 'Test it');
  await expect(page.locator('[aria-modal="true"]').last()).toContainText('Garlic');
});

test('a gluten food has no "Test it" with coeliac disease', async ({ phone }) => {
  const entries = createGarlicDiary(['wheat bread']);
  await phone.open({ ...PREMIUM, entries, settings: { conditions: ['coeliac'] } });
  await phone.tap('Insights', 'Wheat bread High confidence');
  await phone.sees('No test for this food');
  await expect(phone.control('Test it')).toHaveCount(0);
});

test('a challenge that is not tolerated marks the candidate as confirmed', async ({ phone }) => {
  await phone.open({ ...PREMIUM, entries: createGarlicDiary() });
  await phone.tap('Insights', 'Garlic High confidence', 'Test it');
  await phone.sees('Your three-day plan');
  await phone.tap('Start and log day 1');
  await phone.doesNotSee('Your three-day plan');
  await phone.tap('Back', 'Back', 'Today');
  await phone.returnAt(getTime(11, 18));
  await phone.tap('Log symptom', 'Bloating', 'Severity 7', 'Save symptom', 'Got it');
  await phone.doesNotSee('View the challenge');
  await phone.tap('Insights');
  await phone.sees('Confirmed by a challenge');
});

test('expiry locks an open detail page', async ({ phone }) => {
  await phone.open({ ...PREMIUM, entries: createGarlicDiary() });
  await phone.tap('Insights', 'Garlic High confidence');
  await phone.sees('Test it');
  await phone.setSwitches({ premium: 'expired' });
  await phone.sees('Part of Premium');
  await phone.doesNotSee(/garlic/i);
});

test('an opened symptom shows its most likely meal, which is not the latest one', async ({
  phone,
}) => {
  const entries = [...createGarlicDiary(), ...createMeals([8], 13, ['rice'], 'Lunch')];
  await phone.open({ ...PREMIUM, entries, now: getTime(8, 18) });
  await phone.tap('Bloating');
  await expect(phone.control('Dinner Yesterday')).toContainText('20 h before this symptom');
});

test('saving a fifth strong symptom updates the transit time in Insights', async ({ phone }) => {
  await phone.open({ ...PREMIUM, entries: createGarlicDiary(), now: getTime(10, 15) });
  await phone.tap('Insights');
  await phone.sees('Not learned yet');
  await phone.tap('Today', 'Log symptom', 'Bloating', 'Severity 6', 'Save symptom', 'Insights');
  await phone.sees('About 20 h, with a range of 8 to 32 h');
});
