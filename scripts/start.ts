import { buildServer } from '@/server/app';

import { openInBrowser } from './open-app';
import { buildWebIfStale, WEB_ROOT } from './web-build';

const port = Number(process.env.PORT ?? 8081);

buildWebIfStale();
void buildServer({ webRoot: WEB_ROOT })
  .then((server) => server.listen({ port, host: '127.0.0.1' }))
  .then(() => openInBrowser(`http://localhost:${port}`));
