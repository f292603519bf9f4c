import type { View } from 'react-native';

// The library paints a shadow over its card, and finds a font's baseline with an image that Tailwind makes a block.
const CORRECTIONS = '* { box-shadow: none !important } body > div > img { display: inline }';

const LEFT_OUT = 'data-html2canvas-ignore';

/** The library begins by copying the whole page, which takes seconds with a long list and charts in the other tabs. */
function withRestOfPageLeftOut<Result>(view: Element, start: () => Result): Result {
  const rest: Element[] = [];
  for (let inner = view; inner !== document.body && inner.parentElement; inner = inner.parentElement) {
    rest.push(...[...inner.parentElement.children].filter((other) => other !== inner && !other.hasAttribute(LEFT_OUT)));
  }
  for (const other of rest) other.setAttribute(LEFT_OUT, '');
  try {
    return start();
  } finally {
    for (const other of rest) other.removeAttribute(LEFT_OUT);
  }
}

/** A PNG of the whole view. */
export async function capture(view: View, result: 'data-uri'): Promise<string> {
  const { captureRef } = await import('react-native-view-shot');
  const style = Object.assign(document.createElement('style'), { textContent: CORRECTIONS });
  document.head.append(style);
  const picture = withRestOfPageLeftOut(view as unknown as Element, () => captureRef(view, { format: 'png', result }));
  const uri = await picture.finally(() => style.remove());
  if (!uri.startsWith('data:image/png')) throw new Error('The view was hidden before it could be captured');
  return uri;
}
