import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

const MAX_FILE_BYTES = 20_000_000;

/** Returns the text of a UTF-8 file without its byte-order mark. */
export async function readTextFile(filePath: string): Promise<string> {
  // `end` is inclusive, so a file over the limit yields one byte more than the limit.
  const bytes = await buffer(createReadStream(filePath, { end: MAX_FILE_BYTES }));
  if (bytes.length > MAX_FILE_BYTES) {
    throw new Error(`${filePath} is larger than ${MAX_FILE_BYTES / 1e6} MB: split it into several files`);
  }
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Error(`${filePath} is not valid UTF-8: save it as "CSV UTF-8"`);
  }
}
