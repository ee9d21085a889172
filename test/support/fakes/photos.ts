import type { Photos } from '@/services/ports/photos';

/** A kept photo's bytes are the address that it came from. */
export function fakePhotos() {
  const kept = new Map<string, string>();
  const photos: Photos = {
    choose: async () => null,
    recent: async () => null,
    allowRecent: async () => false,
    keep: async (address, name) => void kept.set(name, address),
    locate: async (name) => kept.get(name) ?? null,
    async read(name) {
      if (!kept.has(name)) throw new Error(`No photo is named ${name}`);
      return new TextEncoder().encode(kept.get(name)).buffer;
    },
    remove: async (name) => void kept.delete(name),
    removeAll: async () => kept.clear(),
  };
  return { ...photos, kept };
}
