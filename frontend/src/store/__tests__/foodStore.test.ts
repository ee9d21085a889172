import { itemOf } from '@/rules/mealItems';
import { ownFood } from '@/rules/ownFoods';
import { replaceFoodTable } from '@/services/database/foodRepository';
import { DISHES, FOODS } from '@tumwell/common/foods/table';
import { meal } from '@tumwell/test/support/entries';
import { testPorts } from '@tumwell/test/support/testPorts';

import { type Core, openCore } from '../core';
import { openFoodStore } from '../foodStore';

async function openTestStore() {
  const core = await openCore(testPorts());
  const store = await openFoodStore(core);
  return { ...core, getState: store.getState };
}

async function readStoredIds({ db }: Core, table: string) {
  const rows = await db.read((sql) =>
    sql.all<{ id: string }>(`SELECT id FROM ${table} ORDER BY rowid`)
  );
  return rows.map((row) => row.id);
}

test('opening the store does not wait for seeding', async () => {
  expect(await readStoredIds(await openTestStore(), 'foods')).toEqual([]);
});

test.each([
  ['foods', FOODS],
  ['dishes', DISHES],
])('the first foreground event seeds the %s into SQLite', async (table, records) => {
  const app = await openTestStore();
  await app.lifecycle.foreground.emit();
  expect(await readStoredIds(app, table)).toEqual(records.map(({ id }) => id));
});

test('a stored table with another checksum is replaced', async () => {
  const app = await openTestStore();
  const outdatedTable = { foods: [ownFood('retired food')], dishes: [] };
  await app.db.write([], (sql) => replaceFoodTable(sql, 'outdated', outdatedTable));
  await app.lifecycle.foreground.emit();
  expect(await readStoredIds(app, 'foods')).toHaveLength(FOODS.length);
});

test('seeding keeps own foods', async () => {
  const app = await openTestStore();
  const { id } = await app.getState().addOwnFood('ketjap');
  await app.lifecycle.foreground.emit();
  expect(await readStoredIds(app, 'own_foods')).toEqual([id]);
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
