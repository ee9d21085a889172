import { isWeekend } from '@tumwell/dev/bench/wearableSimulator';
import { water } from '@tumwell/test/support/entries';

import {
  buildDiary,
  buildDiaryDay,
  buildHealthDay,
  buildSleepRow,
  findLinks,
  isShortNight,
  TODAY,
} from './fixtures';

describe('a link', () => {
  test('is found on the same day, and ranked first', async () => {
    const [link] = await findLinks(buildDiary(33, buildSleepRow));
    expect(link).toMatchObject({
      metric: 'sleep',
      verdict: 'clear',
      lagDays: 0,
      worseWhen: 'lower',
    });
  });

  test('is found on the next day', async () => {
    const diary = buildDiary(33, (index) => ({
      steps: isShortNight(index) ? 14_000 : 6000,
      load: isShortNight(index - 1) ? 8 : 2,
    }));
    const [link] = await findLinks(diary);
    expect(link).toMatchObject({
      metric: 'steps',
      verdict: 'clear',
      lagDays: 1,
      worseWhen: 'higher',
    });
  });

  test('has two groups split at a round value', async () => {
    const [link] = await findLinks(buildDiary(33, buildSleepRow));
    expect(link.groups).toEqual({
      threshold: 390,
      lower: { days: 12, meanLoad: 8 },
      higher: { days: 21, meanLoad: 2 },
    });
  });

  test('needs less evidence in the expected direction than in its opposite', async () => {
    const getLoad = (index) => (isShortNight(index) ? 3.6 : 1) + ((index * index) % 13) / 2;
    const buildNoisyDiary = (worseSleep) =>
      buildDiary(33, (index) => ({
        sleep: isShortNight(index) ? worseSleep : 420,
        load: getLoad(index),
      }));
    const [shortSleepLink] = await findLinks(buildNoisyDiary(300));
    const [longSleepLink] = await findLinks(buildNoisyDiary(540));
    expect([shortSleepLink.verdict, longSleepLink.verdict]).toEqual(['possible', 'none']);
  });

  test('is marked as the same finding when its measure moves with a stronger one', async () => {
    const diary = buildDiary(33, (index) =>
      isShortNight(index) ? { hr: 68, hrv: 30, load: 8 } : { hr: 60, hrv: 45, load: 2 }
    );
    const [first, second] = await findLinks(diary);
    expect(first).toMatchObject({ metric: 'hr', sameFindingAs: null });
    expect(second).toMatchObject({ metric: 'hrv', sameFindingAs: { metric: 'hr' } });
  });

  test('is unchanged a year after the last entry', async () => {
    const diary = buildDiary(33, buildSleepRow);
    expect(await findLinks(diary, '2028-01-07')).toEqual(await findLinks(diary));
  });
});

describe('no link is reported', () => {
  test('when the measure and the symptoms only share a weekend pattern', async () => {
    const diary = buildDiary(56, (index, date) => ({
      sleep: (isWeekend(date) ? 330 : 450) + (index % 5) * 10,
      load: (isWeekend(date) ? 7 : 1) + (index % 3),
    }));
    expect((await findLinks(diary))[0].verdict).toBe('none');
  });

  test('when they only share a steady trend', async () => {
    const diary = buildDiary(56, (index) => ({
      hr: 60 + index / 5 + (index % 5) / 2,
      load: 1 + Math.round(index / 8) + (index % 3),
    }));
    expect((await findLinks(diary))[0].verdict).toBe('none');
  });

  test('from three days with symptoms', async () => {
    const diary = buildDiary(30, (index) =>
      index % 10 === 0 ? { sleep: 240, load: 9 } : { sleep: 450, load: 0 }
    );
    expect((await findLinks(diary))[0].verdict).toBe('none');
  });

  test('when the measure is constant', async () => {
    const diary = buildDiary(30, (index) => ({ ...buildSleepRow(index), sleep: 420 }));
    expect((await findLinks(diary))[0]).toMatchObject({ verdict: 'none', groups: null });
  });
});

describe('paired days', () => {
  test.each([
    [13, 'tooFewDays'],
    [14, 'clear'],
  ])('%i give the verdict %s', async (pairedDays, verdict) => {
    const [link] = await findLinks(buildDiary(pairedDays, buildSleepRow));
    expect(link).toMatchObject({ metric: 'sleep', verdict, pairedDays });
  });

  test('exclude a logged day whose symptoms are unknown', async () => {
    const diary = buildDiary(20, buildSleepRow);
    diary.days[5].entries = [water(`${diary.days[5].day}T09:00`)];
    expect((await findLinks(diary))[0].pairedDays).toBe(19);
  });

  test('exclude a day whose measure is missing', async () => {
    const diary = buildDiary(20, buildSleepRow);
    diary.healthDays[5].sleep = null;
    expect((await findLinks(diary))[0].pairedDays).toBe(19);
  });

  test('exclude the partial step count of today', async () => {
    const days = [buildDiaryDay(TODAY, 3)];
    const healthDays = [buildHealthDay(TODAY, { sleep: 400, steps: 900 })];
    const links = await findLinks({ days, healthDays });
    expect(links.slice(0, 2)).toMatchObject([
      { metric: 'sleep', pairedDays: 1 },
      { metric: 'steps', pairedDays: 0 },
    ]);
  });

  test('come from the last 180 days of the diary', async () => {
    expect((await findLinks(buildDiary(400, buildSleepRow)))[0].pairedDays).toBe(180);
  });
});
