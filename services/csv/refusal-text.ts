import { MAX_FILE_MEGABYTES, MAX_ROWS, type Refusal } from '@/src/domain/csv/refusal';
import { t } from '@/src/i18n';

export const refusalText = ({ reason }: Refusal): string =>
  t(`csv.refusal.${reason}`, { megabytes: MAX_FILE_MEGABYTES, rows: MAX_ROWS.toLocaleString('en-US') });
