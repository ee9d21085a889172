import { createStore, type StoreApi } from 'zustand/vanilla';

import { dayOf } from '@/rules/days';
import { hourOfDay } from '@/rules/moments';
import type { Clock } from '@/services/ports/clock';
import type { DayKey } from '@/types/time';

import type { SettingsStore } from './settingsStore';

interface TimeState {
  today: DayKey;
  hour: number;
  refresh(): void;
}

export type TimeStore = StoreApi<TimeState>;

export function createTimeStore(clock: Clock, settings: SettingsStore): TimeStore {
  function read(): Pick<TimeState, 'today' | 'hour'> {
    const now = clock.now();
    return { today: dayOf(now, settings.getState().settings.dayStartHour), hour: hourOfDay(now) };
  }

  return createStore<TimeState>((set, get) => ({
    ...read(),
    refresh() {
      const next = read();
      if (next.today !== get().today || next.hour !== get().hour) set(next);
    },
  }));
}
