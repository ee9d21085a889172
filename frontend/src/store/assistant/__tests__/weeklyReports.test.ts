import { daysIn } from '@/rules/days';
import { selectWeeklyReports } from '@/services/database/weeklyReportRepository';
import type { Runtime } from '@/store/runtime';
import { exportDiary } from '@/store/yourData/exportDiary';
import { previewRestore, restoreDiary } from '@/store/yourData/restoreDiary';
import { emitForeground, getJobs, openApp, restartApp } from '@tumwell/test/support/assistantApp';
import { water } from '@tumwell/test/support/entries';
import { pickedFile } from '@tumwell/test/support/fakes/files';
import { testPorts } from '@tumwell/test/support/testPorts';

async function logDays(app: Runtime, from: string, to: string) {
  const entries = daysIn({ from, to }).map((day) => water(`${day}T12:00`));
  await app.diary.addRecords({ entries, noSymptomDays: [] });
}

async function readReportRanges(app: Runtime) {
  const reports = await app.db.read(selectWeeklyReports);
  return reports.map(({ weekStart, weekEnd }) => `${weekStart}/${weekEnd}`);
}

/** Opens the app on 7 January with a report for 1 to 7 January. */
async function openAppWithReport() {
  const app = await openApp();
  await logDays(app, '2027-01-01', '2027-01-07');
  await emitForeground(app);
  return app;
}

test('6 logged days produce no report', async () => {
  const app = await openApp();
  await logDays(app, '2027-01-01', '2027-01-06');

  await emitForeground(app);

  expect(await readReportRanges(app)).toEqual([]);
});

test('the first open after 7 logged days produces a report, even with a gap', async () => {
  const app = await openApp();
  await logDays(app, '2026-12-20', '2026-12-23');
  await logDays(app, '2027-01-04', '2027-01-06');

  await emitForeground(app);

  expect(await readReportRanges(app)).toEqual(['2026-12-20/2027-01-06']);
});

test('the next 7 logged days produce a second report', async () => {
  const app = await openAppWithReport();
  app.ports.clock.set('2027-01-15T15:00:00Z');
  await logDays(app, '2027-01-08', '2027-01-15');

  await emitForeground(app);

  expect(await readReportRanges(app)).toEqual(['2027-01-08/2027-01-14', '2027-01-01/2027-01-07']);
});

test('concurrent foreground events request the report once', async () => {
  const app = await openApp();
  await logDays(app, '2027-01-01', '2027-01-07');

  await Promise.all([emitForeground(app), emitForeground(app)]);

  expect(app.ports.api.writeReport).toHaveBeenCalledTimes(1);
});

test('a restart does not repeat a report', async () => {
  const restarted = await restartApp(await openAppWithReport());

  expect(restarted.ports.api.writeReport).not.toHaveBeenCalled();
});

test('back-dated entries do not repeat a report', async () => {
  const app = await openAppWithReport();
  await logDays(app, '2026-12-22', '2026-12-31');

  await emitForeground(app);

  expect(await readReportRanges(app)).toEqual(['2027-01-01/2027-01-07']);
});

test('a back-dated entry moves the queued week and does not add a second job', async () => {
  const app = await openApp();
  app.ports.network.setOnline(false);
  await logDays(app, '2027-01-01', '2027-01-07');
  await emitForeground(app);
  await logDays(app, '2026-12-31', '2026-12-31');

  await emitForeground(app);

  expect(getJobs(app)).toMatchObject([{ week: { from: '2026-12-31', to: '2027-01-06' } }]);
});

test('restoring an export on a fresh install does not repeat its report', async () => {
  const source = await openAppWithReport();
  await exportDiary(source, 'json', jest.fn());
  const file = pickedFile(source.ports.files.shared[0]!.text!);
  const target = await openApp();
  await restoreDiary(target, await previewRestore(target, file, jest.fn()), jest.fn());

  await emitForeground(target);

  expect(getJobs(target)).toEqual([]);
  expect(await readReportRanges(target)).toEqual(['2027-01-01/2027-01-07']);
});

test('a five-year diary produces one report, for its latest full week', async () => {
  const app = await openApp();
  await logDays(app, '2022-01-07', '2027-01-07');

  await emitForeground(app);
  await emitForeground(app);

  expect(await readReportRanges(app)).toEqual(['2027-01-01/2027-01-07']);
});

test('no report is queued for a free user', async () => {
  const app = await openApp(testPorts());
  await logDays(app, '2027-01-01', '2027-01-07');

  await emitForeground(app);

  expect(getJobs(app)).toEqual([]);
});

test('a dismissed report job stays dismissed on the next open', async () => {
  const app = await openApp();
  app.ports.network.setOnline(false);
  await logDays(app, '2027-01-01', '2027-01-07');
  await emitForeground(app);
  app.assistant.jobs.getState().dismissJob(getJobs(app)[0]!);

  await emitForeground(app);

  expect(getJobs(app)).toMatchObject([{ isDismissed: true }]);
});
