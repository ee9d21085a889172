import type { Condition } from '@/types/settings';

import { expect, test } from '../support/browserTest';
import { meal } from '../support/entries';
import type { Phone } from '../support/phone';

async function openFoodsTab(phone: Phone, conditions: Condition[] = []) {
  await phone.open({ settings: { conditions } });
  await phone.tap('Foods');
}

async function openDetail(phone: Phone, name: string, conditions: Condition[] = []) {
  await openFoodsTab(phone, conditions);
  await phone.field('Search foods').fill(name);
  await phone.tap(name);
}

async function searchInMealForm(phone: Phone, query: string) {
  await phone.tap('Log meal');
  await phone.field('Search foods').fill(query);
}

async function addOwnFood(phone: Phone, name: string) {
  await phone.tap('Your foods', 'Add a food');
  await phone.field('Food name').fill(name);
  await phone.tap('Save food');
}

test('a group filter lists only the foods of that group', async ({ phone }) => {
  await openFoodsTab(phone);
  await phone.tap('Lactose');
  await expect(phone.control('Milk 1 glass')).toBeVisible();
  await expect(phone.control('Garlic')).toHaveCount(0);
});

test('a filter that hides every match can be cleared', async ({ phone }) => {
  await openFoodsTab(phone);
  await phone.tap('Lactose');
  await phone.field('Search foods').fill('zucchini');
  await phone.tap('Clear the filter');
  await phone.sees('Courgette (zucchini)');
});

test('the Alcohol tab gives each drink’s gut impact', async ({ phone }) => {
  await openFoodsTab(phone);
  await phone.tap('Alcohol');
  await expect(phone.control('Lager')).toContainText('The bubbles can bloat');
});

for (const [condition, expectedTag, otherTag] of [
  ['coeliac', 'Gluten', 'Fizzy'],
  ['gerd', 'Fizzy', 'Gluten'],
] as const) {
  test(`with ${condition}, lager is marked ${expectedTag} only`, async ({ phone }) => {
    await openFoodsTab(phone, [condition]);
    await phone.tap('Alcohol');
    await expect(phone.control('Lager')).toContainText(expectedTag);
    await expect(phone.control('Lager')).not.toContainText(otherTag);
  });
}

test('the detail screen’s level follows the portion', async ({ phone, page }) => {
  await openDetail(phone, 'Garlic');
  await expect(page.getByRole('img', { name: /^3\sg is high/ })).toBeVisible();
  await phone.tap('Less Garlic');
  await expect(page.getByRole('img', { name: /^1.5\sg is moderate/ })).toBeVisible();
});

test('"Log this" starts a meal with the chosen portion', async ({ phone }) => {
  await openDetail(phone, 'Garlic');
  await phone.tap('More Garlic', 'Log this', 'Save meal', 'Back', 'Today', 'Garlic 15:00');
  await expect(phone.field('Amount of Garlic')).toHaveValue('4.5');
});

test('a dish’s detail screen shows its hidden ingredients', async ({ phone }) => {
  await openDetail(phone, 'Marinara sauce');
  await expect(phone.control('Garlic 1 clove')).toContainText('High');
});

test('an own food’s level can be edited', async ({ phone }) => {
  await openFoodsTab(phone);
  await addOwnFood(phone, 'Ketjap');
  await phone.doesNotSee('Save food');
  await phone.tap('Ketjap', 'Edit this food', 'Moderate', 'Save food');
  await phone.doesNotSee('Save food');
  await phone.sees('Moderate');
});

test('a second own food with the same name is refused', async ({ phone }) => {
  await openFoodsTab(phone);
  await addOwnFood(phone, 'Ketjap');
  await phone.doesNotSee('Save food');
  await addOwnFood(phone, 'ketjap ');
  await phone.sees('You already have a food with this name.');
});

test('an own food can be removed', async ({ phone }) => {
  await openFoodsTab(phone);
  await addOwnFood(phone, 'Ketjap');
  await phone.doesNotSee('Save food');
  await phone.tap('Ketjap', 'Remove from your foods', 'Remove');
  await phone.sees('No foods of your own yet');
});

test('an own food rated in the meal form counts towards the score', async ({ phone }) => {
  await phone.open();
  await searchInMealForm(phone, 'ketjap');
  await phone.tap('Add “ketjap”', 'Set level', 'High', 'Save food');
  await phone.doesNotSee('Save food');
  await phone.tap('Save meal');
  await phone.seesScore(75);
});

test('the search text is kept when an own food cannot be saved', async ({ phone }) => {
  await phone.open();
  await searchInMealForm(phone, 'ketjap');
  await phone.setSwitches({ storage: 'full' });
  await phone.tap('Add “ketjap”');
  await phone.sees('That could not be saved');
  await expect(phone.field('Search foods')).toHaveValue('ketjap');
});

test('an amount typed in the meal search becomes the item’s amount', async ({ phone }) => {
  await phone.open();
  await searchInMealForm(phone, '3 eggs');
  await phone.tap('Egg 3 eggs');
  await expect(phone.field('Amount of Egg')).toHaveValue('165');
});

test('a recently logged food is the first search result', async ({ phone }) => {
  await phone.open({ entries: [meal('2027-01-06T08:00', ['oat milk'])] });
  await searchInMealForm(phone, 'milk');
  await expect(phone.control(/glass/).first()).toContainText('Oat milk');
});
