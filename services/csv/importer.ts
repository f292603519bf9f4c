// Loaded on first use: the parser, the vocabulary and the character tables are heavy.
import './text-decoder';

import type { PickedFile } from '@/services/files/types';
import { type CsvText, textsOf } from '@/src/domain/csv/decode';
import { MAX_FILE_BYTES, UnusableFileError } from '@/src/domain/csv/file-limits';
import type { Pace } from '@/src/domain/csv/pace';

export { previewImport, storeImport } from '@/src/db/csv/import';
export { readingsToCsv } from '@/src/domain/csv/export';

export async function textsOfFile(file: PickedFile, language: string, pace: Pace): Promise<CsvText[]> {
  if (file.size > MAX_FILE_BYTES) throw new UnusableFileError('tooLarge');
  return textsOf(await file.bytes(), language, pace);
}
