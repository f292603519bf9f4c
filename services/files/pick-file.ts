import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { PickedFile } from './types';

/** Null when cancelled. Any type is accepted, because Android's providers disagree on what a CSV file is. */
export async function pickFile(maxBytes: number): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  const { size } = copy;
  // The picker's copy holds health data, so it goes once it has been read, or now if the caller will refuse it.
  if (size > maxBytes) copy.delete();
  return { name: asset.name, size, bytes: () => copy.bytes().finally(() => copy.delete()) };
}
