import type { ChartEvents } from '@/src/domain/charts/chart-data';
import { amountOf, unitOf } from '@/src/domain/medicines/amounts';
import { doseChangesIn, type Medicine, stateAt } from '@/src/domain/medicines/medicine';
import { dayOf, type DayRange, wallTimeFrom } from '@/src/domain/time/wall-clock';
import type { Formatter } from '@/src/i18n/formatter';
import { dosageText, medicineText } from '@/src/i18n/medicines/dose-text';
import type { Dosage } from '@/src/validators/records';

/** The dosages as numbers, if each is one number and they share a unit. */
function numbersOf(dosages: readonly Dosage[]): { amounts: number[]; unit: string } | undefined {
  const amounts = dosages.flatMap(({ dose, doseByTime, varies }) =>
    varies || doseByTime.length > 0 ? [] : (amountOf({ dose, amount: null }) ?? []),
  );
  const units = dosages.map(({ dose }) => unitOf(dose) ?? '');
  const isOneUnit = new Set(units.map((unit) => unit.toLowerCase().replace(/s$/, ''))).size === 1;
  return amounts.length === dosages.length && isOneUnit
    ? { amounts, unit: units[amounts.indexOf(Math.max(...amounts))] }
    : undefined;
}

const DAYS_WITHOUT_YEAR = 300;

/** "10 to 34 units; 30 since 11 Dec". The last change may be after the range. Undefined if there was none. */
export function doseHistoryText(
  medicine: Medicine,
  range: DayRange,
  now: number,
  format: Formatter,
): string | undefined {
  const changes = doseChangesIn(medicine, { ...range, lastDay: dayOf(now) });
  const last = changes.at(-1);
  if (!last) return undefined;
  const day = dayOf(last.wallTime);
  const date = dayOf(now) - day < DAYS_WITHOUT_YEAR ? format.dayAndMonth(day) : format.date(day);
  const first = stateAt(medicine, wallTimeFrom(range.firstDay, 0));
  const inRange = [
    first,
    ...changes.filter(({ wallTime }) => dayOf(wallTime) <= range.lastDay).map(({ after }) => after),
  ];
  const numbers = numbersOf([...inRange, last.after]);
  if (!numbers || inRange.length === 1) {
    return format.t('reports.document.medicines.changed', {
      first: dosageText(first, format),
      last: dosageText(last.after, format),
      date,
    });
  }
  const taken = numbers.amounts.slice(0, -1);
  const [min, max, latest] = [Math.min(...taken), Math.max(...taken), numbers.amounts.at(-1)!].map(format.number);
  const span = format.t('reports.document.medicines.span', { min, max: `${max} ${numbers.unit}`.trim() });
  return format.t('reports.document.medicines.ranged', { span, last: latest, date });
}

/** Marks for the chart. The medicine that changed most is labelled with numbers alone, so that many fit. */
export function doseChangeEvents(
  medicines: readonly Medicine[],
  range: DayRange,
  format: Formatter,
): ChartEvents | undefined {
  const changed = medicines
    .map((medicine) => ({ name: medicine.name, changes: doseChangesIn(medicine, range) }))
    .filter(({ changes }) => changes.length > 0)
    .sort((a, b) => b.changes.length - a.changes.length);
  if (changed.length === 0) return undefined;
  const numbers = changed[0].changes.length > 1 ? numbersOf(changed[0].changes.map(({ after }) => after)) : undefined;
  const marks = changed.flatMap(({ name, changes }, rank) =>
    changes.map(({ wallTime, after }, index) => ({
      at: wallTime,
      label: rank === 0 && numbers ? format.number(numbers.amounts[index]) : medicineText({ ...after, name }),
    })),
  );
  const legend = numbers
    ? format.t('reports.document.medicines.changeOf', { medicine: `${changed[0].name} ${numbers.unit}`.trim() })
    : format.t('reports.document.medicines.change');
  return { marks, legend };
}
