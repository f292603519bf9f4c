// Makes an exported web app installable and able to start offline.
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { getManifest } from '@serwist/build';
import { build } from 'esbuild';

import app from '@/app.json';
import { palettes } from '@/constants/colors';
import { type Catalogue, LANGUAGE_TAGS, LANGUAGES } from '@/src/i18n/languages';

const WORKER_FILE = 'service-worker.js';
const LARGEST_FILE_BYTES = 20_000_000;

const icon = (name: string, size: number, purpose = 'any'): object => ({
  src: `/icons/${name}.png`,
  sizes: `${size}x${size}`,
  type: 'image/png',
  purpose,
});

const webManifest = (lang: string, { device }: Catalogue): object => ({
  id: '/',
  lang,
  name: app.expo.name,
  short_name: app.expo.name,
  start_url: '/',
  display: 'standalone',
  background_color: palettes.light.page,
  theme_color: palettes.light.primary,
  icons: [icon('192', 192), icon('512', 512), icon('maskable', 512, 'maskable')],
  shortcuts: [
    { name: device.quickActions.add, url: '/reading', icons: [icon('192', 192)] },
    { name: device.quickActions.charts, url: '/charts', icons: [icon('192', 192)] },
  ],
  // A second window could not open the logbook.
  launch_handler: { client_mode: 'navigate-existing' },
});

/** A folder in brackets groups screens without being part of their addresses. */
function pageSegmentsIn(folder: string): string[] {
  return readdirSync(folder).flatMap((name) => {
    if (name.startsWith('(')) return pageSegmentsIn(join(folder, name));
    return /^([_+]|index\.)/.test(name) ? [] : name.replace(/\.tsx$/, '');
  });
}

async function makeOfflineApp(root: string): Promise<void> {
  for (const language of LANGUAGE_TAGS) {
    const manifest = webManifest(language, await LANGUAGES[language].load());
    writeFileSync(join(root, `manifest.${language}.json`), JSON.stringify(manifest));
  }
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: root,
    globPatterns: ['**/*'],
    // Given here because the default leaves out `assets/node_modules`.
    globIgnores: [WORKER_FILE, 'metadata.json', '**/*.gz'],
    maximumFileSizeToCacheInBytes: LARGEST_FILE_BYTES,
    // These are taken from the browser's cache, where the first visit has just put them.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  });
  if (warnings.length > 0) throw new Error(`The app would not be whole offline: ${warnings.join(' ')}`);
  await build({
    entryPoints: ['services/browser/worker/index.ts'],
    outfile: join(root, WORKER_FILE),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: { APP_FILES: JSON.stringify(manifestEntries), PAGE_SEGMENTS: JSON.stringify(pageSegmentsIn('app')) },
  });
}

void makeOfflineApp(process.argv[2]);
