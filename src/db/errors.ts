export type StoreFailure = 'damaged' | 'newerVersion' | 'readFailed' | 'writeFailed' | 'invalidRecord' | 'dayTooLarge';

/** The message names a key at most, never a record's content. */
export class StoreError extends Error {
  constructor(
    readonly failure: StoreFailure,
    detail: string,
    cause?: unknown,
  ) {
    super(`${failure}: ${detail}`, { cause });
    this.name = 'StoreError';
  }
}

/** Runs a decoder, and reports anything it throws as damage under `key`. */
export function decodeOrDamaged<Value>(key: string, decode: () => Value): Value {
  try {
    return decode();
  } catch (cause) {
    throw new StoreError('damaged', key, cause);
  }
}
