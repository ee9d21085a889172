import { dayOf } from '@/rules/days';
import { evaluateProgram, getProgramRange } from '@/rules/program/progress';
import type { Database } from '@/services/database/database';
import { selectPrograms } from '@/services/database/programRepository';
import { selectBasis, selectScores } from '@/services/database/scoreRepository';
import type { Clock } from '@/services/ports/clock';
import type { Program } from '@/types/program';

interface ProgramSources {
  db: Database;
  ports: { clock: Clock };
}

/** All programs, oldest first, evaluated against the current daily scores. */
export function readPrograms({ db, ports }: ProgramSources): Promise<Program[]> {
  return db.read(async (sql) => {
    const today = dayOf(ports.clock.now(), (await selectBasis(sql)).dayStartHour);
    const programs: Program[] = [];
    for (const record of await selectPrograms(sql)) {
      const scores = await selectScores(sql, getProgramRange(record));
      programs.push(evaluateProgram(record, scores, today));
    }
    return programs;
  });
}
