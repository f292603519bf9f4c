import type { ListedImport, Preview } from '@/hooks/csv/use-csv-import';
import type { Values } from '@/src/domain/csv/compare/same';
import type { Column, Header, Slot, Table } from '@/src/domain/csv/recipe';
import { a1cScales } from '@/src/domain/entries/a1c';
import { type Period, PERIODS } from '@/src/domain/readings/periods';
import { weightScales } from '@/src/domain/readings/units';
import { t } from '@/src/i18n';
import type { Formatter } from '@/src/i18n/formatter';
import { glucoseText } from '@/src/i18n/glucose-text';
import { takenText } from '@/src/i18n/medicines/dose-text';
import type { Profile } from '@/src/validators/records';

export const columnName = ({ names }: Header, at: number): string =>
  names[at] || t('csv.column.unnamed', { number: at + 1 });

export const tableName = ({ file }: Preview, { title, sheet, firstRow }: Table): string =>
  title || t('csv.recipe.tableAt', { line: file.sheets[sheet].lines[firstRow] });

const isPeriod = (slot: Slot): slot is Period => PERIODS.includes(slot as Period);
export const slotText = (slot: Slot): string =>
  isPeriod(slot) ? t(`readings.period.${slot}`) : t(`csv.column.slots.${slot}`);

/** "Dose of Lantus · With “Bedtime”". */
export function roleText(header: Header, column: Column, format: Formatter): string {
  const { role, slot, minute, of, medicine, weightSystem, takesUnknown } = column;
  return [
    role === 'dose' && medicine ? t('csv.column.doseOf', { medicine }) : t(`csv.column.role.${role}`),
    role === 'weight' && weightSystem && weightScales[weightSystem].symbol,
    role === 'kind' &&
      takesUnknown !== undefined &&
      t(takesUnknown ? 'csv.column.takesUnknown' : 'csv.column.leavesUnknown'),
    slot && slotText(slot),
    minute !== undefined && format.time(minute),
    of !== undefined && t('csv.column.withReading', { name: columnName(header, of) }),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** What a reading, a dose or an entry holds, apart from its time. */
export function valuesText(
  values: Values & { isInsulin?: boolean },
  pills: readonly string[],
  profile: Profile,
  format: Formatter,
): string {
  const { glucoseMgdl, offScale, name, amount = null, weightKg, a1c, note } = values;
  const dose = name ? takenText({ name, amount, dose: values.dose ?? '', isInsulin: values.isInsulin }, format) : '';
  return [
    glucoseMgdl && glucoseText({ glucoseMgdl, offScale }, profile.glucoseUnit, format),
    values.answer === 'skipped' ? t('csv.preview.notTaken', { dose }) : dose,
    weightKg && format.quantity(weightKg, weightScales[profile.weightSystem]),
    a1c && t('csv.preview.a1c', { value: format.quantity(a1c.value, a1cScales[a1c.unit]) }),
    ...pills,
    note?.slice(0, 200),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** "12 readings, 4 doses, 1 changed". */
export const countsText = (counts: ListedImport['counts'], format: Formatter): string =>
  (['readings', 'doses', 'entries', 'changed'] as const)
    .filter((kind) => counts[kind] > 0)
    .map((kind) => t(`csv.count.${kind}`, { count: counts[kind], shown: format.number(counts[kind]) }))
    .join(', ');
