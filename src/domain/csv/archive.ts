import { Unzip, UnzipInflate } from 'fflate';

import { MAX_FILE_BYTES, UnusableFileError } from './file-limits';
import type { Pace } from './pace';

const WORKBOOK_PART = /^(\[Content_Types]\.xml|mimetype|xl\/.*)$|\.iwa$/;
const TEXT_FILE = /\.(csv|tsv|txt)$/i;
const HIDDEN_FILE = /(^|\/)(\.|__MACOSX\/)/;
const MAX_FILES = 500;
/** Deflate expands at most a thousandfold, so one step never makes more than 16 MB. */
const STEP_BYTES = 16_384;

function joined(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  chunks.reduce((at, chunk) => (bytes.set(chunk, at), at + chunk.length), 0);
  return bytes;
}

/** The CSV files in a ZIP. What comes out is counted, because the sizes that an archive states may be false. */
export async function csvFilesIn(zip: Uint8Array, pace: Pace): Promise<{ name: string; bytes: Uint8Array }[]> {
  const files: { name: string; chunks: Uint8Array[]; isWhole: boolean }[] = [];
  let inflated = 0;
  let isWorkbook = false;
  let isDamaged = false;
  const unzip = new Unzip((entry) => {
    isWorkbook ||= WORKBOOK_PART.test(entry.name);
    if (!TEXT_FILE.test(entry.name) || HIDDEN_FILE.test(entry.name)) return;
    const file: (typeof files)[number] = { name: entry.name, chunks: [], isWhole: false };
    files.push(file);
    entry.ondata = (error, chunk, isLast) => {
      if (error) return void (isDamaged = true);
      inflated += chunk.length;
      file.chunks.push(chunk);
      file.isWhole = isLast;
    };
    entry.start();
  });
  unzip.register(UnzipInflate);

  for (let start = 0; start < zip.length; start += STEP_BYTES) {
    try {
      unzip.push(zip.subarray(start, start + STEP_BYTES), start + STEP_BYTES >= zip.length);
    } catch {
      isDamaged = true;
    }
    if (isWorkbook) throw new UnusableFileError('workbook');
    if (inflated > MAX_FILE_BYTES || files.length > MAX_FILES) throw new UnusableFileError('tooLarge');
    if (isDamaged) break;
    await pace(start / zip.length);
  }
  if (isDamaged || files.some((file) => !file.isWhole)) throw new UnusableFileError('damagedArchive');
  if (files.length === 0) throw new UnusableFileError('noCsvInArchive');
  return files.map(({ name, chunks }) => ({ name, bytes: joined(chunks) }));
}
