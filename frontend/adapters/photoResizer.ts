import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** These two values keep the JPEG well under `API_LIMITS.photoBytes`. */
const MAX_EDGE_PIXELS = 1024;
const JPEG_QUALITY = 0.8;

/** Re-encodes the pixels of `sourceUri`, which drops EXIF data. Returns a temporary file's URI. */
export async function resizePhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  const original = await context.renderAsync();
  const longEdge = original.width >= original.height ? 'width' : 'height';
  const size = { [longEdge]: Math.min(original[longEdge], MAX_EDGE_PIXELS) };
  const resized = await context.resize(size).renderAsync();
  const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const nativeObject of [context, original, resized]) nativeObject.release();
  return uri;
}
