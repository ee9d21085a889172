import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileName, Files } from '@/services/ports/files';

/** Folders in the cache. expo-print and expo-document-picker chose the names of theirs. */
const FOLDERS = { shared: 'Shared', printed: 'Print', picked: 'DocumentPicker' };

function removeFolder(name: string): void {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

/** The file stays after the sheet closes, since the app that receives it may read it later. */
async function share(name: FileName, fill: (file: File) => Promise<void>): Promise<void> {
  const file = new File(Paths.cache, FOLDERS.shared, name);
  file.create({ intermediates: true, overwrite: true });
  await fill(file);
  await shareAsync(file.uri, { mimeType: file.type });
}

export const phoneFiles: Files = {
  shareText: (name, pieces) =>
    share(name, async (file) => {
      for await (const piece of pieces) file.write(piece, { append: true });
    }),
  shareFile: (name, uri) => share(name, (file) => new File(uri).move(file, { overwrite: true })),
  async pick() {
    removeFolder(FOLDERS.picked);
    // Any type may be chosen, because mail and chat apps often mislabel a JSON file.
    const [asset] = (await getDocumentAsync()).assets ?? [];
    if (!asset) return null;
    const copy = new File(asset.uri);
    return { name: asset.name, size: copy.size, bytes: () => copy.bytes() };
  },
  clear: async () => Object.values(FOLDERS).forEach(removeFolder),
};
