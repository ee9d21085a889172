import { MAX_FILE_MEGABYTES } from './format';

/** Why a file cannot be restored. Its message is written for the user. */
export class FileRefusal extends Error {}

export const REFUSALS = {
  tooLarge: `This file is over ${MAX_FILE_MEGABYTES} MB, which is the most that Tumwell can restore.`,
  unreadable: 'This file could not be opened. Check that it is still there, then choose it again.',
  notText: 'This file is not UTF-8 text. Choose the JSON backup as Tumwell exported it.',
  empty: 'This file is empty. Copy or export it again.',
  notJson: 'This is not a JSON file. Choose a JSON backup: a CSV or PDF cannot be restored.',
  cutShort: 'This file is damaged: it has been cut short. Copy or export it again.',
  damaged: 'This file is damaged: part of it is missing or garbled. Copy or export it again.',
  foreign: 'This file is not a Tumwell backup: it has no format version that Tumwell knows.',
  newer: 'This file was made by a newer version of Tumwell. Update the app, then try again.',
};

/** The likely reason that this text is not JSON. */
export function whyNotJson(text: string): string {
  const content = text.trim();
  if (!content) return REFUSALS.empty;
  if (!content.startsWith('{')) return REFUSALS.notJson;
  return content.endsWith('}') ? REFUSALS.damaged : REFUSALS.cutShort;
}
