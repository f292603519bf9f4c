import type { Outlets } from './types';

// Not every browser waits for its dialog or says when it closes, so a frame stays until the next print.
let lastFrame: HTMLIFrameElement | undefined;

export const outlets: Outlets = {
  // expo-print would print the app's own page, so the report gets a frame of its own.
  async print({ title, html }) {
    lastFrame?.remove();
    const frame = (lastFrame = document.createElement('iframe'));
    frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
    frame.style.cssText = 'position: fixed; width: 0; height: 0; visibility: hidden';
    frame.srcdoc = html;
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    const page = frame.contentWindow as Window;
    // "Save as PDF" names the file after the tab.
    const appTitle = document.title;
    document.title = title;
    try {
      page.print();
    } finally {
      document.title = appTitle;
    }
    return 'browser';
  },
  // A mailto: link cannot carry a file.
  compose: async () => false,
};
