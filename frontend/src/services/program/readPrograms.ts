import { dayOf } from '@/rules/days';
import { programOf, programSpan } from '@/rules/program/progress';
import type { Database } from '@/services/database/database';
import { selectPrograms } from '@/services/database/programRepository';
import { selectBasis, selectScores } from '@/services/database/scoreRepository';
import type { Clock } from '@/services/ports/clock';
import type { Program } from '@/types/program';

interface ProgramSources {
  db: Database;
  ports: { clock: Clock };
}

/** Oldest first, each as the diary now makes it. */
export function readPrograms({ db, ports }: ProgramSources): Promise<Program[]> {
  return db.read(async (sql) => {
    const today = dayOf(ports.clock.now(), (await selectBasis(sql)).dayStartHour);
    const programs: Program[] = [];
    for (const record of await selectPrograms(sql)) {
      const scores = await selectScores(sql, programSpan(record));
      const completeDays = scores.filter(({ complete }) => complete).map(({ day }) => day);
      programs.push(programOf(record, completeDays, today));
    }
    return programs;
  });
}
