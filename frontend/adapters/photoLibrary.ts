import {
  AssetField,
  getPermissionsAsync,
  MediaType,
  Query,
  requestPermissionsAsync,
} from 'expo-media-library';

import type { PhotoLibrary } from '@/services/ports/photos';

import { choosePhoto } from './photoPicker';

const READ_PHOTOS: Parameters<typeof getPermissionsAsync> = [false, ['photo']];

export const phoneLibrary: PhotoLibrary = {
  choose: choosePhoto,
  async recent(count) {
    if (!(await getPermissionsAsync(...READ_PHOTOS)).granted) return null;
    const assets = await new Query()
      .eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
      .orderBy({ key: AssetField.CREATION_TIME, ascending: false })
      .limit(count)
      .exe();
    // An id is a ph:// or content:// address, which can be drawn without fetching the original.
    return assets.map((asset) => asset.id);
  },
  allowRecent: async () => (await requestPermissionsAsync(...READ_PHOTOS)).granted,
};
