import { addToGroup } from '@/src/domain/groups';
import { countDoses, type DoseStatus } from '@/src/domain/medicines/doses';
import { dayOf, minuteFromText } from '@/src/domain/time/wall-clock';
import { t } from '@/src/i18n';
import type { Formatter } from '@/src/i18n/formatter';
import { pillText } from '@/src/i18n/phrases';
import { recurrenceText } from '@/src/i18n/schedule-text';
import type { Pill, PillLabel } from '@/src/validators/records';

import { type Markup, markup } from './markup';
import type { Report } from './report';

/** "Not recorded" is spelt out, so that a doctor does not read it as missed. */
function countsText(doses: readonly DoseStatus[], format: Formatter): string {
  const { taken, skipped, due } = countDoses(doses);
  const notRecorded = due - taken - skipped;
  return [
    t('doses.report.taken', { count: due, taken: format.number(taken), due: format.number(due) }),
    skipped > 0 && t('doses.report.skipped', { shown: format.number(skipped) }),
    notRecorded > 0 && t('doses.report.notRecorded', { shown: format.number(notRecorded) }),
  ]
    .filter(Boolean)
    .join(', ');
}

const scheduleTexts = (pill: Pill, format: Formatter): string[] =>
  pill.times.length === 0
    ? []
    : [pill.times.map((time) => format.time(minuteFromText(time))).join(', '), recurrenceText(pill, format)];

const item = (label: PillLabel, details: readonly string[]): Markup =>
  markup`<li><b dir="auto">${pillText(label)}</b>${details.map((detail) => ` · ${detail}`).join('')}</li>`;

/** Doses are counted under the name and dose that they had, so a change of dose gives two lines. */
export function medicineList({ medicines, doses }: Report, format: Formatter): Markup {
  const keyOf = (id: string, label: PillLabel): string => `${id} ${pillText(label)}`;
  const groups = new Map<string, DoseStatus[]>();
  for (const dose of doses) addToGroup(groups, keyOf(dose.sourceId, dose), dose);

  const current = medicines.map((pill) => {
    const own = groups.get(keyOf(pill.id, pill));
    groups.delete(keyOf(pill.id, pill));
    return item(pill, [...scheduleTexts(pill, format), ...(own ? [countsText(own, format)] : [])]);
  });
  const others = [...groups.values()].map((own) => {
    const days = { firstDay: dayOf(own[0].wallTime), lastDay: dayOf(own[own.length - 1].wallTime) };
    return item(own[0], [format.dayRange(days), countsText(own, format)]);
  });
  const list = (items: Markup[]): Markup => markup`<ul class="medicines">${items}</ul>`;
  return markup`<h2>${t('reports.document.medicines.title')}</h2>\
${current.length > 0 ? list(current) : markup`<p>${t('reports.document.medicines.none')}</p>`}\
${others.length > 0 ? markup`<h2>${t('doses.report.others')}</h2>${list(others)}` : ''}`;
}
