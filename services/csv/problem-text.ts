import {
  MAX_COLUMNS,
  MAX_FILE_MEGABYTES,
  MAX_HEADERS,
  MAX_LINES,
  MAX_ROWS,
  type UnusableFileError,
} from '@/src/domain/csv/file/limits';
import { t } from '@/src/i18n';

const grouped = (count: number): string => count.toLocaleString('en-US');

export const problemText = ({ problem }: UnusableFileError): string =>
  t(`csv.problem.${problem}`, {
    megabytes: MAX_FILE_MEGABYTES,
    rows: grouped(MAX_ROWS),
    lines: grouped(MAX_LINES),
    headers: MAX_HEADERS,
    columns: grouped(MAX_COLUMNS),
  });
