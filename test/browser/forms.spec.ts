import { expect, test } from '../support/browserTest';
import { meal, water } from '../support/entries';

test('a meal takes typed grams, shows the live level, and names itself', async ({ phone }) => {
  await phone.open();
  await phone.tap('Log your first meal');
  await phone.field('Search foods').fill('garlic');
  await phone.tap(/^Garlic 1 clove/);
  await phone.sees(/^High$/);
  await phone.field('Amount of Garlic').fill('1,5');
  await phone.sees(/^Moderate$/);
  await phone.tap('Save meal');
  await phone.seesScore(80);
  await phone.tap(/^Garlic 15:00/);
  await expect(phone.field('Amount of Garlic')).toHaveValue('1.5');
});

test('a dish opens into its ingredients', async ({ phone }) => {
  await phone.open();
  await phone.tap('Log meal');
  await phone.field('Search foods').fill('lasagne');
  await phone.tap(/^Lasagne Dish/);
  await expect(phone.field('Name')).toHaveValue('Lasagne');
  await expect(phone.field('Amount of Onion')).toBeVisible();
});

test('repeating a soup without its onion leaves the first one as it was', async ({ phone }) => {
  await phone.open({ entries: [meal('2027-01-04T13:00', ['carrot', 'onion'], 'Soup')] });
  await phone.tap('Log meal', 'Start from Soup', 'Remove Onion', 'Save meal');
  await phone.seesScore(80);
  await phone.tap('History', 'Monday 4 Jan, score 75');
  await phone.sees('Carrot and onion');
});

test('a meal needs only a name, and leaving a half-filled one asks first', async ({ phone }) => {
  await phone.open();
  await phone.tap('Log meal', 'Save meal');
  await phone.sees('Give the meal a name, or add a food.');
  await phone.field('Name').fill('Canteen lunch');
  await phone.tap('Cancel', 'Keep editing', 'Save meal');
  await phone.sees('Canteen lunch logged', 'Unknown');

  await phone.tap('Log meal');
  await phone.field('Search foods').fill('rice');
  await phone.tap('Save meal');
  await phone.sees('This is not in the meal yet');
  await phone.tap('Cancel', 'Discard');
  await phone.seesScore(80);
});

test('bad input gets a message beside its field, and stays as typed', async ({ phone }) => {
  await phone.open();
  await phone.tap('Log water');
  await phone.field('Amount of water').fill('2500');
  await phone.tap('Save water');
  await phone.sees('Enter an amount from 1 to 2,000 ml');
  await expect(phone.field('Amount of water')).toHaveValue('2500');

  await phone.tap('500 ml', 'Other time', 'Today', 'Hour 18', 'Done', 'Save water');
  await phone.sees('That time has not come yet');
  await phone.tap('30 min ago', 'Save water');
  await phone.sees('14:30 · 500 ml');

  await phone.tap('Log symptom', 'Save symptom');
  await phone.sees('Choose a symptom.', 'Choose a severity from 1 to 10.');
});

test('at 00:20, the time 23:30 is yesterday evening', async ({ phone }) => {
  await phone.open({ now: '2027-01-07T00:20:00Z' });
  await phone.tap('Log water', 'Other time', 'Hour 23', ':30', 'Done');
  await phone.sees('Yesterday, 23:30');
  await phone.tap('Save water', 'History', 'Wednesday 6 Jan, score 83');
  await phone.sees('23:30 · 250 ml');
});

test('a double tap on Save makes one entry, and an edit can be undone', async ({ phone }) => {
  await phone.open();
  await phone.tap('Log water');
  await phone.control('Save water').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await phone.sees('Water 0.25 of 2 L');
  await phone.tap('Water 15:00', 'More water', 'Save water');
  await phone.sees('Water 0.3 of 2 L');
  await phone.tap('Undo');
  await phone.sees('Water 0.25 of 2 L');
});

test('blood, and a severity of 10, bring advice to see a clinician', async ({ phone }) => {
  await phone.open();
  await phone.tap('Log stool', 'Type 7', 'Blood', 'Save stool');
  await phone.sees('Please seek care today', 'vomiting blood');
  await phone.tap('I understand', 'Log symptom', 'Pain', 'Severity 10', 'Save symptom');
  await phone.sees('Please see a clinician');
  await phone.tap('I understand');
  await phone.seesScore(50);
});

test('a save that fails keeps the form and says so', async ({ phone }) => {
  await phone.open();
  await phone.tap('Log supplement');
  await phone.field('Supplement or medicine').fill('Peppermint oil');
  await phone.setSwitches({ storage: 'full' });
  await phone.tap('Save supplement');
  await phone.sees('That could not be saved');
  await phone.setSwitches({ storage: 'working' });
  await phone.tap('Save supplement');
  await expect(phone.control('Peppermint oil 15:00')).toHaveCount(1);
});

test('a read that fails at start-up is an error with Retry, never an empty diary', async ({
  phone,
  page,
}) => {
  await phone.open({ entries: Array.from({ length: 100 }, () => water('2027-01-07T09:00', 10)) });
  await page.goto('/?storage=unreadable');
  await phone.sees('Your diary could not be opened');
  await phone.setSwitches({ storage: 'working' });
  await phone.tap('Retry');
  await expect(phone.text('09:00 · 10 ml')).toHaveCount(100);
});
