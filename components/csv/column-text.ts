import type { ColumnSummary } from '@/src/domain/csv/table-summary';
import { t } from '@/src/i18n';

const SHOWN_NAMES = 10;

export const withMore = (list: string, more: number): string =>
  more > 0 ? t('csv.preview.andMore', { list, more }) : list;

export const shortList = (names: readonly string[]): string =>
  withMore(names.slice(0, SHOWN_NAMES).join(', '), names.length - SHOWN_NAMES);

export const columnName = ({ name }: ColumnSummary, index: number): string =>
  name || t('csv.columns.unnamed', { number: index + 1 });

export const examplesText = ({ examples }: ColumnSummary): string | undefined =>
  examples.length > 0 ? t('csv.columns.examples', { examples: examples.join(' · ') }) : undefined;
