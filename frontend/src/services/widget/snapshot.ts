import { minutesInHour } from 'date-fns/constants';

import { BLANK_FACE } from '@/config/widget';
import { dayOf, shiftDay } from '@/rules/days';
import { scoreDay } from '@/rules/score';
import { streakOf } from '@/rules/streak';
import type { Diary } from '@/services/diary/diary';
import type { Clock } from '@/services/ports/clock';
import type { Settings } from '@/types/settings';
import type { DayKey } from '@/types/time';
import type { WidgetFace, WidgetSnapshot } from '@/types/widget';
import { describeWater } from '@/utils/describeDay';
import { formatDay, formatNumber } from '@/utils/format';

export async function readWidgetSnapshot(
  diary: Diary,
  clock: Clock,
  { dayStartHour, volumeUnit }: Pick<Settings, 'dayStartHour' | 'volumeUnit'>
): Promise<WidgetSnapshot> {
  const today = dayOf(clock.now(), dayStartHour);
  const [day, loggedDays] = await Promise.all([diary.readDay(today), diary.readLoggedDays()]);
  if (loggedDays.length === 0) return [BLANK_FACE];

  function unloggedFace(on: DayKey): WidgetFace {
    const streak = streakOf(loggedDays, on);
    return {
      ...BLANK_FACE,
      fromMs: clock.atLocalTime(on, dayStartHour * minutesInHour).epochMs,
      ...(streak > 0 && { streak: `${formatNumber(streak)}-day streak` }),
    };
  }

  const scored = scoreDay(day);
  const todayFace = {
    ...unloggedFace(today),
    heading: formatDay(today, 'long'),
    water: describeWater(day, volumeUnit),
    ...(scored && { score: String(scored.score), scoreShare: scored.score / 100 }),
  };
  // The streak outlasts an empty tomorrow, and is over the day after.
  return [todayFace, unloggedFace(shiftDay(today, 1)), unloggedFace(shiftDay(today, 2))];
}
