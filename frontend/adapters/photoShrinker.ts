import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** Even pure noise at this size and quality is well under the server's 2 MB. */
const LONG_EDGE = 1024;
const QUALITY = 0.8;

/** Writes a temporary JPEG from the pixels alone, so the place and camera are left behind. */
export async function shrinkPhoto(address: string): Promise<string> {
  const context = ImageManipulator.manipulate(address);
  const full = await context.renderAsync();
  const edge = full.width >= full.height ? 'width' : 'height';
  const small = await context.resize({ [edge]: Math.min(full[edge], LONG_EDGE) }).renderAsync();
  const { uri } = await small.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY });
  for (const bitmap of [context, full, small]) bitmap.release();
  return uri;
}
