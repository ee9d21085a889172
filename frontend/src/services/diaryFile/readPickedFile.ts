import { DiaryFileError, FILE_ERROR_MESSAGES } from '@/rules/diaryFile/fileErrors';
import { MAX_FILE_MEGABYTES } from '@/rules/diaryFile/format';
import type { PickedFile } from '@/services/ports/files';

/** As a phone's file manager counts it. */
const MEGABYTE = 1_000_000;

export async function readPickedFile(file: PickedFile): Promise<Uint8Array> {
  if (file.size > MAX_FILE_MEGABYTES * MEGABYTE)
    throw new DiaryFileError(FILE_ERROR_MESSAGES.tooLarge);
  try {
    return await file.bytes();
  } catch {
    throw new DiaryFileError(FILE_ERROR_MESSAGES.unreadable);
  }
}
