// UNBUILT
import type { Photos } from '@/services/ports/photos';

export const browserPhotos: Photos = {};
