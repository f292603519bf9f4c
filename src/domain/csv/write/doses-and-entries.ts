import { a1cScales } from '@/src/domain/entries/a1c';
import { shownText, weightScales } from '@/src/domain/readings/units';
import { dayOf, dayToText, minuteOfDay, minuteToText, wallTimeOf } from '@/src/domain/time/wall-clock';
import type { Dose, LogEntry, Profile } from '@/src/validators/records';

import { guardFormulas } from '../cells/own-text';
import type { Role } from '../recipe';
import { csvText } from './text';

/** The second file's columns, with the roles by which it is read back. */
export const OTHER_FILE_COLUMNS = {
  date: 'date',
  time: 'time',
  period: 'period',
  medicine: 'medicine',
  amount: 'dose',
  unit: 'unit',
  dose: 'strength',
  taken: 'answer',
  due: 'due',
  weight: 'weight',
  weight_unit: 'weightUnit',
  a1c: 'a1c',
  a1c_unit: 'a1cUnit',
  note: 'note',
} satisfies Record<string, Role>;

type Cells = Partial<Record<keyof typeof OTHER_FILE_COLUMNS, string | null | false>>;
export type ExportedDose = Dose & { wallTime: number; isInsulin: boolean };

const dateAndTime = (wallTime: number): Cells => ({
  date: dayToText(dayOf(wallTime)),
  time: minuteToText(minuteOfDay(wallTime)),
});

/** All that is not a reading, oldest first, and the same in every locale. */
export function dosesAndEntriesToCsv(
  doses: readonly ExportedDose[],
  entries: readonly LogEntry[],
  profile: Profile,
): string {
  const weight = weightScales[profile.weightSystem];
  const rows = [
    ...doses.map((dose): [number, Cells] => [
      dose.wallTime,
      {
        period: dose.period,
        medicine: guardFormulas(dose.name),
        amount: dose.amount !== null && String(dose.amount),
        unit: dose.isInsulin && 'units',
        dose: guardFormulas(dose.dose),
        taken: dose.answer === 'taken' ? 'yes' : 'no',
        due: dose.dueWallTime !== null && Object.values(dateAndTime(dose.dueWallTime)).join(' '),
      },
    ]),
    ...entries.map(({ weightKg, a1c, note, ...moment }): [number, Cells] => [
      wallTimeOf(moment),
      {
        weight: weightKg !== null && shownText(weightKg, weight),
        weight_unit: weightKg !== null && weight.symbol,
        a1c: a1c && String(a1c.value),
        a1c_unit: a1c && a1cScales[a1c.unit].symbol,
        note: guardFormulas(note),
      },
    ]),
  ].sort(([a], [b]) => a - b);
  const names = Object.keys(OTHER_FILE_COLUMNS) as (keyof Cells)[];
  return csvText([
    names,
    ...rows.map(([wallTime, own]) => {
      const cells = { ...dateAndTime(wallTime), ...own };
      return names.map((name) => cells[name] || '');
    }),
  ]);
}
