import { minuteFromText } from '@/src/domain/wall-clock';
import { t } from '@/src/i18n';
import type { Formatter } from '@/src/i18n/formatter';
import { pillText } from '@/src/i18n/phrases';

import { type Markup, markup } from './markup';
import type { Report } from './report';

export function medicineList({ medicines }: Report, format: Formatter): Markup {
  const items = medicines.map((pill) => {
    const times = pill.times.map((time) => format.time(minuteFromText(time))).join(', ');
    return markup`<li><b dir="auto">${pillText(pill)}</b>${times && ` · ${times}`}</li>`;
  });
  const list =
    items.length > 0
      ? markup`<ul class="medicines">${items}</ul>`
      : markup`<p>${t('reports.document.medicines.none')}</p>`;
  return markup`<h2>${t('reports.document.medicines.title')}</h2>${list}`;
}
