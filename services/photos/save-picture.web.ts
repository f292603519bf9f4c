import type { View } from 'react-native';

import { sendFile } from '@/services/files/send-file';

import { capture } from './capture';
import type { PictureResult } from './save-picture';

export async function savePicture(view: View, name: string): Promise<PictureResult> {
  const [, base64] = (await capture(view, 'data-uri')).split(',');
  const content = Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
  return sendFile({ name, mimeType: 'image/png', content });
}
