export const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_ROWS = 500_000;

export type RefusalReason =
  'empty' | 'noHeader' | 'zip' | 'workbook' | 'richText' | 'pdf' | 'notText' | 'tooLarge' | 'tooManyRows';

/** The file as a whole cannot be imported. */
export class Refusal extends Error {
  constructor(readonly reason: RefusalReason) {
    super(reason);
    this.name = 'Refusal';
  }
}
