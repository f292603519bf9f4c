import type { View } from 'react-native';

/** A PNG of the whole view. iOS's default way of drawing gives a blank picture of a tall view or one off the screen. */
export async function capture(view: View, result: 'data-uri' | 'tmpfile'): Promise<string> {
  const { captureRef } = await import('react-native-view-shot');
  return captureRef(view, { format: 'png', result, useRenderInContext: true });
}
