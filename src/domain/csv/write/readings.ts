import { type PillById, pillsTakenWith } from '@/src/domain/medicines/pill-labels';
import { glucoseScales, OFF_SCALE, shownText, weightScales } from '@/src/domain/readings/units';
import { dayOfMoment, dayToText, minuteOfDay, minuteToText, wallTimeOf } from '@/src/domain/time/wall-clock';
import type { Profile, Reading } from '@/src/validators/records';

import { csvText } from './text';
import { guardFormulas, joinNames } from '../cells/own-text';

const HEADER = ['date', 'time', 'period', 'glucose', 'unit', 'weight', 'weight_unit', 'pills', 'note'];

/** The whole file, in the profile's units and the same in every locale. Rows keep the order given. */
export function readingsToCsv(readings: readonly Reading[], profile: Profile, pillById: PillById): string {
  const glucose = glucoseScales[profile.glucoseUnit];
  const weight = weightScales[profile.weightSystem];
  let day = NaN;
  let date = '';
  const rows = readings.map((reading) => {
    const { offScale, weightKg } = reading;
    if (dayOfMoment(reading) !== day) date = dayToText((day = dayOfMoment(reading)));
    return [
      date,
      minuteToText(minuteOfDay(wallTimeOf(reading))),
      reading.period,
      offScale ? OFF_SCALE[offScale].word : shownText(reading.glucoseMgdl, glucose),
      glucose.symbol,
      weightKg === null ? '' : shownText(weightKg, weight),
      weightKg === null ? '' : weight.symbol,
      // Not Papa's `escapeFormulae`, which guards only the start of a cell and cannot be told from a real apostrophe.
      guardFormulas(joinNames(pillsTakenWith(reading, pillById).map(({ name }) => name))),
      guardFormulas(reading.note),
    ];
  });
  return csvText([HEADER, ...rows]);
}
