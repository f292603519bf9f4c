import type * as z from 'zod';

import { parsedJson } from '@/src/domain/parsed-json';
import { type ErrorCode, errorReplySchema, ERROR_STATUS } from '@/src/validators/api';

export type ApiFailure = ErrorCode | 'unreachable' | 'notOurServer';

export class ApiError extends Error {
  constructor(readonly failure: ApiFailure) {
    super(failure);
    this.name = 'ApiError';
  }
}

export const failedWith = (error: unknown, failure: ApiFailure): boolean =>
  error instanceof ApiError && error.failure === failure;

export interface Call {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  body?: string | Uint8Array<ArrayBuffer>;
  mimeType?: string;
  /** A whole backup or report, which may take minutes. */
  isLarge?: boolean;
  /** Required of a reply that has no body to check: some other site's page must not count as done. */
  status?: number;
  signal?: AbortSignal;
}

const TIMEOUT_MS = 45_000;
const LARGE_TIMEOUT_MS = 600_000;

/** A proxy in front of the server answers with a status of its own and no code. */
function failureOfStatus(status: number): ApiFailure {
  if (status === ERROR_STATUS.signedOut) return 'signedOut';
  if (status === ERROR_STATUS.tooLarge) return 'tooLarge';
  return status >= 500 || status === 429 ? 'serverFault' : 'notOurServer';
}

/** Gives the reply's text. Whatever goes wrong is an ApiError. */
export async function request(server: string, token: string | null, call: Call): Promise<string> {
  const { method, path, body, mimeType = 'application/json', isLarge, signal } = call;
  const headers = { ...(token && { authorization: `Bearer ${token}` }), ...(body && { 'content-type': mimeType }) };
  const abort = new AbortController();
  if (signal?.aborted) abort.abort();
  signal?.addEventListener('abort', () => abort.abort());
  const timer = setTimeout(() => abort.abort(), isLarge ? LARGE_TIMEOUT_MS : TIMEOUT_MS);
  const { ok, status, text } = await fetch(server + path, { method, headers, body, signal: abort.signal })
    .then(async (response) => ({ ok: response.ok, status: response.status, text: await response.text() }))
    .catch(() => Promise.reject(new ApiError('unreachable')))
    .finally(() => clearTimeout(timer));
  if (!ok) throw new ApiError(errorReplySchema.safeParse(parsedJson(text)).data?.error ?? failureOfStatus(status));
  if (status !== (call.status ?? status)) throw new ApiError('notOurServer');
  return text;
}

export function readReply<Value>(text: string, schema: z.ZodType<Value>): Value {
  const value = schema.safeParse(parsedJson(text)).data;
  if (value === undefined) throw new ApiError('notOurServer');
  return value;
}
