import { type A1c, a1cIn, a1cScales, otherA1cUnit } from '@/src/domain/entries/a1c';
import { weightScales, type WeightSystem } from '@/src/domain/readings/units';
import type { Formatter } from '@/src/i18n/formatter';
import type { LogEntry } from '@/src/validators/records';

/** "7.2%", or "55 mmol/mol". */
export const a1cText = ({ value, unit }: A1c, format: Formatter): string =>
  format.t(`entries.a1cIn.${unit}`, { value: format.amount(value, a1cScales[unit]) });

/** As typed, and then in the other unit: "7.2% (55 mmol/mol)". */
export const a1cInBothText = (a1c: A1c, format: Formatter): string =>
  format.t('entries.a1cInBoth', {
    typed: a1cText(a1c, format),
    other: a1cText(a1cIn(a1c, otherA1cUnit(a1c.unit)), format),
  });

type Measured = Pick<LogEntry, 'weightKg' | 'a1c'>;

/** "Weight 72.5 kg" and "A1c 7.2%", for whichever it has. */
export const measureTexts = ({ weightKg, a1c }: Measured, system: WeightSystem, format: Formatter): string[] => [
  ...(weightKg === null
    ? []
    : [format.t('entries.weight', { value: format.quantity(weightKg, weightScales[system]) })]),
  ...(a1c === null ? [] : [format.t('entries.a1c', { value: a1cText(a1c, format) })]),
];

/** What an entry is called: its measures, or else "Note". */
export const entryName = (entry: Measured, system: WeightSystem, format: Formatter): string =>
  measureTexts(entry, system, format).join(' · ') || format.t('entries.note');
