import { Unzip, UnzipInflate } from 'fflate';

import type { Pace } from '../pace';
import { MAX_FILE_BYTES, UnusableFileError } from './limits';

const MAX_FILES = 500;
/** Deflate expands at most a thousandfold, so one step never makes more than 16 MB. */
const STEP_BYTES = 16_384;

function joined(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  chunks.reduce((at, chunk) => (bytes.set(chunk, at), at + chunk.length), 0);
  return bytes;
}

/** The wanted files of a ZIP, by name. What comes out is counted, because the sizes that it states may be false. */
export async function unpack(zip: Uint8Array, wanted: RegExp, pace: Pace): Promise<Map<string, Uint8Array>> {
  const files = new Map<string, Uint8Array>();
  let [started, ended, inflated] = [0, 0, 0];
  let isDamaged = false;
  const unzip = new Unzip((entry) => {
    if (!wanted.test(entry.name)) return;
    const chunks: Uint8Array[] = [];
    started += 1;
    entry.ondata = (error, chunk, isLast) => {
      if (error) return void (isDamaged = true);
      inflated += chunk.length;
      chunks.push(chunk);
      if (!isLast) return;
      files.set(entry.name, joined(chunks.splice(0)));
      ended += 1;
    };
    entry.start();
  });
  unzip.register(UnzipInflate);

  for (let start = 0; start < zip.length && !isDamaged; start += STEP_BYTES) {
    try {
      unzip.push(zip.subarray(start, start + STEP_BYTES), start + STEP_BYTES >= zip.length);
    } catch {
      isDamaged = true;
    }
    if (inflated > MAX_FILE_BYTES || started > MAX_FILES) throw new UnusableFileError('tooLarge');
    await pace(start / zip.length);
  }
  if (isDamaged || ended < started) throw new UnusableFileError('damagedArchive');
  return files;
}
