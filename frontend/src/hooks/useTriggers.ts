import type { UseQueryResult } from '@tanstack/react-query';

import { selectInputs } from '@/services/triggers/inputs';
import type { TriggerAnalysis } from '@/types/triggers';

import { useStored } from './useStored';
import { useHour, useToday } from './useToday';

/** With this in its key, a read shows as loading while it is redone, and never as its old result. */
function useStamp(): string | undefined {
  return useStored({
    key: ['triggerInputs', useToday(), useHour()],
    topics: ['diary'],
    read: ({ db, ports }) => db.read((sql) => selectInputs(sql, ports.clock.now())),
    keepsPrevious: true,
  }).data?.stamp;
}

/** Only for what a premium user sees. */
export function useTriggers(): UseQueryResult<TriggerAnalysis> {
  return useStored({
    key: ['triggers', useStamp()],
    topics: ['diary'],
    read: ({ triggers }) => triggers.current(),
  });
}
