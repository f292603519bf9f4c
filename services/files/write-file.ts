import { File, Paths } from 'expo-file-system';

import { StoreError } from '@/src/db/engine/errors';

/** Leaves the whole file or none. */
export function writeFile(file: File, content: string | Uint8Array): void {
  try {
    file.create({ overwrite: true });
    file.write(content);
    // On Android, the library writes as many bytes as fit on the disk and reports no failure.
    if (typeof content !== 'string' && file.size !== content.length) throw new Error('The file was cut short');
  } catch (error) {
    if (file.exists) file.delete();
    throw new StoreError('writeFailed', 'file', error);
  }
}

/** Written elsewhere first, so that a full disk cannot spoil the file that is there. */
export async function replaceFile(file: File, content: Uint8Array): Promise<void> {
  const draft = new File(Paths.cache, `draft-${file.name}`);
  writeFile(draft, content);
  await draft.move(file, { overwrite: true });
}
