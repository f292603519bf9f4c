import type { View } from 'react-native';

// The library paints a shadow over its card, and finds a font's baseline with an image that Tailwind makes a block.
const CORRECTIONS = '* { box-shadow: none !important } body > div > img { display: inline }';

/** A PNG of the whole view. */
export async function capture(view: View, result: 'data-uri'): Promise<string> {
  const { captureRef } = await import('react-native-view-shot');
  const style = Object.assign(document.createElement('style'), { textContent: CORRECTIONS });
  document.head.append(style);
  const uri = await captureRef(view, { format: 'png', result }).finally(() => style.remove());
  if (!uri.startsWith('data:image/png')) throw new Error('The view was hidden before it could be captured');
  return uri;
}
