import './barcodeReader';

import type { Photos } from '@/services/ports/photos';
import { pickPhoto } from '@tumwell/frontend/adapters/photoPicker';
import { resizePhoto } from '@tumwell/frontend/adapters/photoResizer';

import { SAMPLE_PLATES } from '../sample/plates';
import { defineSwitch } from '../switches';

const CACHE_NAME = 'meal-photos';

const permission = defineSwitch('recentPhotos', 'Recent photos', ['unasked', 'allowed', 'denied']);

function getCacheKey(fileName: string): string {
  return `/${CACHE_NAME}/${encodeURIComponent(fileName)}`;
}

/** Uses the real picker and resizer, and replaces the file system with the browser's CacheStorage. */
export const browserPhotos: Photos = {
  pickPhoto,
  async listRecentPhotos(limit) {
    return permission.get() === 'allowed' ? SAMPLE_PLATES.slice(0, limit) : null;
  },
  async requestPermission() {
    if (permission.get() === 'unasked') permission.set('allowed');
    return permission.get() === 'allowed';
  },
  async saveResizedCopy(sourceUri, fileName) {
    const resized = await fetch(await resizePhoto(sourceUri));
    const cache = await caches.open(CACHE_NAME);
    await cache.put(getCacheKey(fileName), new Response(await resized.blob()));
  },
  async resolveUri(fileName) {
    const response = await caches.match(getCacheKey(fileName));
    return response ? URL.createObjectURL(await response.blob()) : null;
  },
  async readBytes(fileName) {
    const response = await caches.match(getCacheKey(fileName));
    if (!response) throw new Error(`Photo not found: fileName=${fileName}`);
    return response.arrayBuffer();
  },
  async deleteFile(fileName) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(getCacheKey(fileName));
  },
  async deleteAllFiles() {
    await caches.delete(CACHE_NAME);
  },
};
