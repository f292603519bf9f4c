import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Preview } from '@/hooks/csv/use-csv-import';
import { useFormat } from '@/hooks/ui/use-format';
import type { Place, Reason } from '@/src/domain/csv/apply/found';

import { columnName } from './import-text';
import { Paged } from './Paged';

const FIRST_PLACES = 20;
const SHOWN_CHARACTERS = 80;

/** For each reason that occurred: how often and, at a tap, every cell with its line and column. */
export function Findings({
  title,
  reasons,
  preview,
}: {
  title: string;
  reasons: readonly Reason[];
  preview: Preview;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [opened, setOpened] = useState<Reason | null>(null);
  const { file, recipe, plan } = preview;
  const occurring = reasons.filter((reason) => plan.notes[reason].length > 0);

  function placeText({ table, row, column }: Place): string {
    const { sheet, header } = recipe.tables[table];
    const { name, rows, lines } = file.sheets[sheet];
    const line = t(file.sheets.length > 1 ? 'csv.preview.lineIn' : 'csv.preview.line', {
      sheet: name,
      line: lines[row],
    });
    const text = column < 0 || !rows[row][column] ? rows[row].filter(Boolean).join(' · ') : rows[row][column];
    return `${column < 0 ? line : `${line}, ${columnName(recipe.headers[header], column)}`}: ${text.slice(0, SHOWN_CHARACTERS)}`;
  }

  if (occurring.length === 0) return null;
  return (
    <Card flush title={title}>
      {occurring.map((reason) => (
        <View key={reason} testID="finding">
          <Row
            title={`${t(`csv.reason.${reason}`)} (${format.number(plan.notes[reason].length)})`}
            details={opened === reason ? [] : [placeText(plan.notes[reason][0])]}
            onPress={() => setOpened(opened === reason ? null : reason)}
          />
          {opened === reason && (
            <View className="gap-1 px-4 pb-2">
              <Paged items={plan.notes[reason]} first={FIRST_PLACES}>
                {(place, at) => (
                  <Text key={at} variant="small">
                    {placeText(place)}
                  </Text>
                )}
              </Paged>
            </View>
          )}
        </View>
      ))}
    </Card>
  );
}
