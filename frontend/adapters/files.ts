import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileName, Files } from '@/services/ports/files';

/** Every name except `shared` is fixed by the Expo module that writes to that directory. */
const CACHE_DIRECTORIES = {
  shared: 'Shared',
  printed: 'Print',
  picked: 'DocumentPicker',
  // A photo stays in one of these when saving it fails or is interrupted.
  capturedPhotos: 'Camera',
  pickedPhotos: 'ImagePicker',
  resizedPhotos: 'ImageManipulator',
};

/** Android offers the apps that accept the type. */
const MIME_TYPES: Record<string, string> = {
  '.json': 'application/json',
  '.csv': 'text/csv',
  '.pdf': 'application/pdf',
};

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

/** Keeps the file after the share sheet closes, because the receiving app may read it later. */
async function createAndShareFile(
  name: FileName,
  writeContent: (file: File) => Promise<void>
): Promise<void> {
  const file = new File(Paths.cache, CACHE_DIRECTORIES.shared, name);
  file.create({ intermediates: true, overwrite: true });
  await writeContent(file);
  await shareAsync(file.uri, { mimeType: MIME_TYPES[file.extension] });
}

export const phoneFiles: Files = {
  shareText: (name, chunks) =>
    createAndShareFile(name, async (file) => {
      for await (const chunk of chunks) file.write(chunk, { append: true });
    }),
  shareFile: (name, uri) =>
    createAndShareFile(name, (file) => new File(uri).move(file, { overwrite: true })),
  async pick() {
    deleteCacheDirectory(CACHE_DIRECTORIES.picked);
    // Any type may be chosen, because mail and chat apps often mislabel a JSON file.
    const [asset] = (await getDocumentAsync()).assets ?? [];
    if (!asset) return null;
    const copy = new File(asset.uri);
    return { name: asset.name, size: copy.size, bytes: () => copy.bytes() };
  },
  clear: async () => Object.values(CACHE_DIRECTORIES).forEach(deleteCacheDirectory),
};
