import type { Photos } from '@/services/ports/photos';

/** `files` maps each file name to its source URI, which also serves as the file's content. */
export function createFakePhotos() {
  const files = new Map<string, string>();
  const photos: Photos = {
    pickPhoto: async () => 'file:///library/lunch.jpg',
    listRecentPhotos: async () => null,
    requestPermission: async () => false,
    saveResizedCopy: async (sourceUri, fileName) => void files.set(fileName, sourceUri),
    resolveUri: async (fileName) => files.get(fileName) ?? null,
    async readBytes(fileName) {
      if (!files.has(fileName)) throw new Error(`Photo not found: fileName=${fileName}`);
      return new TextEncoder().encode(files.get(fileName)).buffer;
    },
    deleteFile: async (fileName) => void files.delete(fileName),
    deleteAllFiles: async () => files.clear(),
  };
  return { ...photos, files };
}
