import { daysIn } from '@/rules/days';
import { SYMPTOM_TYPES } from '@/types/entries';

import { item, meal, stool, supplement, symptom } from './entries';

const LONG_NAME = 'Grandmother’s slow-cooked Sunday lamb with all the trimmings and extra gravy';

/** Entries that raise every red flag and alert, with names near the length limit. */
export function createFlareEntries() {
  const flareDays = daysIn({ from: '2027-01-01', to: '2027-01-06' });
  return [
    ...flareDays.flatMap((day, index) => [
      symptom(`${day}T02:30`, 10, SYMPTOM_TYPES[index]),
      stool(`${day}T03:10`, 7, { blood: true }),
      stool(`${day}T04:10`, 7, { mucus: true }),
      stool(`${day}T05:10`, 6),
      stool(`${day}T13:00`, 2, { blood: true }),
      stool(`${day}T13:10`, 1),
      stool(`${day}T13:20`, 1),
      meal(`${day}T14:00`, [{ ...item('wheat bread'), label: LONG_NAME }, 'garlic'], LONG_NAME),
    ]),
    supplement('2027-01-04T08:00', 'W'.repeat(80)),
    { ...symptom('2027-01-04T09:00', 4, 'pain'), note: `Woke me up.\n${LONG_NAME.repeat(3)}` },
  ];
}
