import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

import type { Pace } from './pace';
import { Refusal, type RefusalReason } from './refusal';

const SIGNATURES: [RegExp, RefusalReason][] = [
  [/^PK\x03\x04[^]*(\[Content_Types]|_rels\/|xl\/|docProps\/|spreadsheet|\.iwa)|^\xd0\xcf\x11\xe0/, 'workbook'],
  [/^PK[\x03\x05]|^\x1f\x8b/, 'zip'],
  [/^\{\\rtf/, 'richText'],
  [/^%PDF/, 'pdf'],
  // UTF-32 and ISO 2022, which the decoder does not read.
  [/^\xff\xfe\0\0|^\0\0\xfe\xff|\x1b\$/, 'notText'],
];
const SIGNATURE_BYTES = 512;
const SAMPLE_BYTES = 16_384;

/** The detector takes a quarter of a second per megabyte, so it is shown the first stretch that is not plain ASCII. */
async function tellingSample(bytes: Uint8Array, pace: Pace): Promise<Uint8Array> {
  for (let start = 0; start < bytes.length; start += SAMPLE_BYTES) {
    const end = Math.min(start + SAMPLE_BYTES, bytes.length);
    for (let at = start; at < end; at += 1) if (bytes[at] > 0x7f) return bytes.subarray(start, at + SAMPLE_BYTES);
    await pace(start / bytes.length);
  }
  return bytes.subarray(0, SIGNATURE_BYTES);
}

export async function textOf(bytes: Uint8Array, pace: Pace): Promise<string> {
  const opening = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTES));
  const known = SIGNATURES.find(([signature]) => signature.test(opening));
  if (known) throw new Refusal(known[1]);
  const sample = await tellingSample(bytes, pace);
  try {
    return legacyHookDecode(bytes, detect(sample) ?? undefined);
  } catch {
    throw new Refusal('notText');
  }
}
