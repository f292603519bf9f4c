import { Directory, File, Paths } from 'expo-file-system';

import type { OutgoingFile } from './types';
import { writeFile } from './write-file';

/** Writes a file for another app to take. The folder is emptied first, so files never pile up. */
export function writeOutgoing({ name, content }: OutgoingFile): File {
  const folder = new Directory(Paths.cache, 'outgoing');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  writeFile(file, content);
  return file;
}
