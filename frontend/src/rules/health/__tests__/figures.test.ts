import { stool, symptom } from '@tumwell/test/support/entries';

import { findStoolDifferences, findSymptomDifferences } from '../differences';
import { calculateUsualRange, findActiveLink, getFigures } from '../figures';
import { createPairing } from '../pairs';
import { buildTimeline } from '../timeline';
import {
  buildDiary,
  buildHealthDay,
  buildSleepRow,
  findLinks,
  isShortNight,
  TODAY,
} from './fixtures';

describe('calculateUsualRange', () => {
  const { healthDays } = buildDiary(9, (index) => ({ steps: 1000 * (index + 1), load: 0 }));

  test('returns the extremes and the quartiles', () => {
    const range = calculateUsualRange(getFigures(healthDays, 'steps'), TODAY);
    expect(range).toEqual({ min: 1000, low: 3000, high: 7000, max: 9000 });
  });

  test('ignores the partial step count of today', () => {
    const figures = getFigures([...healthDays, buildHealthDay(TODAY, { steps: 40 })], 'steps');
    expect(calculateUsualRange(figures, TODAY)?.min).toBe(1000);
  });

  test('returns null for 6 days', () => {
    expect(calculateUsualRange(getFigures(healthDays.slice(0, 6), 'steps'), TODAY)).toBeNull();
  });
});

describe('findActiveLink', () => {
  async function findForToday(measures, linkFields = {}) {
    const [link] = await findLinks(buildDiary(33, buildSleepRow));
    return findActiveLink([{ ...link, ...linkFields }], [buildHealthDay(TODAY, measures)], TODAY);
  }

  test('returns a clear link after a night on its worse side', async () => {
    expect(await findForToday({ sleep: 340 })).toMatchObject({ figure: { value: 340 } });
  });

  test.each([
    ['a night on the better side', { sleep: 390 }, {}],
    ['a possible link', { sleep: 340 }, { verdict: 'possible' }],
    ['a next-day link', { sleep: 340 }, { lagDays: 1 }],
    ['a partial step count', { steps: 100 }, { metric: 'steps' }],
  ])('returns null for %s', async (_description, measures, linkFields) => {
    expect(await findForToday(measures, linkFields)).toBeNull();
  });
});

describe('differences', () => {
  function buildPairs(buildEntries) {
    const { days, healthDays } = buildDiary(33, buildSleepRow);
    days.forEach((day, index) => day.entries.push(...buildEntries(`${day.day}T09:00`, index)));
    return createPairing(days, healthDays, TODAY)({ metric: 'sleep', lagDays: 0 });
  }

  test('list only the symptom types whose frequency differs', () => {
    const pairs = buildPairs((time, index) =>
      isShortNight(index) ? [symptom(time, 3, 'pain')] : []
    );
    expect(findSymptomDifferences(pairs, 390)).toEqual([{ type: 'pain', lower: 1, higher: 0 }]);
  });

  test('omit a gap in frequency that is within chance', () => {
    const painIndexes = [0, 3, 4, 8, 11, 14, 1, 2, 5, 6, 7];
    const pairs = buildPairs((time, index) =>
      painIndexes.includes(index) ? [symptom(time, 3, 'pain')] : []
    );
    expect(findSymptomDifferences(pairs, 390)).toEqual([]);
  });

  test('compare stool types over the days that have a stool entry', () => {
    const pairs = buildPairs((time, index) =>
      index < 22 ? [stool(time, isShortNight(index) ? 6 : 4)] : []
    );
    expect(findStoolDifferences(pairs, 390)).toEqual([
      { type: 4, lower: 0, higher: 1 },
      { type: 6, lower: 1, higher: 0 },
    ]);
  });
});

describe('buildTimeline', () => {
  const diary = buildDiary(33, buildSleepRow);

  test('has null, not 0, for a date without data', async () => {
    const links = await findLinks(diary);
    const timeline = buildTimeline({ ...diary, links, today: TODAY }, links[0], {
      from: TODAY,
      to: TODAY,
    });
    expect(timeline).toMatchObject([{ value: null, load: null }]);
  });

  test('marks the load of the following date for a next-day link', async () => {
    const links = await findLinks(diary);
    const range = { from: diary.days[0].day, to: diary.days[1].day };
    const timeline = buildTimeline(
      { ...diary, links, today: TODAY },
      { ...links[0], lagDays: 1 },
      range
    );
    expect(timeline).toMatchObject([
      { isWorseValue: true, followsWorseValue: false },
      { isWorseValue: false, followsWorseValue: true },
    ]);
  });
});
