export const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_ROWS = 500_000;
/** Blank ones included. A spreadsheet may save all of its 1,048,576. */
export const MAX_LINES = 2_000_000;
export const MAX_COLUMNS = 1000;
/** Different ones; a header may be repeated any number of times. */
export const MAX_HEADERS = 500;

export type FileProblem =
  | 'empty'
  | 'noHeader'
  | 'datesAcross'
  | 'noReadings'
  | 'damagedArchive'
  | 'noCsvInArchive'
  | 'otherArchive'
  | 'otherWorkbook'
  | 'richText'
  | 'pdf'
  | 'notText'
  | 'tooLarge'
  | 'tooManyRows'
  | 'tooManyColumns';

/** The file as a whole cannot be imported. */
export class UnusableFileError extends Error {
  constructor(readonly problem: FileProblem) {
    super(problem);
    this.name = 'UnusableFileError';
  }
}
