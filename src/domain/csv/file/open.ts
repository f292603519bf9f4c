// From a file's bytes to rows of cells.
import { legacyHookDecode } from '@exodus/bytes/encoding-browser.js';

import { type Pace, stageOf } from '../pace';
import { unpack } from './archive';
import { withHeader } from './headerless';
import { type FileProblem, MAX_ROWS, UnusableFileError } from './limits';
import { type Sheet, sheetOfText } from './rows';
import { sheetsOfWorkbook, WORKBOOK_INDEX } from './workbook';

export interface OpenedFile {
  /** The text file, or those of an archive. A workbook has none. */
  texts: { name: string; bytes: Uint8Array }[];
  encoding: string;
  /** The device's, such as "pl". */
  language: string;
  sheets: Sheet[];
  /** Where the text is not valid UTF-8: how its own words come out in each encoding, the likeliest first. */
  spellings: { encoding: string; words: string }[];
}

const SIGNATURES: [RegExp, FileProblem][] = [
  [/^\xd0\xcf\x11\xe0/, 'otherWorkbook'],
  [/^\x1f\x8b|^Rar!|^7z\xbc/, 'otherArchive'],
  [/^\{\\rtf/, 'richText'],
  [/^%PDF/, 'pdf'],
];
const OTHER_OFFICE_PART = /^(\[Content_Types]\.xml|mimetype)$|\.iwa$/;
const WANTED = new RegExp(
  `^xl/.*\\.(xml|rels)$|${OTHER_OFFICE_PART.source}|^(?!(.*/)?(\\.|__MACOSX/)).*\\.(csv|tsv|txt)$`,
  'i',
);

/** The code pages in which spreadsheets save text, with the languages that Windows uses each for. */
const CODE_PAGES: Record<string, string> = {
  'windows-1252': '',
  'windows-1250': 'pl cs sk hu sl hr ro bs sq',
  'windows-1251': 'ru uk bg sr be mk kk',
  gb18030: 'zh',
  big5: '',
  ms932: 'ja',
  'euc-kr': 'ko',
  macintosh: '',
  'windows-1253': 'el',
  'windows-1254': 'tr',
  'windows-1255': 'he',
  'windows-1256': 'ar fa ur',
  'windows-1257': 'et lv lt',
  'utf-8': '',
};
/** Not text at all, or in UTF-32 or ISO 2022, which the decoder does not read. */
const NOT_TEXT = /^[^\n]*\0|\x1b\$B/;
const SHOWN_CHARACTERS = 60;
const SAMPLE_BYTES = 8192;

const openingOf = (bytes: Uint8Array): string => String.fromCharCode(...bytes.subarray(0, 8));

function spellingsOf(bytes: Uint8Array, language: string): OpenedFile['spellings'] {
  const start =
    bytes.lastIndexOf(
      10,
      bytes.findIndex((byte) => byte > 127),
    ) + 1;
  const end = bytes.indexOf(10, start + SAMPLE_BYTES) + 1 || bytes.length;
  const isOwn = (encoding: string): number => Number(CODE_PAGES[encoding].split(' ').includes(language));
  const all = Object.keys(CODE_PAGES)
    .sort((a, b) => isOwn(b) - isOwn(a))
    .map((encoding) => {
      const words = legacyHookDecode(bytes.subarray(start, end), encoding).split(/[\s,;"]+/);
      const unusual = new Set(words.filter((word) => /[^ -~]/.test(word)));
      return { encoding, words: [...unusual].join(' ').slice(0, SHOWN_CHARACTERS) };
    });
  return all.filter(
    ({ encoding, words }, at) =>
      all.findIndex((other) => other.words === words) === at &&
      (at === 0 || encoding === 'utf-8' || !/[\x80-\x9f\ufffd]/.test(words)),
  );
}

/** The file with its text read in this encoding. */
export async function readAs(file: OpenedFile, encoding: string, pace: Pace): Promise<OpenedFile> {
  if (file.texts.length === 0 || file.encoding === encoding) return file;
  const sheets: Sheet[] = [];
  let { spellings } = file;
  for (const [nth, { name, bytes }] of file.texts.entries()) {
    const text = legacyHookDecode(bytes, encoding);
    if (NOT_TEXT.test(text.slice(0, SAMPLE_BYTES))) throw new UnusableFileError('notText');
    // A byte order mark leaves no choice.
    if (
      encoding === 'utf-8' &&
      spellings.length === 0 &&
      text.includes('\ufffd') &&
      !/^(\xef\xbb\xbf|\xff\xfe|\xfe\xff)/.test(openingOf(bytes))
    )
      spellings = spellingsOf(bytes, file.language);
    const stage = stageOf(pace, nth / file.texts.length, (nth + 1) / file.texts.length);
    sheets.push(withHeader(await sheetOfText(name, text, stage)));
    if (sheets.reduce((sum, { rows }) => sum + rows.length, 0) > MAX_ROWS) throw new UnusableFileError('tooManyRows');
  }
  return { ...file, encoding, sheets, spellings };
}

export async function openFile(bytes: Uint8Array, language: string, pace: Pace): Promise<OpenedFile> {
  const refused = SIGNATURES.find(([signature]) => signature.test(openingOf(bytes)));
  if (refused) throw new UnusableFileError(refused[1]);
  const unread: OpenedFile = { texts: [{ name: '', bytes }], encoding: '', language, sheets: [], spellings: [] };
  if (!/^PK[\x03\x05]/.test(openingOf(bytes))) return readAs(unread, 'utf-8', pace);

  const parts = await unpack(bytes, WANTED, stageOf(pace, 0, 0.2));
  const rest = stageOf(pace, 0.2, 1);
  if (parts.has(WORKBOOK_INDEX)) return { ...unread, texts: [], sheets: await sheetsOfWorkbook(parts, rest) };
  if ([...parts.keys()].some((name) => OTHER_OFFICE_PART.test(name))) throw new UnusableFileError('otherWorkbook');
  if (parts.size === 0) throw new UnusableFileError('noCsvInArchive');
  return readAs({ ...unread, texts: [...parts].map(([name, each]) => ({ name, bytes: each })) }, 'utf-8', rest);
}
