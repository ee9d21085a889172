import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Widget } from '@/services/ports/widget';

/** A browser has no home screen, so the snapshot is kept under `dev.widget` in local storage. */
export const browserWidget: Widget = {
  show: (snapshot) => AsyncStorage.setItem('dev.widget', JSON.stringify(snapshot)),
};
