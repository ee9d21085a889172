import { LIMITS } from '@/rules/fields';
import { ownFood } from '@/rules/ownFoods';
import { createChallengeFixture } from '@tumwell/test/support/challengeFixture';
import { meal } from '@tumwell/test/support/entries';

let fixture;
beforeEach(async () => {
  fixture = await createChallengeFixture();
});

describe('a portion', () => {
  test('is saved in the diary as a meal', async () => {
    await fixture.startChallenge('milk');
    const { entries } = await fixture.diary.readDay('2027-01-07');
    expect(entries).toMatchObject([{ kind: 'meal', items: [{ ingredientId: 'milk', grams: 50 }] }]);
  });

  test('of a food with the longest allowed name has a meal name within the limit', async () => {
    const food = ownFood('a'.repeat(LIMITS.nameLength));
    await fixture.service.startChallenge(food, [25, 50, 100], 'now');
    const { entries } = await fixture.diary.readDay('2027-01-07');
    expect(entries[0].name).toHaveLength(LIMITS.nameLength);
  });

  test('is saved once when it is logged twice concurrently', async () => {
    await fixture.startChallenge('milk', 'later');
    await Promise.all([fixture.logPortion(1), fixture.logPortion(1)]);
    expect((await fixture.diary.readDay('2027-01-07')).entries).toHaveLength(1);
  });

  test('is not among the latest meals that are suggested for repeating', async () => {
    const breakfast = meal('2027-01-07T08:00', ['rice']);
    await fixture.diary.save(breakfast);
    await fixture.startChallenge();
    expect(await fixture.diary.readLatest('meal', 10)).toEqual([breakfast]);
  });

  test('no longer counts once its meal is deleted', async () => {
    await fixture.startChallenge();
    await fixture.diary.remove((await fixture.readLatest()).days[0].eaten.meal);
    expect(await fixture.readLatest()).toMatchObject({ state: 'planned' });
  });
});

describe('a check-in', () => {
  async function skipLastCheckIn() {
    await fixture.completeDays([0, 0]);
    fixture.clock.set('2027-01-09T12:00Z');
    await fixture.logPortion(3);
    fixture.clock.set('2027-01-20T12:00Z');
  }

  test('that is missing withholds the result', async () => {
    await skipLastCheckIn();
    expect(await fixture.readLatest()).toMatchObject({ state: 'active' });
  });

  test('that is filled in late gives the result', async () => {
    await skipLastCheckIn();
    await fixture.logNoSymptoms(3);
    expect(await fixture.readLatest()).toMatchObject({ state: 'done', result: 'tolerated' });
  });

  test('is made by a "no symptoms" tap in the diary after the portion', async () => {
    await fixture.startChallenge();
    await fixture.diary.markNoSymptoms('2027-01-07', true);
    expect((await fixture.readLatest()).days[0].checkedIn).toBe(true);
  });

  test('is not made by a "no symptoms" tap before the portion', async () => {
    await fixture.diary.markNoSymptoms('2027-01-07', true);
    await fixture.startChallenge();
    expect((await fixture.readLatest()).days[0].checkedIn).toBe(false);
  });
});

describe('the washout', () => {
  test('covers the 3 days after the last portion', async () => {
    await fixture.completeDays([0, 0, 0]);
    expect((await fixture.readLatest()).washout).toEqual({ from: '2027-01-10', to: '2027-01-12' });
  });

  test('covers the 3 days after a later severe symptom', async () => {
    await fixture.startChallenge();
    fixture.clock.set('2027-01-08T02:00Z');
    await fixture.logSymptom(7);
    expect((await fixture.readLatest()).washout).toEqual({ from: '2027-01-09', to: '2027-01-11' });
  });

  test('counts from the previous day for a symptom before the day-start hour', async () => {
    await fixture.changeSettings({ dayStartHour: 8 });
    await fixture.startChallenge();
    fixture.clock.set('2027-01-08T02:00Z');
    await fixture.logSymptom(7);
    expect((await fixture.readLatest()).washout).toEqual({ from: '2027-01-08', to: '2027-01-10' });
  });
});

describe('a second challenge', () => {
  test('cannot start while one is active', async () => {
    await fixture.startChallenge('milk');
    await fixture.startChallenge('honey');
    expect(await fixture.readAll()).toMatchObject([{ label: 'Milk' }]);
  });

  test('cannot start in the last minute of the washout', async () => {
    await fixture.completeDays([7]);
    fixture.clock.set('2027-01-10T23:59Z');
    await fixture.startChallenge('honey');
    expect(await fixture.readAll()).toMatchObject([{ state: 'washout' }]);
  });

  test('can start on the day after the washout', async () => {
    await fixture.completeDays([7]);
    fixture.clock.set('2027-01-11T00:00Z');
    await fixture.startChallenge('honey');
    expect(await fixture.readAll()).toMatchObject([{ state: 'done' }, { state: 'active' }]);
  });

  test('stays the only active one when the first loses its result', async () => {
    await fixture.startChallenge('milk');
    const severeSymptom = await fixture.logSymptom(7);
    fixture.clock.set('2027-01-11T12:00Z');
    await fixture.startChallenge('honey');
    await fixture.diary.remove(severeSymptom);
    expect(await fixture.readAll()).toMatchObject([{ state: 'abandoned' }, { state: 'active' }]);
  });
});

describe('abandoning', () => {
  test('an active challenge starts a washout', async () => {
    await fixture.startChallenge();
    await fixture.abandonChallenge();
    expect(await fixture.readLatest()).toMatchObject({
      state: 'abandoned',
      washout: { to: '2027-01-10' },
    });
  });

  test('a planned challenge deletes it', async () => {
    await fixture.startChallenge('milk', 'later');
    await fixture.abandonChallenge();
    expect(await fixture.readAll()).toEqual([]);
  });
});
