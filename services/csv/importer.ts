// Loaded on first use: the parsers, the vocabulary and the character tables are heavy.
import type { PickedFile } from '@/services/files/types';
import { MAX_FILE_BYTES, UnusableFileError } from '@/src/domain/csv/file/limits';
import { type OpenedFile, openFile } from '@/src/domain/csv/file/open';
import type { Pace } from '@/src/domain/csv/pace';

export { previewImport, storeImport } from '@/src/db/csv/import';
export { undoImport } from '@/src/db/csv/undo';
export { dosesAndEntriesToCsv } from '@/src/domain/csv/write/doses-and-entries';
export { readingsToCsv } from '@/src/domain/csv/write/readings';

export async function openPicked(file: PickedFile, language: string, pace: Pace): Promise<OpenedFile> {
  if (file.size > MAX_FILE_BYTES) throw new UnusableFileError('tooLarge');
  return openFile(await file.bytes(), language, pace);
}
