import { useStored } from '@/hooks/useStored';

/** Returns a renderable URI for `photoUri`, null if the file is missing, or undefined while loading. */
export function usePhotoSource(photoUri: string): string | null | undefined {
  const query = useStored({
    key: ['photo', photoUri],
    topics: [],
    read: ({ ports }) => ports.photos.resolveUri(photoUri),
  });
  return query.isError ? null : query.data;
}
