import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { selectLastHealthDate } from '@/services/database/healthRepository';
import { readHealthAnalysis, readHealthDays } from '@/services/health/readHealth';
import type { HealthState } from '@/store/healthStore';
import type { HealthAnalysis, HealthDay } from '@/types/health';
import type { DayKey } from '@/types/time';

import { useRuntime } from './useRuntime';
import { useSettings } from './useSettings';
import { useStored } from './useStored';
import { useToday } from './useToday';

export function useHealthState<Value>(selector: (state: HealthState) => Value): Value {
  return useStore(useRuntime().health, selector);
}

/** True from the moment sync is enabled until the first sync has a result. */
export function useIsFirstSync(): boolean {
  const hasResult = useHealthState((state) => state.lastSynced !== null || state.problem !== null);
  return useSettings().healthSync && !hasResult;
}

export function useHealthAnalysis(): UseQueryResult<HealthAnalysis> {
  const today = useToday();
  return useStored({
    key: ['healthAnalysis', today],
    topics: ['diary', 'health'],
    read: (runtime) => readHealthAnalysis(runtime, today),
  });
}

/** Undefined while loading, and when `date` has no measure. */
export function useHealthDay(date: DayKey): HealthDay | undefined {
  return useStored({
    key: ['healthDay', date],
    topics: ['health'],
    read: (runtime) => readHealthDays(runtime, { from: date, to: date }),
  }).data?.[0];
}

export function useHasHealthSamples(): boolean {
  const lastDate = useStored({
    key: ['lastHealthDate'],
    topics: ['health'],
    read: ({ db }) => db.read(selectLastHealthDate),
  }).data;
  return Boolean(lastDate);
}
