import { createReadStream } from 'node:fs';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';

/** Far above any real record. A longer line is truncated, which makes it invalid JSON. */
const MAX_LINE_LENGTH = 8_000_000;
const GUNZIP_CHUNK_BYTES = 256 * 1024;

function openFile(path: string): Readable {
  const file = createReadStream(path);
  if (!path.endsWith('.gz')) return file;
  // `pipeline` destroys the gunzip stream with any error, so the consumer's loop throws it.
  return pipeline(file, createGunzip({ chunkSize: GUNZIP_CHUNK_BYTES }), () => undefined);
}

/**
 * Yields the trimmed lines of `path`, decompressed if it ends in `.gz`. The last line is empty when
 * the file ends in a newline. Unlike `node:readline`, this caps a line's length and never reads ahead.
 */
export async function* readLines(path: string): AsyncIterable<string> {
  const chunks: AsyncIterable<string> = openFile(path).setEncoding('utf8');
  let partialLine = '';
  for await (const chunk of chunks) {
    const [continuation, ...nextLines] = chunk.split('\n');
    if (partialLine.length <= MAX_LINE_LENGTH) partialLine += continuation;
    for (const nextLine of nextLines) {
      yield partialLine.trim();
      partialLine = nextLine;
    }
  }
  yield partialLine.trim();
}
