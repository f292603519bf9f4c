// Loaded when the first file is chosen: the parser and the character tables are heavy.
import type { PickedFile } from '@/services/files/types';
import { textOf } from '@/src/domain/csv/decode';
import type { Pace } from '@/src/domain/csv/pace';
import { MAX_FILE_BYTES, Refusal } from '@/src/domain/csv/refusal';

export { previewImport, storeImport } from '@/src/db/csv-import';

export async function textOfFile(file: PickedFile, pace: Pace): Promise<string> {
  if (file.size > MAX_FILE_BYTES) throw new Refusal('tooLarge');
  return textOf(await file.bytes(), pace);
}
