import {
  AssetField,
  getPermissionsAsync,
  MediaType,
  Query,
  requestPermissionsAsync,
} from 'expo-media-library';

import type { PhotoLibrary } from '@/services/ports/photos';

import { pickPhoto } from './photoPicker';

const WRITE_ONLY = false;

export const phoneLibrary: PhotoLibrary = {
  pickPhoto,
  async listRecentPhotos(limit) {
    const permission = await getPermissionsAsync(WRITE_ONLY, ['photo']);
    if (!permission.granted) return null;
    const assets = await new Query()
      .eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
      .orderBy({ key: AssetField.CREATION_TIME, ascending: false })
      .limit(limit)
      .exe();
    // `asset.id` is a ph:// or content:// URI, which renders without downloading the original.
    return assets.map((asset) => asset.id);
  },
  async requestPermission() {
    const permission = await requestPermissionsAsync(WRITE_ONLY, ['photo']);
    return permission.granted;
  },
};
