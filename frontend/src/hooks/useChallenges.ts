import type { UseQueryResult } from '@tanstack/react-query';

import { readChallenges } from '@/services/reintroduction/readChallenges';
import type { Challenge } from '@/types/program';

import { useSettings } from './useSettings';
import { useStored } from './useStored';
import { useToday } from './useToday';

/** Oldest first: all of them, or only the latest few. */
export function useChallenges(latest?: number): UseQueryResult<Challenge[]> {
  const { conditions, dayStartHour } = useSettings();
  return useStored({
    key: ['challenges', latest, useToday(), dayStartHour, conditions],
    topics: ['challenges', 'diary', 'foods'],
    read: (runtime) => readChallenges(runtime, latest),
  });
}
