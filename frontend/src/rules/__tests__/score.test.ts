import fc from 'fast-check';

import { BRISTOL_TYPES } from '@/types/entries';
import { FOODS } from '@tumwell/common/foods/table';
import { item, meal, mood, stool, symptom, water } from '@tumwell/test/support/entries';

import { parseVolume } from '../amounts';
import { mealLevel, rateItems } from '../mealItems';
import { scoreDay, wholeParts } from '../score';

const NOON = '2027-01-07T12:00';
const dayWith = (entries, waterGoalMl = 2000) => ({
  day: '2027-01-07',
  entries,
  noSymptoms: false,
  waterGoalMl,
});
const scoreOf = (entries, goal?) => scoreDay(dayWith(entries, goal))!.score;
const partsOf = (...entries) => scoreDay(dayWith(entries))!.parts;

test('a day with nothing logged has no score, and a "no symptoms" tap gives it one', () => {
  expect(scoreDay(dayWith([]))).toBeNull();
  expect(scoreDay({ ...dayWith([]), noSymptoms: true })?.score).toBe(80);
});

test('symptoms cost twice their severity, up to 40', () => {
  expect(partsOf(symptom(NOON, 3), symptom(NOON, 4)).symptom).toBe(14);
  expect(partsOf(symptom(NOON, 9), symptom(NOON, 9), symptom(NOON, 9)).symptom).toBe(40);
});

test('only the worst stool counts', () => {
  expect(BRISTOL_TYPES.map((type) => partsOf(stool(NOON, type)).stool)).toEqual([
    10, 5, 0, 0, 5, 10, 10,
  ]);
  expect(partsOf(stool(NOON, 5), stool(NOON, 7), stool(NOON, 1)).stool).toBe(10);
});

test('high items cost 5 each, up to 20, and others nothing', () => {
  expect(partsOf(meal(NOON, ['garlic', 'onion', 'rice'])).meal).toBe(10);
  expect(partsOf(...Array.from({ length: 5 }, () => meal(NOON, ['garlic']))).meal).toBe(20);
});

test('an ingredient twice in a meal is added up, and counts once', () => {
  const halves = [item('garlic', 1.5), item('garlic', 1.5)];
  const items = rateItems(halves, (id) => FOODS.find((food) => food.id === id));
  expect([mealLevel(halves), mealLevel(items)]).toEqual(['moderate', 'high']);
  expect(partsOf(meal(NOON, items)).meal).toBe(5);
});

test('a meal with an unknown food, or with none, is never called low', () => {
  const mystery = { label: 'Mystery', grams: 50, fodmapGroups: [], level: 'unknown' as const };
  expect(mealLevel([item('rice'), mystery])).toBe('unknown');
  expect(mealLevel([])).toBe('unknown');
});

test('16 fl oz against a goal of 83.2 scores 84', () => {
  const [goal, drunk] = [parseVolume('83.2', 'flOz'), parseVolume('16', 'flOz')];
  expect([goal, drunk]).toEqual([2461, 473]);
  expect(scoreOf([water(NOON, drunk!)], goal)).toBe(84);
});

test('half a point rounds up, once, at the end', () => {
  expect(scoreOf([water(NOON, 250)])).toBe(83);
});

describe('for any day', () => {
  const setback = fc.oneof(
    fc.integer({ min: 1, max: 10 }).map((severity) => symptom(NOON, severity)),
    fc.constantFrom(...BRISTOL_TYPES).map((type) => stool(NOON, type)),
    fc.subarray(['garlic', 'onion', 'rice', 'milk']).map((foods) => meal(NOON, foods))
  );
  const drink = fc.integer({ min: 1, max: 2000 }).map((ml) => water(NOON, ml));
  const entries = fc.array(fc.oneof(setback, drink), { minLength: 1, maxLength: 25 });
  const goal = fc.integer({ min: 250, max: 10_000 });
  const holds = (property) => fc.assert(property, { seed: 20270107, numRuns: 300 });

  test('the score is a whole number from 0 to 100 that its shown parts add up to', () =>
    holds(
      fc.property(entries, goal, (logged, ml) => {
        const scored = scoreDay(dayWith(logged, ml))!;
        const shown = wholeParts(scored);
        expect(Array.from({ length: 101 }, (_, score) => score)).toContain(scored.score);
        expect(Object.values(shown).reduce((left, lost) => left - lost, 100)).toBe(scored.score);
        expect(Math.abs(shown.hydration - scored.parts.hydration)).toBeLessThanOrEqual(0.5);
      })
    ));

  test('water never lowers it, a setback never raises it, and order and mood do not matter', () =>
    holds(
      fc.property(entries, drink, setback, (logged, glass, blow) => {
        const before = scoreOf(logged);
        expect(scoreOf([...logged, glass])).toBeGreaterThanOrEqual(before);
        expect(scoreOf([...logged, blow])).toBeLessThanOrEqual(before);
        expect(scoreOf([mood(NOON), ...logged].reverse())).toBe(before);
      })
    ));
});
