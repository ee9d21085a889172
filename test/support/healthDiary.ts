import { daysIn, rangeEnding } from '@/rules/days';
import { type SampleBody, sampleBodyOn } from '@tumwell/dev/sample/body';

import { symptom } from './entries';

/**
 * A scenario with health sync on and one symptom a day up to 6 January 2027. `getSeverity` receives
 * that date's sample health data, and 0 gives a "no symptoms" day.
 */
export function buildHealthScenario(dayCount: number, getSeverity: (body: SampleBody) => number) {
  const days = daysIn(rangeEnding('2027-01-06', dayCount)).map((date) => ({
    date,
    severity: getSeverity(sampleBodyOn(date)),
  }));
  return {
    settings: { healthSync: true },
    entries: days
      .filter(({ severity }) => severity > 0)
      .map(({ date, severity }) => symptom(`${date}T14:00`, severity)),
    noSymptomDays: days.filter(({ severity }) => severity === 0).map(({ date }) => date),
  };
}
