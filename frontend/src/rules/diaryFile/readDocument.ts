import type { Work } from '@/types/work';

import { DiaryFileError, FILE_ERROR_MESSAGES, diagnoseInvalidJson } from './fileErrors';
import { FORMAT_VERSION } from './format';

export type FileDocument = Record<string, unknown>;

/** A phone's TextDecoder is written in JavaScript, and would hold the screen on a whole file. */
const BYTES_PER_STEP = 16_384;

function* decode(bytes: Uint8Array): Work<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const pieces: string[] = [];
  try {
    for (let from = 0; from < bytes.length; from += BYTES_PER_STEP) {
      pieces.push(decoder.decode(bytes.subarray(from, from + BYTES_PER_STEP), { stream: true }));
      yield;
    }
  } catch {
    throw new DiaryFileError(FILE_ERROR_MESSAGES.notUtf8);
  }
  return pieces.join('');
}

function parseJson(text: string): FileDocument | null {
  try {
    return JSON.parse(text) as FileDocument | null;
  } catch {
    throw new DiaryFileError(diagnoseInvalidJson(text));
  }
}

/** Decodes and parses `bytes`. Throws a `DiaryFileError` unless `formatVersion` is supported. */
export function* readDocument(bytes: Uint8Array): Work<FileDocument> {
  const document = parseJson(yield* decode(bytes));
  const formatVersion = Number(document?.formatVersion);
  if (document && formatVersion === FORMAT_VERSION) return document;
  const isNewer = formatVersion > FORMAT_VERSION;
  throw new DiaryFileError(isNewer ? FILE_ERROR_MESSAGES.newer : FILE_ERROR_MESSAGES.foreign);
}
