import { fakeClock } from '@tumwell/test/support/fakes/clock';
import { analyseEntries } from '@tumwell/test/support/triggerDiaries';

import { SCENARIOS } from '../../scenarios';
import { sampleDiary } from '../diary';

test.each(['2027-01-07T15:00Z', '2027-06-20T06:00Z', '2028-02-29T23:30Z', '2031-11-02T12:00Z'])(
  'garlic is the only likely trigger in the sample diary loaded at %s',
  async (now) => {
    const { entries } = sampleDiary(fakeClock(now), SCENARIOS.sample.sampleDays);
    const { candidates } = await analyseEntries(entries, now);
    const likelyTriggers = candidates.filter(({ verdict }) => verdict === 'standsOut');
    expect(likelyTriggers).toMatchObject([{ name: 'Garlic', confidence: 'high' }]);
  }
);
