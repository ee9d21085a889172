import { Directory, File, Paths } from 'expo-file-system';

import type { Photos } from '@/services/ports/photos';

import { phoneLibrary } from './photoLibrary';
import { resizePhoto } from './photoResizer';

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'meal-photos');
}

/** A restored meal's `fileName` may contain a path, so only its base name is used. */
function getPhotoFile(fileName: string): File {
  return new File(getPhotoDirectory(), Paths.basename(fileName));
}

function deleteIfExists(target: File | Directory): void {
  if (target.exists) target.delete();
}

export const phonePhotos: Photos = {
  ...phoneLibrary,
  async saveResizedCopy(sourceUri, fileName) {
    const resizedFile = new File(await resizePhoto(sourceUri));
    getPhotoDirectory().create({ idempotent: true });
    await resizedFile.move(getPhotoFile(fileName));
    // The camera and the picker write a full-size copy, with EXIF data, to the cache directory.
    if (sourceUri.startsWith(Paths.cache.uri)) deleteIfExists(new File(sourceUri));
  },
  async resolveUri(fileName) {
    const file = getPhotoFile(fileName);
    return file.exists ? file.uri : null;
  },
  readBytes: async (fileName) => getPhotoFile(fileName).arrayBuffer(),
  deleteFile: async (fileName) => deleteIfExists(getPhotoFile(fileName)),
  deleteAllFiles: async () => deleteIfExists(getPhotoDirectory()),
};
