import { useStore } from 'zustand';

import type { DayKey } from '@/types/time';

import { useRuntime } from './useRuntime';

export function useToday(): DayKey {
  return useStore(useRuntime().time, (state) => state.today);
}

export function useHour(): number {
  return useStore(useRuntime().time, (state) => state.hour);
}
