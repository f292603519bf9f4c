import fastifyStatic from '@fastify/static';
import Fastify, { type FastifyInstance } from 'fastify';

export async function buildServer({ webRoot }: { webRoot: string }): Promise<FastifyInstance> {
  const server = Fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: webRoot });
  // The app routes in the browser, so any page address gets the same document.
  server.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  return server;
}
