import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** A PNG of the whole view. iOS's default way of drawing gives a blank picture of a tall view or one off the screen. */
export function capture(view: View, result: 'data-uri' | 'tmpfile'): Promise<string> {
  return captureRef(view, { format: 'png', result, useRenderInContext: true });
}
