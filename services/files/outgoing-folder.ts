import { Directory, File, Paths } from 'expo-file-system';

import type { Store } from '@/src/db/store';

import type { OutgoingFile } from './types';
import { writeFile } from './write-file';

function emptiedFolder(): Directory {
  const folder = new Directory(Paths.cache, 'outgoing');
  if (folder.exists) folder.delete();
  folder.create();
  return folder;
}

/** The last file that was shared may hold that person's readings. */
export function emptyOutgoingWhenProfileGoes(store: Store): void {
  let profiles = store.profiles.live;
  store.subscribe(() => {
    const isAnyGone = profiles.some(({ id }) => store.profiles.get(id)?.deleted !== false);
    profiles = store.profiles.live;
    // In a promise, so that a refusal cannot fail the deletion.
    if (isAnyGone) void Promise.resolve().then(emptiedFolder);
  });
}

/** Writes a file for another app to take. The folder is emptied first, so files never pile up. */
export function writeOutgoing({ name, content }: OutgoingFile): File {
  const file = new File(emptiedFolder(), name);
  writeFile(file, content);
  return file;
}
