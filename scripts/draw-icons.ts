// Redraws the files in assets/ and public/icons/ from the one mark below: npx tsx scripts/draw-icons.ts
import { chromium } from '@playwright/test';

import { palettes } from '@/constants/colors';

import { launchOptions } from './chromium';

const { primary, page: cream } = palettes.light;

/** A drop with a trend line cut out of it. */
const mark = (scale: number): string => `
  <mask id="cut"><rect width="100" height="100" fill="white"/>
    <path d="M33 63l11-10 10 10 13-15" fill="none" stroke="black" stroke-width="5.5" stroke-linecap="round" stroke-linejoin="round"/></mask>
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <path mask="url(#cut)" fill="${cream}" d="M50 12C60 27 78 43 78 60a28 28 0 0 1-56 0C22 43 40 27 50 12z"/></g>`;

const square = `<rect width="100" height="100" fill="${primary}"/>${mark(0.88)}`;
const rounded = `<rect width="100" height="100" rx="22" fill="${primary}"/>${mark(1)}`;

const PICTURES = [
  { file: 'assets/icon', size: 1024, body: square },
  { file: 'assets/favicon', size: 64, body: rounded },
  { file: 'assets/mark', size: 1024, body: mark(0.62) },
  { file: 'assets/notification', size: 96, body: mark(1.2) },
  { file: 'public/icons/192', size: 192, body: rounded },
  { file: 'public/icons/512', size: 512, body: rounded },
  { file: 'public/icons/maskable', size: 512, body: square },
  { file: 'public/icons/badge', size: 96, body: mark(1.2) },
];

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(launchOptions());
  for (const { file, size, body } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${body}</svg>`);
    await page.screenshot({ path: `${file}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
