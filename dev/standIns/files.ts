import type { FileName, Files, PickedFile } from '@/services/ports/files';

import { defineSwitch } from '../switches';

const shareSheet = defineSwitch('shareSheet', 'Share sheet', ['working', 'failing']);

const downloaded = new Set<string>();

async function download(name: FileName, uri: string): Promise<void> {
  downloaded.add(uri);
  if (shareSheet.get() === 'failing') throw new Error('The share sheet did not open');
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

function picked(file: File): PickedFile {
  const bytes = async (): Promise<Uint8Array> => new Uint8Array(await file.arrayBuffer());
  return { name: file.name, size: file.size, bytes };
}

/** A download stands in for the share sheet, and the browser's file chooser for the phone's. */
export const browserFiles: Files = {
  async shareText(name, pieces) {
    const parts: Blob[] = [];
    for await (const piece of pieces) parts.push(new Blob([piece]));
    await download(name, URL.createObjectURL(new Blob(parts)));
  },
  shareFile: download,
  pick: () =>
    new Promise((resolve) => {
      const chooser = Object.assign(document.createElement('input'), { type: 'file' });
      chooser.onchange = chooser.oncancel = () => {
        const file = chooser.files?.[0];
        resolve(file ? picked(file) : null);
      };
      chooser.click();
    }),
  async clear() {
    downloaded.forEach((uri) => URL.revokeObjectURL(uri));
    downloaded.clear();
  },
};
