import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';

import { type ErrorCode, ERROR_STATUS } from '@/src/validators/api';

/** Thrown by a route, it becomes the reply. */
export class HttpError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export const signedOut = (): HttpError => new HttpError('signedOut', 'Sign in, and send the token as a bearer header');

const DISK_FULL_CODES = ['SQLITE_FULL', '53100'];

/** The reply to an error that the request itself caused. */
function asClientError(error: FastifyError): HttpError | null {
  if (error instanceof HttpError) return error;
  if (error instanceof ZodError) {
    const { path, message } = error.issues[0];
    return new HttpError('badRequest', path.length > 0 ? `${path.join('.')}: ${message}` : message);
  }
  if (!error.statusCode || error.statusCode >= 500) return null;
  return new HttpError(error.statusCode === ERROR_STATUS.tooLarge ? 'tooLarge' : 'badRequest', error.message);
}

/** A database error's message can quote the query's values, so only its kind and code are safe to log. */
export function faultSummary(error: unknown): { kind: string; code?: string } {
  return { kind: (error as object).constructor.name, code: (error as { code?: string }).code };
}

function asServerError(error: FastifyError, request: FastifyRequest): HttpError {
  request.log.error({ route: request.routeOptions.url, fault: faultSummary(error) }, 'Request failed');
  return DISK_FULL_CODES.includes(error.code)
    ? new HttpError('diskFull', "The server's disk is full, and nothing was stored")
    : new HttpError('serverFault', 'The server could not handle the request');
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { code, message } = asClientError(error) ?? asServerError(error, request);
  return reply.status(ERROR_STATUS[code]).send({ error: code, message });
}
