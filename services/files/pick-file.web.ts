import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from './types';

export async function pickFile(_maxBytes: number): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ type: '*/*', base64: false })).assets?.[0]?.file;
  return file
    ? { name: file.name, size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) }
    : null;
}
