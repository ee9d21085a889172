import { type DumpRecord, parseDumpLine } from './parseDumpLine';
import { readLines } from './readLines';
import { catalogueCode } from '../../api/services/barcodes';

export interface LineCounts {
  readCount: number;
  skippedCount: number;
}

/** At most 14 significant digits. A dump's codes can have lost or gained leading zeros. */
const SCANNABLE_CODE = /^0{0,20}\d{1,14}$/;

function isTruncatedRecord(line: string): boolean {
  return line.startsWith('{') && parseDumpLine(line).error === 'invalid JSON';
}

/**
 * Yields the valid records of the dump at `path` with normalised codes, and updates `counts` as it
 * reads. Throws at the end of a file that is truncated or has no valid record.
 */
export async function* readDump(path: string, counts: LineCounts): AsyncIterable<DumpRecord> {
  let lastLine = '';
  for await (const line of readLines(path)) {
    lastLine = line;
    if (!line) continue;
    counts.readCount += 1;
    const { record } = parseDumpLine(line);
    if (record && SCANNABLE_CODE.test(record.code)) {
      yield { ...record, code: catalogueCode(record.code) };
    } else {
      counts.skippedCount += 1;
    }
  }
  if (counts.readCount === counts.skippedCount) {
    throw new Error(`${path} contains no valid product records.`);
  }
  if (isTruncatedRecord(lastLine)) {
    throw new Error(`${path} is truncated: its last record is incomplete.`);
  }
}
