import { resolve } from 'node:path';

import { serve } from '@/server/serve';

import { openInBrowser } from './open-app';
import { buildWebIfStale, WEB_ROOT } from './web-build';

const port = Number(process.env.PORT ?? 8081);
const location = { url: process.env.DATABASE_URL, folder: resolve('data') };

buildWebIfStale();
serve({ webRoot: WEB_ROOT, location, port, host: '127.0.0.1' }).then(
  (address) => openInBrowser(`http://localhost:${new URL(address).port}`),
  (error: NodeJS.ErrnoException) => {
    console.error(error.message || error.code);
    process.exit(1);
  },
);
