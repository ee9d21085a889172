import { createReply, getReplyId } from '@/rules/assistant/chatTurns';
import { DAYS_PER_REPORT } from '@/rules/assistant/reportWeeks';
import { dayOf } from '@/rules/days';
import { insertChatMessages, selectChatMessage } from '@/services/database/chatRepository';
import type { Database } from '@/services/database/database';
import { selectBasis } from '@/services/database/scoreRepository';
import { insertWeeklyReports } from '@/services/database/weeklyReportRepository';
import type { Ports } from '@/services/ports';
import type { Sql } from '@/services/ports/sql';
import type { ChatMessage, WeeklyReport } from '@/types/assistant';
import type { Job, JobOf } from '@/types/jobs';
import type { DayRange } from '@/types/time';

import type { SummaryReader } from './summaryReader';
import { readUnreportedDays } from './unreportedDays';

interface JobContext {
  ports: Ports;
  db: Database;
  summaries: SummaryReader;
  signal: AbortSignal;
}

async function readUnansweredQuestion(sql: Sql, questionId: string): Promise<ChatMessage | null> {
  const reply = await selectChatMessage(sql, getReplyId(questionId));
  return reply ? null : selectChatMessage(sql, questionId);
}

async function isReportDue(sql: Sql, week: DayRange): Promise<boolean> {
  const unreportedDays = await readUnreportedDays(sql, week.to);
  return unreportedDays.filter((day) => day >= week.from).length >= DAYS_PER_REPORT;
}

async function executeChatJob(job: JobOf<'chat'>, context: JobContext): Promise<Job | null> {
  const { ports, db, summaries, signal } = context;
  const question = await db.read((sql) => readUnansweredQuestion(sql, job.questionId));
  if (!question) return null;

  const { dayStartHour } = await db.read(selectBasis);
  const summary = await summaries.readChatSummary(dayOf(question.at, dayStartHour));
  const { reply } = await ports.api.sendChatMessage({ message: question.text, summary }, signal);
  return db.write(['chat'], async (sql) => {
    // The thread may have been cleared while the request was in flight.
    if (!(await readUnansweredQuestion(sql, job.questionId))) return null;
    await insertChatMessages(sql, [createReply(question, reply)]);
    return { ...job, result: 'stored' };
  });
}

async function executeReportJob(
  job: JobOf<'weeklyReport'>,
  context: JobContext
): Promise<Job | null> {
  const { ports, db, summaries, signal } = context;
  if (!(await db.read((sql) => isReportDue(sql, job.week)))) return null;

  const summary = await summaries.readReportSummary(job.week);
  const { body } = await ports.api.writeReport({ summary }, signal);
  const report: WeeklyReport = {
    id: ports.newId(),
    weekStart: job.week.from,
    weekEnd: job.week.to,
    body,
    createdAt: ports.clock.now(),
  };
  return db.write(['reports'], async (sql) => {
    // A restore or an erase may have run while the request was in flight.
    if (!(await isReportDue(sql, job.week))) return null;
    await insertWeeklyReports(sql, [report]);
    return { ...job, result: 'stored', isDismissed: false };
  });
}

/** Returns `job` with its `result`, or null when the job is obsolete or was already delivered. */
export async function executeJob(job: Job, context: JobContext): Promise<Job | null> {
  const { api, photos } = context.ports;
  switch (job.kind) {
    case 'photo': {
      const jpeg = await photos.readBytes(job.photoUri);
      return { ...job, result: await api.analyseMeal(jpeg, context.signal) };
    }
    case 'barcode':
      return { ...job, result: await api.findProduct(job.code, context.signal) };
    case 'chat':
      return executeChatJob(job, context);
    case 'weeklyReport':
      return executeReportJob(job, context);
  }
}
