import { glucoseScales, shownText, weightScales } from '@/src/domain/units';
import { dayOf, dayToText, minuteOfDay, minuteToText, wallTimeOf } from '@/src/domain/wall-clock';
import type { Profile, Reading } from '@/src/validators/records';

import { guardFormulas, joinNames } from './cell-text';

export const CSV_MIME_TYPE = 'text/csv';

const HEADER = 'date,time,period,glucose,unit,weight,weight_unit,pills,note';
// Without the mark, Excel reads UTF-8 as the system's code page.
const BYTE_ORDER_MARK = '\ufeff';

// Quoted here and not by Papa Parse, so that a screen that exports does not load the parser.
function textCell(text: string): string {
  if (text === '') return text;
  const guarded = guardFormulas(text);
  return /[",;\t\r\n]|^\s|\s$/.test(guarded) ? `"${guarded.replace(/"/g, '""')}"` : guarded;
}

/** The whole file, in the profile's units and the same in every locale. Rows keep the order given. */
export function readingsToCsv(
  readings: readonly Reading[],
  profile: Profile,
  pillName: (id: string) => string | undefined,
): string {
  const glucose = glucoseScales[profile.glucoseUnit];
  const weight = weightScales[profile.weightSystem];
  const lines = [BYTE_ORDER_MARK + HEADER];
  let day = NaN;
  let date = '';
  for (const reading of readings) {
    const wallTime = wallTimeOf(reading);
    if (dayOf(wallTime) !== day) date = dayToText((day = dayOf(wallTime)));
    const when = `${date},${minuteToText(minuteOfDay(wallTime))},${reading.period}`;
    const weighed = reading.weightKg === null ? ',' : `${shownText(reading.weightKg, weight)},${weight.symbol}`;
    const pills = reading.pillIds.length > 0 ? joinNames(reading.pillIds.flatMap((id) => pillName(id) ?? [])) : '';
    lines.push(
      `${when},${shownText(reading.glucoseMgdl, glucose)},${glucose.symbol},${weighed},${textCell(pills)},${textCell(reading.note)}`,
    );
  }
  return `${lines.join('\r\n')}\r\n`;
}
