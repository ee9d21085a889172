import { resolve } from 'node:path';

import { runCommand } from './command';
import { DATABASE_SETTINGS, readSettings } from './settings';
import { type LineCounts, readDump } from '../adapters/dump/readDump';
import { replaceCatalogue } from '../adapters/postgres/replaceCatalogue';

const PROGRESS_INTERVAL_MS = 2000;

function formatInteger(value: number): string {
  return Math.round(value).toLocaleString('en-GB');
}

function printProgress({ readCount, skippedCount }: LineCounts): void {
  const elapsedSeconds = formatInteger(process.uptime());
  console.log(
    `${elapsedSeconds} s: ${formatInteger(readCount)} lines read, ${formatInteger(skippedCount)} skipped`
  );
}

function printSummary({ readCount, skippedCount }: LineCounts, productCount: number): void {
  const duplicateCount = readCount - skippedCount - productCount;
  const peakMemoryMb = process.resourceUsage().maxRSS / 1024;
  console.log(`Products imported: ${formatInteger(productCount)}`);
  console.log(`Invalid lines skipped: ${formatInteger(skippedCount)}`);
  console.log(`Older duplicates dropped: ${formatInteger(duplicateCount)}`);
  console.log(`Peak memory: ${formatInteger(peakMemoryMb)} MB`);
}

runCommand(async () => {
  const [file, ...extraArguments] = process.argv.slice(2);
  if (!file || extraArguments.length > 0) {
    throw new Error('Usage: npm run import -w backend -- FILE');
  }
  const { DATABASE_URL } = readSettings(DATABASE_SETTINGS, process.env);
  // npm runs a workspace script in the workspace directory, and puts the caller's in INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '', file);

  const counts: LineCounts = { readCount: 0, skippedCount: 0 };
  setInterval(() => printProgress(counts), PROGRESS_INTERVAL_MS).unref();
  try {
    const productCount = await replaceCatalogue(DATABASE_URL, readDump(path, counts));
    printSummary(counts, productCount);
  } catch (error) {
    console.error('The import failed. The catalogue is unchanged.');
    throw error;
  }
});
