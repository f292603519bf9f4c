import { File } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { type FilePrintOptions, printAsync, printToFileAsync } from 'expo-print';

import { writeOutgoing } from '@/services/files/outgoing-folder';
import { PAGE_MARGIN_POINTS as MARGIN } from '@/src/reports/styles';

import type { Outlets } from './types';

const LETTER_REGIONS = ['US', 'CA', 'MX', 'PR', 'PH', 'CL', 'CO', 'VE', 'CR', 'GT', 'PA', 'DO', 'SV', 'NI', 'BZ'];
const LETTER = { width: 612, height: 792 };
const A4 = { width: 595, height: 842 };
/** How iOS reports that the user closed the print dialog. */
const CANCELLED = 'ERR_PRINT_INCOMPLETE';

// iOS takes its margins from here, Android from the document's @page rule.
const onPaper = (html: string): FilePrintOptions => ({
  html,
  ...(LETTER_REGIONS.includes(getLocales()[0].regionCode ?? '') ? LETTER : A4),
  margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
  // Android would otherwise enlarge the doctor's copy by the phone's text size.
  textZoom: 100,
});

export const outlets: Outlets = {
  async print({ html }) {
    await printAsync(onPaper(html)).catch((error: { code?: string }) => {
      if (error.code !== CANCELLED) throw error;
    });
    return 'system';
  },
  async makePdf(html) {
    // The library leaves a randomly named file in the cache on every call.
    const rendered = new File((await printToFileAsync(onPaper(html))).uri);
    return rendered.bytes().finally(() => rendered.delete());
  },
  async compose({ subject, body, attachment }) {
    if (!(await isAvailableAsync())) return false;
    await composeAsync({ subject, body, attachments: [writeOutgoing(attachment).uri] });
    return true;
  },
};
