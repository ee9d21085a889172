import { useEffect, useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { inBackground } from '@/utils/background';

interface RecentPhotos {
  /** Null without library permission. */
  uris: string[] | null;
  isPermissionDenied: boolean;
  requestPermission(): void;
}

const RECENT_PHOTO_LIMIT = 12;

export function useRecentPhotos(): RecentPhotos {
  const { photos } = useRuntime().ports;
  const [uris, setUris] = useState<string[] | null>([]);
  const [isGranted, setGranted] = useState<boolean>();

  useEffect(() => {
    inBackground(photos.listRecentPhotos(RECENT_PHOTO_LIMIT).then(setUris));
  }, [photos, isGranted]);

  return {
    uris,
    isPermissionDenied: isGranted === false,
    requestPermission: () => inBackground(photos.requestPermission().then(setGranted)),
  };
}
