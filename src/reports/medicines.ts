import { amountOf } from '@/src/domain/medicines/amounts';
import { countDoses, type DoseStatus, type TakenDose } from '@/src/domain/medicines/doses';
import { type Medicine, stateAt } from '@/src/domain/medicines/medicine';
import { hasEnded } from '@/src/domain/reminders/recurrence';
import { dayOf } from '@/src/domain/time/wall-clock';
import type { Formatter } from '@/src/i18n/formatter';
import { amountText, medicineText, scheduleText } from '@/src/i18n/medicines/dose-text';

import { doseHistoryText } from './dose-changes';
import { type Markup, markup } from './markup';
import type { Report } from './report';

/** "Not recorded" is spelt out, so that a doctor does not read it as missed. */
function countsText(doses: readonly DoseStatus[], format: Formatter): string {
  const { taken, skipped, due } = countDoses(doses);
  const notRecorded = due - taken - skipped;
  return [
    format.t('doses.report.taken', { count: due, taken: format.number(taken), due: format.number(due) }),
    skipped > 0 && format.t('doses.report.skipped', { shown: format.number(skipped) }),
    notRecorded > 0 && format.t('doses.report.notRecorded', { shown: format.number(notRecorded) }),
  ]
    .filter(Boolean)
    .join(', ');
}

/** "4 to 12 units", where amounts were given dose by dose. */
function amountsText(taken: readonly TakenDose[], format: Formatter): string | undefined {
  if (taken.every(({ amount }) => amount === null)) return undefined;
  const sorted = taken.filter((dose) => amountOf(dose) !== null).sort((a, b) => amountOf(a)! - amountOf(b)!);
  const [least, most] = [sorted[0], sorted[sorted.length - 1]];
  const max = amountText(most, format);
  const span =
    amountOf(least) === amountOf(most)
      ? max
      : format.t('reports.document.medicines.span', { min: format.number(amountOf(least)!), max });
  return format.t('reports.document.medicines.amounts', { span });
}

/** Undefined for a medicine that is not in use and had no dose in the range. */
function lineOf(
  medicine: Medicine,
  report: Report,
  format: Formatter,
): { isCurrent: boolean; html: Markup } | undefined {
  const state = stateAt(medicine, report.now + 1);
  const isCurrent = !state.deleted && state.active && !hasEnded(state, dayOf(report.now));
  const due = report.doses.filter(({ sourceId }) => sourceId === medicine.id);
  const taken = report.taken.filter(({ pillId }) => pillId === medicine.id);
  const days = [...due, ...taken].map(({ wallTime }) => dayOf(wallTime)).sort((a, b) => a - b);
  if (!isCurrent && days.length === 0) return undefined;

  const history = doseHistoryText(medicine, report.range, report.now, format);
  const extras = taken.filter(({ dueWallTime }) => dueWallTime === null).length;
  const details = [
    history,
    amountsText(taken, format),
    isCurrent
      ? state.times.length > 0 && scheduleText(state, format)
      : format.dayRange({ firstDay: days[0], lastDay: days[days.length - 1] }),
    due.length > 0 && countsText(due, format),
    extras > 0 &&
      format.t(`reports.document.medicines.${due.length > 0 ? 'extras' : 'taken'}`, {
        count: extras,
        shown: format.number(extras),
      }),
  ].flatMap((detail) => (detail ? ` · ${detail}` : []));
  const name = history ? state.name : medicineText(state);
  return { isCurrent, html: markup`<li><b dir="auto">${name}</b>${details.join('')}</li>` };
}

/** One line for each medicine, however often its dose changed. */
export function medicineList(report: Report, format: Formatter): Markup {
  const lines = report.medicines.flatMap((medicine) => lineOf(medicine, report, format) ?? []);
  const [current, others] = [true, false].map((wanted) =>
    lines.filter(({ isCurrent }) => isCurrent === wanted).map(({ html }) => html),
  );
  const list = (items: Markup[]): Markup => markup`<ul class="medicines">${items}</ul>`;
  return markup`<h2>${format.t('reports.document.medicines.title')}</h2>\
${current.length > 0 ? list(current) : markup`<p>${format.t('reports.document.medicines.none')}</p>`}\
${others.length > 0 ? markup`<h2>${format.t('doses.report.others')}</h2>${list(others)}` : ''}`;
}
