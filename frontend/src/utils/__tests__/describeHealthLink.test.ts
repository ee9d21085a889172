import type { HealthLink } from '@/types/health';

import { formatMeasure } from '../describeHealth';
import { describeLink } from '../describeHealthLink';

function describeFields({ threshold = 390, lowerLoad = 8, higherLoad = 4, ...fields }) {
  const link: HealthLink = {
    metric: 'sleep',
    verdict: 'clear',
    lagDays: 0,
    worseWhen: 'lower',
    pairedDays: 50,
    sameFindingAs: null,
    groups: {
      threshold,
      lower: { days: 17, meanLoad: lowerLoad },
      higher: { days: 33, meanLoad: higherLoad },
    },
    ...fields,
  };
  return describeLink(link).replaceAll('\u00a0', ' ');
}

const WORSE_WHEN_HIGHER = { worseWhen: 'higher', lowerLoad: 2 };

test.each([
  ['after nights under 6 h 30', {}],
  ['on the second day after nights under 6 h 30', { lagDays: 1 }],
  ['after nights with under 6 h 30 in bed', { basis: 'inBed' }],
  ['after nights of 9 h or more', { ...WORSE_WHEN_HIGHER, threshold: 540 }],
  ['on days when you took under 5,500 steps', { metric: 'steps', threshold: 5500 }],
  ['on days when you did no exercise', { metric: 'exercise', threshold: 1 }],
  [
    'the day after you exercised for 45 min or more',
    { ...WORSE_WHEN_HIGHER, metric: 'exercise', threshold: 45, lagDays: 1 },
  ],
  [
    'on days when your resting heart rate was 64 bpm or more',
    { ...WORSE_WHEN_HIGHER, metric: 'hr', basis: 'resting', threshold: 64 },
  ],
])('words the condition as "%s"', (expected, fields) => {
  expect(describeFields(fields)).toBe(`Your symptoms were about twice as strong ${expected}.`);
});

test.each([
  [4.3, 'a little stronger'],
  [5.6, 'about 40% stronger'],
  [12.4, 'about 3 times as strong'],
  [40, 'more than 5 times as strong'],
])('words a load of %d against 4 as "%s"', (lowerLoad, expected) => {
  expect(describeFields({ lowerLoad })).toContain(expected);
});

test('gives no ratio when the better group has no symptoms', () => {
  expect(describeFields({ higherLoad: 0 })).toBe(
    'You only had symptoms after nights under 6 h 30.'
  );
});

test.each([
  [419.7, '7 h'],
  [365, '6 h 05'],
  [40, '40 min'],
])('formats %d minutes of sleep as "%s"', (minutes, expected) => {
  expect(formatMeasure('sleep', minutes)).toBe(expected);
});
