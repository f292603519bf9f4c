import { dayOfMoment } from '@/src/domain/time/wall-clock';
import { a1cInBothText } from '@/src/i18n/entries/entry-text';
import type { Formatter } from '@/src/i18n/formatter';

import { type Markup, markup } from './markup';
import type { Report } from './report';

export function labResultList({ labResults }: Report, format: Formatter): Markup {
  if (labResults.length === 0) return markup``;
  const results = labResults.map(
    (result) => markup`<span><b>${a1cInBothText(result.a1c, format)}</b> · ${format.date(dayOfMoment(result))}</span> `,
  );
  return markup`<h2>${format.t('reports.document.labResults')}</h2><p class="facts">${results}</p>`;
}
