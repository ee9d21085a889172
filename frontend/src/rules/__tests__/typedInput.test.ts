import { parseGrams, parseVolume } from '../amounts';
import { parseClockTime } from '../clockTime';
import { FIELDS, typedVolume } from '../fields';
import { stepGrams } from '../portionSteps';

test.each([
  ['1,5', 1.5],
  ['1.5', 1.5],
  [' 150 g ', 150],
  [',5', 0.5],
  ['１２０', 120],
  ['0.250 kg', 250],
  ['1,200', 1200],
])('%p is %p grams', (typed, grams) => {
  expect(parseGrams(typed)).toBe(grams);
});

test.each(['', 'some', '-5', '1,2,3', '1e3', '2 cups'])('%p is not an amount', (typed) => {
  expect(parseGrams(typed)).toBeNull();
});

test.each(['2000', '2,000', '2.000', '2 000', '2000ml', '2 L', '2,0 l'])(
  '%p is 2000 ml',
  (typed) => {
    expect(parseVolume(typed, 'ml')).toBe(2000);
  }
);

test('an amount shown in fl oz and left alone keeps its millilitres', () => {
  const amount = typedVolume(FIELDS.waterMl, 'flOz', 250);
  expect([amount.parse('8.5'), amount.parse('8')]).toEqual([250, 237]);
});

test.each(['21:30', '2130', '21.30', '21h30', '9:30 pm', '930PM'])(
  '%p is half past nine at night',
  (typed) => {
    expect(parseClockTime(typed)).toBe(21 * 60 + 30);
  }
);

test.each(['', '24:00', '12:60', '13 pm', 'noon'])('%p is not a time', (typed) => {
  expect(parseClockTime(typed)).toBeNull();
});

test('grams step by half a serving, and never reach nothing', () => {
  expect([
    stepGrams(100, 100, 1),
    stepGrams(120, 100, -1),
    stepGrams(50, 100, -1),
    stepGrams(25, 100, -1),
  ]).toEqual([150, 100, 25, 25]);
});
