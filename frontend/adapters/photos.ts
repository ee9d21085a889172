import { Directory, File, Paths } from 'expo-file-system';

import type { Photos } from '@/services/ports/photos';

import { phoneLibrary } from './photoLibrary';
import { shrinkPhoto } from './photoShrinker';

const folder = (): Directory => new Directory(Paths.document, 'meal-photos');

/** A restored meal may name any path, and only this folder is ever looked in. */
const fileNamed = (name: string): File => new File(folder(), Paths.basename(name));

function discard(item: File | Directory): void {
  if (item.exists) item.delete();
}

export const phonePhotos: Photos = {
  ...phoneLibrary,
  async keep(address, name) {
    const small = new File(await shrinkPhoto(address));
    folder().create({ idempotent: true });
    await small.move(fileNamed(name));
    // The camera and the picker leave a full-size copy in the cache.
    if (address.startsWith(Paths.cache.uri)) discard(new File(address));
  },
  async locate(name) {
    const file = fileNamed(name);
    return file.exists ? file.uri : null;
  },
  read: async (name) => fileNamed(name).arrayBuffer(),
  remove: async (name) => discard(fileNamed(name)),
  removeAll: async () => discard(folder()),
};
