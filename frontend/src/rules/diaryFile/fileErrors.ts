import { MAX_FILE_MEGABYTES } from './format';

/** Thrown when a file cannot be restored. `message` is shown to the user verbatim. */
export class DiaryFileError extends Error {}

export const FILE_ERROR_MESSAGES = {
  tooLarge: `This file is over ${MAX_FILE_MEGABYTES} MB, which is the most that Tumwell can restore.`,
  unreadable: 'This file could not be opened. Check that it is still there, then choose it again.',
  notUtf8:
    'This file is not UTF-8 text. Choose the JSON backup as Tumwell exported it. If you have edited it, save it again as UTF-8.',
  empty: 'This file is empty. Copy or export it again.',
  notJson: 'This is not a JSON file. Choose a JSON backup: a CSV or PDF cannot be restored.',
  truncated: 'This file is damaged: it has been cut short. Copy or export it again.',
  corrupt:
    'This file is damaged: part of it is missing or is not valid JSON. Copy or export it again.',
  leadingText: 'This file has extra text before the backup. Remove it, or export the backup again.',
  foreign: 'This file is not a Tumwell backup: it has no format version that Tumwell knows.',
  newer: 'This file was made by a newer version of Tumwell. Update the app, then try again.',
};

/** ASCII in UTF-16 without a byte order mark is also valid UTF-8, with a NUL in every other byte. */
const UTF16_PATTERN = /^\0?\{\0/;

/** Returns the user-facing message for the most likely reason that `text` failed to parse. */
export function diagnoseInvalidJson(text: string): string {
  const content = text.trim();
  if (!content) return FILE_ERROR_MESSAGES.empty;
  if (UTF16_PATTERN.test(content)) return FILE_ERROR_MESSAGES.notUtf8;
  if (!content.startsWith('{')) {
    const containsBackup = content.includes('"formatVersion"');
    return containsBackup ? FILE_ERROR_MESSAGES.leadingText : FILE_ERROR_MESSAGES.notJson;
  }
  return content.endsWith('}') ? FILE_ERROR_MESSAGES.corrupt : FILE_ERROR_MESSAGES.truncated;
}
