import { readFile } from 'node:fs/promises';

import type { Phone } from './phone';

/** Exports from the Settings screen, and returns the file that reached the share sheet. */
export async function exportFile(phone: Phone, option: 'JSON backup' | 'CSV spreadsheet') {
  await phone.tap('Export');
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(option)]);
  await phone.doesNotSee('Export your data');
  const text = await readFile(await download.path(), 'utf8');
  return { name: download.suggestedFilename(), text };
}

/** Picks a file containing `text`. The restore sheet must be open. */
export async function chooseFile(phone: Phone, text: string, name = 'tumwell-2027-01-06.json') {
  const [fileChooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tap(/^Choose a(nother)? file/),
  ]);
  await fileChooser.setFiles({ name, mimeType: 'application/json', buffer: Buffer.from(text) });
}
