import type { UseQueryResult } from '@tanstack/react-query';

import { addResumeDate, insertPrograms } from '@/services/database/programRepository';
import { readPrograms } from '@/services/program/readPrograms';
import type { Program } from '@/types/program';

import { useRuntime } from './useRuntime';
import { useStored } from './useStored';
import { useToday } from './useToday';
import { useWriteFeedback } from './useWriteFeedback';

interface ProgramActions {
  startProgram(): void;
  resumeProgram(program: Program): void;
}

/** The latest program, or null if none has been started. */
export function useProgram(): UseQueryResult<Program | null> {
  return useStored({
    key: ['program', useToday()],
    topics: ['program', 'diary'],
    read: async (runtime) => (await readPrograms(runtime)).at(-1) ?? null,
  });
}

export function useProgramActions(): ProgramActions {
  const { db } = useRuntime();
  const today = useToday();
  const reportWrite = useWriteFeedback();
  return {
    startProgram() {
      const record = { startDate: today, resumeDates: [] };
      reportWrite(db.write(['program'], (sql) => insertPrograms(sql, [record])));
    },
    resumeProgram({ startDate }) {
      reportWrite(db.write(['program'], (sql) => addResumeDate(sql, startDate, today)));
    },
  };
}
