import { createChallengeFixture } from '@tumwell/test/support/challengeFixture';
import { item } from '@tumwell/test/support/entries';

let fixture;
beforeEach(async () => {
  fixture = await createChallengeFixture();
});

describe('the average severity', () => {
  test.each([
    { severities: [0, 0, 0], expected: 'tolerated' },
    { severities: [1, 2, 3], expected: 'tolerated' },
    { severities: [2, 2, 3], expected: 'partial' },
    { severities: [5, 5, 5], expected: 'partial' },
  ])('of $severities gives $expected', async ({ severities, expected }) => {
    await fixture.completeDays(severities);
    expect(await fixture.readLatest()).toMatchObject({ result: expected });
  });

  test('is the mean of the symptoms, not of the days', async () => {
    await fixture.completeDays([0, 0, 4]);
    expect(await fixture.readLatest()).toMatchObject({ averageSeverity: 4, result: 'partial' });
  });

  test('excludes a symptom from before the first portion', async () => {
    fixture.clock.set('2027-01-07T11:59Z');
    await fixture.logSymptom(9);
    await fixture.completeDays([0, 0, 0]);
    expect(await fixture.readLatest()).toMatchObject({ averageSeverity: 0, result: 'tolerated' });
  });
});

describe('an early ending', () => {
  test('follows a symptom of severity 6', async () => {
    await fixture.completeDays([6]);
    expect(await fixture.readLatest()).toMatchObject({ state: 'washout', result: 'not_tolerated' });
  });

  test('does not follow a symptom of severity 5', async () => {
    await fixture.completeDays([5]);
    expect(await fixture.readLatest()).toMatchObject({ state: 'active' });
  });

  test('does not follow a symptom more than 48 h after the latest portion', async () => {
    await fixture.completeDays([0]);
    fixture.clock.set('2027-01-20T12:00Z');
    await fixture.logSymptom(8);
    expect(await fixture.readLatest()).toMatchObject({ state: 'active' });
  });

  test('is reverted when a mistyped severity 7 is deleted', async () => {
    await fixture.startChallenge();
    await fixture.diary.remove(await fixture.logSymptom(7));
    expect(await fixture.readLatest()).toMatchObject({ state: 'active' });
  });

  test('is reverted when a mistyped severity 7 is corrected', async () => {
    await fixture.startChallenge();
    const mistypedSymptom = await fixture.logSymptom(7);
    await fixture.diary.save({ ...mistypedSymptom, severity: 1 });
    expect(await fixture.readLatest()).toMatchObject({ state: 'active', averageSeverity: 1 });
  });
});

describe('a symptom after the last check-in', () => {
  test.each([
    { time: '2027-01-11T12:00Z', delay: '48 h', expected: 'not_tolerated' },
    { time: '2027-01-11T12:01Z', delay: '48 h 1 min', expected: 'tolerated' },
  ])('at a delay of $delay leaves the result $expected', async ({ time, expected }) => {
    await fixture.completeDays([0, 0, 0]);
    fixture.clock.set(time);
    await fixture.logSymptom(7);
    expect(await fixture.readLatest()).toMatchObject({ result: expected });
  });
});

describe('the tolerated portion of milk', () => {
  test.each([
    { severities: [0, 0, 0], expectedGrams: 200 },
    { severities: [0, 2, 4], expectedGrams: 100 },
    { severities: [0, 7], expectedGrams: 50 },
    { severities: [4, 0, 0], expectedGrams: undefined },
  ])('after $severities is $expectedGrams', async ({ severities, expectedGrams }) => {
    await fixture.completeDays(severities);
    expect((await fixture.readLatest()).toleratedGrams).toBe(expectedGrams);
  });

  test('follows an edit of the grams in the meal', async () => {
    await fixture.completeDays([0, 0, 0]);
    const { meal } = (await fixture.readLatest()).days[2].eaten;
    await fixture.diary.save({ ...meal, items: [item('milk', 150)] });
    expect(await fixture.readLatest()).toMatchObject({ toleratedGrams: 150 });
  });
});

describe('coeliac disease', () => {
  test('prevents a gluten challenge from starting', async () => {
    await fixture.changeSettings({ conditions: ['coeliac'] });
    await fixture.startChallenge('wheat bread');
    expect(await fixture.readAll()).toEqual([]);
  });

  test('stops a gluten challenge that is already active', async () => {
    await fixture.startChallenge('wheat bread');
    await fixture.changeSettings({ conditions: ['coeliac'] });
    expect(await fixture.readLatest()).toMatchObject({ state: 'abandoned', stoppedBy: 'coeliac' });
  });

  test('removes an earlier tolerated result for a gluten food', async () => {
    await fixture.completeDays([0, 0, 0], 'wheat bread');
    await fixture.changeSettings({ conditions: ['coeliac'] });
    expect((await fixture.readLatest()).result).toBeUndefined();
  });

  test('removes the tolerated portion of a gluten food that was not tolerated', async () => {
    await fixture.completeDays([0, 7], 'wheat bread');
    await fixture.changeSettings({ conditions: ['coeliac'] });
    expect(await fixture.readLatest()).toMatchObject({
      result: 'not_tolerated',
      toleratedGrams: undefined,
    });
  });
});
