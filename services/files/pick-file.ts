import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { PickedFile } from './types';

/** Null when cancelled. Any type is accepted, because Android's providers disagree on what a CSV file is. */
export async function pickFile(maxBytes: number): Promise<PickedFile | null> {
  // iOS already hands over a copy. If the library made another, the first would stay where the app cannot find it.
  const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: Platform.OS !== 'ios' })).assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  try {
    const { size } = copy;
    const content = size > maxBytes ? null : await copy.bytes();
    return { name: asset.name, size, bytes: async () => content ?? Promise.reject(new Error('The file is too large')) };
  } finally {
    // It holds health data.
    copy.delete();
  }
}
