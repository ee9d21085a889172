import { collectFindings, getConclusion } from '../findings';

function buildCandidate(ingredientId, overrides = {}) {
  return { ingredientId, verdict: 'standsOut', alwaysWith: [], ...overrides };
}

const inseparablePair = [
  buildCandidate('garlic', { alwaysWith: [{ ingredientId: 'onion' }] }),
  buildCandidate('onion', { alwaysWith: [{ ingredientId: 'garlic' }] }),
];

test('only a candidate that stands out counts as a trigger', () => {
  const candidates = [buildCandidate('garlic'), buildCandidate('milk', { verdict: 'leans' })];
  expect(collectFindings(candidates, []).likely).toMatchObject([{ ingredientId: 'garlic' }]);
});

test('a candidate that a challenge confirmed counts once', () => {
  const challenges = [{ ingredientId: 'garlic', result: 'not_tolerated' }];
  expect(collectFindings([buildCandidate('garlic')], challenges)).toEqual({
    confirmed: challenges,
    likely: [],
    triggerCount: 1,
  });
});

test('a food that its latest challenge found tolerated does not count', () => {
  const challenges = [
    { ingredientId: 'garlic', result: 'not_tolerated' },
    { ingredientId: 'garlic', result: 'tolerated' },
  ];
  expect(collectFindings([buildCandidate('garlic')], challenges).triggerCount).toBe(0);
});

test('foods always eaten together count as one trigger', () => {
  expect(collectFindings(inseparablePair, []).triggerCount).toBe(1);
});

test('a tolerated food is removed from the food always eaten with it', () => {
  const challenges = [{ ingredientId: 'garlic', result: 'tolerated' }];
  expect(collectFindings(inseparablePair, challenges).likely).toEqual([buildCandidate('onion')]);
});

test.each([
  { triggerCount: 1, daysLogged: 14, expected: 'triggerFound' },
  { triggerCount: 0, daysLogged: 21, expected: 'noTrigger' },
  { triggerCount: 0, daysLogged: 20, expected: 'insufficientData' },
])(
  'triggerCount $triggerCount with daysLogged $daysLogged concludes $expected',
  ({ triggerCount, daysLogged, expected }) => {
    expect(getConclusion(triggerCount, daysLogged)).toBe(expected);
  }
);
