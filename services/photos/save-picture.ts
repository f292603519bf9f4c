import { Asset, requestPermissionsAsync } from 'expo-media-library';
import type { View } from 'react-native';
import { releaseCapture } from 'react-native-view-shot';

import type { SendOutcome } from '@/services/files/types';

import { capture } from './capture';

export type PictureResult = 'saved' | 'denied' | SendOutcome;

/** `_name` is for the browser's download: a photo library shows no file names. */
export async function savePicture(view: View, _name: string): Promise<PictureResult> {
  const writeOnly = true;
  if (!(await requestPermissionsAsync(writeOnly, [])).granted) return 'denied';
  const path = await capture(view, 'tmpfile');
  try {
    // iOS gives a bare path, Android a URI.
    await Asset.create(path.startsWith('file://') ? path : `file://${path}`);
  } finally {
    releaseCapture(path);
  }
  return 'saved';
}
