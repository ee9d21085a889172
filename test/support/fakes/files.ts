import type { Files, PickedFile } from '@/services/ports/files';

export function pickedFile(content: string | Buffer, name = 'diary.json'): PickedFile {
  const bytes = Buffer.from(content);
  return { name, size: bytes.length, bytes: async () => bytes };
}

/** `shared` holds what reached the share sheet: the text written, or the address handed over. */
export function fakeFiles() {
  const shared: { name: string; text?: string; uri?: string }[] = [];
  const files: Files = {
    async shareText(name, pieces) {
      let text = '';
      for await (const piece of pieces) text += piece;
      shared.push({ name, text });
    },
    shareFile: async (name, uri) => void shared.push({ name, uri }),
    pick: async () => null,
    clear: async () => void shared.splice(0),
  };
  return { ...files, shared };
}
