import { labelAt } from '@/src/domain/medicines/medicine';
import type { EditResult, PillEdit } from '@/src/domain/medicines/pill-edit';
import { dayOf } from '@/src/domain/time/wall-clock';
import type { Formatter } from '@/src/i18n/formatter';

import { gapText, whenText } from './dose-text';

/** "Last dose Tue 23:00. Next Thu 00:00, 25 hours later." Empty for a pill that has no times before or after. */
export function effectText(
  { edit, medicine, last, next }: EditResult & { edit: PillEdit },
  wallNow: number,
  format: Formatter,
): string {
  const when = (wallTime: number): string => whenText(wallTime, dayOf(wallNow), format, true);
  if (next === Infinity) return edit.schedule || (edit.active === false && last) ? format.t('pills.effect.none') : '';
  const { dose, asksAmount } = labelAt(medicine, next);
  const sentences = [
    last
      ? format.t('pills.effect.lastAndNext', {
          last: when(last.takenAt),
          next: when(next),
          gap: gapText(next - last.takenAt, format),
        })
      : format.t('pills.effect.next', { next: when(next) }),
    next <= wallNow && format.t('pills.effect.dueNow'),
    edit.dosage && dose && !asksAmount && format.t('pills.effect.dose', { dose }),
  ];
  return sentences.filter(Boolean).join(' ');
}
