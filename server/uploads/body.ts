import type { FastifyInstance, FastifyRequest } from 'fastify';

import { HttpError } from '../errors';

/** Leaves bodies of these types unread, for `readBody`, and refuses all others. */
export function streamBodiesOf(api: FastifyInstance, mimeTypes: readonly string[]): void {
  api.removeAllContentTypeParsers();
  for (const mimeType of mimeTypes) api.addContentTypeParser(mimeType, (_request, _body, done) => done(null, mimeType));
}

/** The request's body as it arrives. */
export async function* readBody({ raw, headers }: FastifyRequest, maxBytes: number): AsyncGenerator<Buffer> {
  const tooLarge = new HttpError('tooLarge', `The limit is ${maxBytes / 1e6} MB`);
  if (Number(headers['content-length']) > maxBytes) throw tooLarge;
  let size = 0;
  try {
    for await (const part of raw.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      size += part.length;
      if (size > maxBytes) throw tooLarge;
      yield part;
    }
  } catch (error) {
    throw raw.readableAborted ? new HttpError('badRequest', 'The upload was cut off') : error;
  } finally {
    // A browser reads the reply only once it has sent everything, so the rest of a refused body is let through unread.
    raw.resume();
  }
}
