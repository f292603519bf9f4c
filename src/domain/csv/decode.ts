import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { chardet } from 'jschardet';

import { csvFilesIn } from './archive';
import { type FileProblem, UnusableFileError } from './file-limits';
import type { Pace } from './pace';

/** The text of a chosen file, or of one of the files in a chosen archive. */
export interface CsvText {
  /** Its name in the archive; empty outside one. */
  name: string;
  text: string;
}

const SIGNATURES: [RegExp, FileProblem][] = [
  [/^\xd0\xcf\x11\xe0/, 'workbook'],
  [/^\x1f\x8b|^Rar!|^7z\xbc/, 'otherArchive'],
  [/^\{\\rtf/, 'richText'],
  [/^%PDF/, 'pdf'],
  // UTF-32 and ISO 2022, which the decoder does not read.
  [/^\xff\xfe\0\0|^\0\0\xfe\xff|\x1b\$/, 'notText'],
];
const SIGNATURE_BYTES = 512;

// A few accents among thousands of digits do not show a code page, so it is the one that Windows uses for the language.
const CODE_PAGES: Record<string, string> = {
  'windows-1250': 'pl cs sk hu sl hr ro bs sq',
  'windows-1251': 'ru uk bg sr be mk kk',
  'windows-1253': 'el',
  'windows-1254': 'tr',
  'windows-1255': 'he',
  'windows-1256': 'ar fa ur',
  'windows-1257': 'et lv lt',
  ms932: 'ja',
  gb18030: 'zh',
  'euc-kr': 'ko',
};

// No language has a word like "ãîñòè" or "posi³ek", which is what another language's code page gives.
const GARBLED_WORD = /[\xc0-\xff]{5}|[a-z][³¹¿][a-z]/;

const openingOf = (bytes: Uint8Array): string => String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTES));

function textOf(bytes: Uint8Array, language: string): string {
  const opening = openingOf(bytes);
  const known = SIGNATURES.find(([signature]) => signature.test(opening));
  if (known) throw new UnusableFileError(known[1]);
  const codePage = Object.keys(CODE_PAGES).find((page) => CODE_PAGES[page].split(' ').includes(language));
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ['utf-8', 'windows-1252'],
    maxBytes: bytes.length + 1,
  });
  const text = legacyHookDecode(bytes, encoding === 'utf-8' ? encoding : (codePage ?? 'windows-1252'));
  if (encoding !== 'utf-8' && GARBLED_WORD.test(text)) throw new UnusableFileError('notText');
  return text;
}

/** `language` is the device's, such as "pl". */
export async function textsOf(bytes: Uint8Array, language: string, pace: Pace): Promise<CsvText[]> {
  const files = /^PK[\x03\x05]/.test(openingOf(bytes)) ? await csvFilesIn(bytes, pace) : [{ name: '', bytes }];
  return files.map((file) => ({ name: file.name, text: textOf(file.bytes, language) }));
}
