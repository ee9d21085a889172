import { statusOf } from '../status';

const buildChallenge = (result) => ({ ingredientId: 'garlic', result });

test.each([
  { result: 'not_tolerated', expected: 'confirmed' },
  { result: 'tolerated', expected: 'tolerated' },
  { result: 'partial', expected: 'suspected' },
])('a $result result sets the status to $expected', ({ result, expected }) => {
  expect(statusOf('garlic', [buildChallenge(result)])).toBe(expected);
});

test('the latest result sets the status', () => {
  const challenges = [buildChallenge('not_tolerated'), buildChallenge('tolerated')];
  expect(statusOf('garlic', challenges)).toBe('tolerated');
});

test('a later challenge without a result leaves the status unchanged', () => {
  const challenges = [buildChallenge('not_tolerated'), buildChallenge(undefined)];
  expect(statusOf('garlic', challenges)).toBe('confirmed');
});

test('an untested ingredient is suspected', () => {
  expect(statusOf('onion', [buildChallenge('tolerated')])).toBe('suspected');
});
