import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { HttpError } from '../errors';

const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.[\w.]+$/;

const firstSegmentOf = (url: string): string => url.split(/[/?]/)[1];

/** Comes before the API's routes, so that it learns their addresses. */
export async function serveWebApp(server: FastifyInstance, root: string): Promise<void> {
  await server.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      response.setHeader('cache-control', HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
      response.setHeader('vary', 'accept-encoding');
    },
  });
  const apiSegments = new Set<string>();
  server.addHook('onRoute', ({ url }) => void apiSegments.add(firstSegmentOf(url)));
  // The app routes in the browser, so any page address gets the same document. A missing file is not a page.
  server.setNotFoundHandler(({ method, url }, reply) => {
    const isRead = method === 'GET' || method === 'HEAD';
    const isPage = isRead && !url.split('?')[0].includes('.') && !apiSegments.has(firstSegmentOf(url));
    if (!isPage) throw new HttpError('notFound', 'There is nothing at this address');
    return reply.sendFile('index.html');
  });
}
