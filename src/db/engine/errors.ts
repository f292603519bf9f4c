export type StoreFailure = 'damaged' | 'newerVersion' | 'readFailed' | 'writeFailed' | 'invalidRecord' | 'profileGone';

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
