import { test } from '../support/browserTest';
import { shoot } from '../support/shoot';

const LONG_NAME = 'Grandmother’s slow-cooked Sunday ketjap with extra tamarind and lime leaves';

test('Foods tab', async ({ phone }) => {
  await phone.open({ settings: { conditions: ['coeliac', 'gerd'] } });
  await phone.tap('Foods');
  await shoot(phone, 'foods-browse');
  await phone.tap('Fructans');
  await shoot(phone, 'foods-filtered');
  await phone.tap('All', 'Bread and grains');
  await shoot(phone, 'foods-category');
  await phone.tap('Back', 'Alcohol');
  await shoot(phone, 'foods-alcohol');
  await phone.field('Search foods').fill('pasta');
  await shoot(phone, 'foods-search');
  await phone.field('Search foods').fill('xyzzy');
  await shoot(phone, 'foods-search-empty');
});

test('food and dish details', async ({ phone }) => {
  await phone.open({ settings: { conditions: ['coeliac', 'gerd'] } });
  await phone.tap('Foods');
  for (const name of ['Garlic', 'Lager', 'Salmon', 'Jackfruit', 'Lasagne']) {
    await phone.field('Search foods').fill(name);
    await phone.tap(name);
    await shoot(phone, `food-detail-${name.toLowerCase()}`);
    await phone.tap('Back');
  }
});

test('own foods', async ({ phone }) => {
  await phone.open();
  await phone.tap('Foods', 'Your foods');
  await shoot(phone, 'foods-own-empty');
  await phone.tap('Add a food', 'High', 'Fructans');
  await phone.field('Food name').fill(LONG_NAME);
  await shoot(phone, 'foods-own-add');
  await phone.tap('Save food');
  await shoot(phone, 'foods-own');
  await phone.tap('Grandmother');
  await shoot(phone, 'food-detail-own');
});

test('meal form with a dish and an own food', async ({ phone }) => {
  await phone.openSample({ settings: { conditions: ['coeliac', 'gerd'] } });
  await phone.tap('Log meal');
  await phone.field('Search foods').fill('ketjap');
  await shoot(phone, 'meal-search-own-food');
  await phone.tap('Add “ketjap”');
  await shoot(phone, 'meal-own-food');
  await phone.field('Search foods').fill('lasagne');
  await phone.tap('Lasagne Dish');
  await shoot(phone, 'meal-dish');
});
