import './barcodeReader';

import type { Photos } from '@/services/ports/photos';
import { choosePhoto } from '@tumwell/frontend/adapters/photoPicker';
import { shrinkPhoto } from '@tumwell/frontend/adapters/photoShrinker';

import { SAMPLE_PLATES } from '../sample/plates';
import { defineSwitch } from '../switches';

const FOLDER = 'meal-photos';

const access = defineSwitch('recentPhotos', 'Recent photos', ['unasked', 'allowed', 'denied']);

const pathOf = (name: string): string => `/${FOLDER}/${encodeURIComponent(name)}`;

/** The real picker and resizer, with the browser's cache storage for a folder. */
export const browserPhotos: Photos = {
  choose: choosePhoto,
  recent: async (count) => (access.get() === 'allowed' ? SAMPLE_PLATES.slice(0, count) : null),
  async allowRecent() {
    if (access.get() === 'unasked') access.set('allowed');
    return access.get() === 'allowed';
  },
  async keep(address, name) {
    const small = await fetch(await shrinkPhoto(address));
    await (await caches.open(FOLDER)).put(pathOf(name), new Response(await small.blob()));
  },
  async locate(name) {
    const kept = await caches.match(pathOf(name));
    return kept ? URL.createObjectURL(await kept.blob()) : null;
  },
  async read(name) {
    const kept = await caches.match(pathOf(name));
    if (!kept) throw new Error(`No photo is named ${name}`);
    return kept.arrayBuffer();
  },
  remove: async (name) => void (await (await caches.open(FOLDER)).delete(pathOf(name))),
  removeAll: async () => void (await caches.delete(FOLDER)),
};
