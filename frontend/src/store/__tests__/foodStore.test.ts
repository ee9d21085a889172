import { itemOf } from '@/rules/mealItems';
import { ownFood } from '@/rules/ownFoods';
import { replaceFoodTable, selectFoodTable } from '@/services/database/foodRepository';
import { DISHES, FOODS, TABLE_CHECKSUM } from '@tumwell/common/foods/table';
import { meal } from '@tumwell/test/support/entries';
import { testPorts } from '@tumwell/test/support/testPorts';

import { openCore } from '../core';
import { openFoodStore } from '../foodStore';

async function openTestStore(ports = testPorts()) {
  const core = await openCore(ports);
  const store = await openFoodStore(core);
  return { ...core, getState: store.getState };
}

test('the first start seeds the bundled table into SQLite', async () => {
  const { db } = await openTestStore();
  const table = await db.read((sql) => selectFoodTable(sql, TABLE_CHECKSUM));
  expect(table).toEqual({ foods: FOODS, dishes: DISHES });
});

test('a stored table with another checksum is replaced, and own foods are kept', async () => {
  const ports = testPorts();
  const { db, getState } = await openTestStore(ports);
  const ketjap = await getState().addOwnFood('ketjap');
  await db.write([], (sql) => replaceFoodTable(sql, 'outdated', { foods: [], dishes: [] }));

  const restarted = await openTestStore(ports);
  expect(restarted.getState().foods).toEqual([ketjap, ...FOODS]);
});

test('an own food is of unknown level by default', async () => {
  const { getState } = await openTestStore();
  expect(itemOf(await getState().addOwnFood('ketjap')).level).toBe('unknown');
});

test('an own food is still found after its meal is deleted', async () => {
  const { diary, getState } = await openTestStore();
  const ketjap = await getState().addOwnFood('ketjap');
  const dinner = meal('2027-01-06T19:00', [itemOf(ketjap)]);
  await diary.save(dinner);
  await diary.remove(dinner);
  expect(getState().search('ketj')[0]).toEqual({ kind: 'food', food: ketjap });
});

test('adding a name that differs only in case and spacing returns the existing food', async () => {
  const { getState } = await openTestStore();
  const original = await getState().addOwnFood('Ketjap manis', { ownLevel: 'high' });
  expect(await getState().addOwnFood(' ketjap  MANIS')).toEqual(original);
});

test('editing an own food does not re-rate saved meals', async () => {
  const { diary, getState } = await openTestStore();
  const dinner = meal('2027-01-06T19:00', [itemOf(await getState().addOwnFood('ketjap'))]);
  await diary.save(dinner);
  await getState().saveOwnFood(ownFood('ketjap', { ownLevel: 'high' }));
  expect(await diary.readLatest('meal', 1)).toEqual([dinner]);
});

test('a removed own food is no longer found', async () => {
  const { getState } = await openTestStore();
  const { id } = await getState().addOwnFood('xyzzy');
  await getState().removeOwnFood(id);
  expect(getState().search('xyzzy')).toEqual([]);
});
