import { insertPrograms, selectPrograms } from '@/services/database/programRepository';
import { noBilling } from '@tumwell/frontend/adapters/entitlements';
import { testPorts } from '@tumwell/test/support/testPorts';

import { openCore } from '../core';
import { openPremiumStore } from '../premiumStore';

const FREE = { premium: false, premiumExpires: null };
const TRIAL = { premium: true, premiumExpires: '2027-01-14T15:00:00.000Z' };
const EXPIRED = { ...TRIAL, premium: false };
const SUBSCRIBED = { premium: true, premiumExpires: null };

function createEntitlements(entitlement) {
  return {
    isOnSale: true,
    startTrial: jest.fn(),
    purchase: jest.fn(),
    restore: jest.fn(),
    current: jest.fn().mockResolvedValue(entitlement),
    onChange: jest.fn(),
  };
}

async function openStore(entitlements) {
  const core = await openCore(testPorts({ entitlements }));
  return { core, store: await openPremiumStore(core) };
}

test.each([
  { name: 'starts the trial', action: 'startTrial', before: FREE, after: TRIAL, expected: true },
  {
    name: 'replaces the trial',
    action: 'purchase',
    before: TRIAL,
    after: SUBSCRIBED,
    expected: true,
  },
  {
    name: 'is cancelled in the trial',
    action: 'purchase',
    before: TRIAL,
    after: TRIAL,
    expected: false,
  },
  { name: 'finds nothing', action: 'restore', before: FREE, after: FREE, expected: false },
  {
    name: 'finds an expired plan',
    action: 'restore',
    before: FREE,
    after: EXPIRED,
    expected: false,
  },
])('$action that $name resolves to $expected', async ({ action, before, after, expected }) => {
  const entitlements = createEntitlements(before);
  entitlements[action].mockImplementation(() => entitlements.current.mockResolvedValue(after));
  const { store } = await openStore(entitlements);
  expect(await store.getState().runBillingAction(action)).toBe(expected);
});

test('a billing failure is passed to the caller', async () => {
  const entitlements = createEntitlements(FREE);
  entitlements.purchase.mockRejectedValue(new Error('Billing unreachable'));
  const { store } = await openStore(entitlements);
  await expect(store.getState().runBillingAction('purchase')).rejects.toThrow(
    'Billing unreachable'
  );
});

test.each(['tick', 'foreground'])('expiry locks premium at the next %s', async (event) => {
  const entitlements = createEntitlements(EXPIRED);
  entitlements.current.mockResolvedValueOnce(TRIAL);
  const { core, store } = await openStore(entitlements);
  expect(store.getState().premium).toBe(true);
  await core.lifecycle[event].emit();
  expect(store.getState().premium).toBe(false);
});

test('expiry keeps premium data', async () => {
  const entitlements = createEntitlements(TRIAL);
  const { core } = await openStore(entitlements);
  const programs = [{ startDate: '2027-01-07', resumeDates: [] }];
  await core.db.write(['program'], (sql) => insertPrograms(sql, programs));
  entitlements.current.mockResolvedValue(EXPIRED);
  await core.lifecycle.tick.emit();
  expect(await core.db.read(selectPrograms)).toEqual(programs);
});

test('an unchanged entitlement does not notify subscribers', async () => {
  const { core, store } = await openStore(createEntitlements(TRIAL));
  const listener = jest.fn();
  store.subscribe(listener);
  await core.lifecycle.tick.emit();
  expect(listener).not.toHaveBeenCalled();
});

test('the store opens as free when current() rejects', async () => {
  const entitlements = createEntitlements(TRIAL);
  entitlements.current.mockRejectedValueOnce(new Error('Keychain locked'));
  const { store } = await openStore(entitlements);
  expect(store.getState()).toMatchObject(FREE);
});

test('the release adapter is free and not on sale', async () => {
  const { store } = await openStore(noBilling);
  expect(store.getState()).toMatchObject({ ...FREE, isOnSale: false });
});
