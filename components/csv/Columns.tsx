import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ReviewProps } from '@/hooks/csv/use-csv-import';
import { useFormat } from '@/hooks/ui/use-format';
import type { Column } from '@/src/domain/csv/recipe';

import { ColumnDialog } from './ColumnDialog';
import { columnName, roleText, tableName } from './import-text';
import { Paged } from './Paged';

const FIRST_COLUMNS = 30;

/** The file's first rows turned on their side, so that each column has a line on a phone, with its role in words. */
export function Columns({ preview, profile, onChoose, header: nth }: ReviewProps & { header: number }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [opened, setOpened] = useState<number | null>(null);
  const { recipe, unsure, unsureColumns, undated } = preview;
  const [header, hints] = [recipe.headers[nth], preview.hints[nth]];
  const doubts = new Map(unsureColumns.flatMap((each) => (each.header === nth ? [[each.column, each.doubt]] : [])));
  const filled = header.columns.flatMap((_, at) => (hints[at].cells.length > 0 ? at : []));
  const table = recipe.tables.find((each) => each.header === nth);
  if (!table || filled.length === 0) return null;

  const settle = (columns: [number, Column][]): void =>
    onChoose({ columns: { [header.key]: Object.fromEntries(columns) } });
  const lacksValues = unsure.includes('columns') && unsureColumns.length + undated.length === 0;
  return (
    <Card
      flush
      title={
        recipe.headers.length > 1
          ? t('csv.column.titleOf', { table: tableName(preview, table) })
          : t('csv.column.title')
      }
    >
      {(undated.includes(nth) || lacksValues) && (
        <View className="px-4 py-2">
          <Banner kind="warning" message={t(lacksValues ? 'csv.column.needsValue' : 'csv.column.needsDate')} />
        </View>
      )}
      <Paged items={filled} first={Math.max(FIRST_COLUMNS, filled.findLastIndex((at) => doubts.has(at)) + 1)}>
        {(at) => {
          const [name, role, doubt] = [
            columnName(header, at),
            roleText(header, header.columns[at], format),
            doubts.get(at),
          ];
          const question = doubt && t(`csv.column.doubt.${doubt}`);
          return (
            <Pressable
              key={at}
              role="button"
              aria-label={[`${name}: ${role}`, question].filter(Boolean).join('. ')}
              onPress={() => setOpened(at)}
              className={`min-h-14 flex-row items-center gap-2 px-4 py-2 active:opacity-60 ${doubt ? 'bg-highTint' : ''}`}
            >
              <View className="min-w-0 flex-1">
                <Text variant="small" numberOfLines={2}>
                  <Text variant="strong">{name}</Text>
                  {`   ${hints[at].cells.map((cell) => cell.slice(0, 40) || '–').join(' · ')}`}
                </Text>
                <Text
                  variant="small"
                  tone={header.columns[at].role === 'unused' ? 'muted' : 'secondary'}
                  className="font-bold"
                >
                  {role}
                </Text>
                {question && (
                  <Text variant="small" tone="high">
                    {question}
                  </Text>
                )}
              </View>
              <Icon glyph={ChevronRight} tone="muted" />
            </Pressable>
          );
        }}
      </Paged>
      {doubts.size > 0 && (
        <View className="px-4 py-2">
          <Button
            kind="secondary"
            label={t('csv.column.confirm')}
            onPress={() => settle([...doubts.keys()].map((at) => [at, header.columns[at]]))}
          />
        </View>
      )}
      {opened !== null && (
        <ColumnDialog
          header={header}
          at={opened}
          hint={hints[opened]}
          weightSystem={profile.weightSystem}
          onClose={() => setOpened(null)}
          onChoose={(column) => {
            setOpened(null);
            settle([[opened, column]]);
          }}
        />
      )}
    </Card>
  );
}
