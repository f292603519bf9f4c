import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';

import { type RefusalCode, REFUSALS } from '@/src/validators/api';

export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
  ) {
    super(message);
  }
}

function asRefusal(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodError) {
    const { path, message } = error.issues[0];
    return new Refusal('badRequest', path.length > 0 ? `${path.join('.')}: ${message}` : message);
  }
  if (!error.statusCode || error.statusCode >= 500) return null;
  return new Refusal(error.statusCode === REFUSALS.tooLarge ? 'tooLarge' : 'badRequest', error.message);
}

/** A database error's message quotes the query's values, so only its kind and code are safe to log. */
export function faultSummary(error: unknown): { kind: string; code?: string } {
  const { cause = error } = error as { cause?: unknown };
  return { kind: (cause as object).constructor.name, code: (cause as { code?: string }).code };
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const refusal = asRefusal(error);
  if (!refusal) request.log.error({ route: request.routeOptions.url, fault: faultSummary(error) }, 'Request failed');
  const { code, message } = refusal ?? new Refusal('serverFault', 'The server could not handle the request');
  return reply.status(REFUSALS[code]).send({ error: code, message });
}
