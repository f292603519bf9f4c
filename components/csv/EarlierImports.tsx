import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import type { ListedImport, ReviewProps } from '@/hooks/csv/use-csv-import';
import { useFormat } from '@/hooks/ui/use-format';
import { OLDER_IMPORTS } from '@/src/domain/csv/recipe';

import { countsText } from './import-text';
import { Paged } from './Paged';

export function EarlierImports({
  imports,
  isBusy,
  onUndo,
}: {
  imports: ListedImport[];
  isBusy: boolean;
  onUndo(id: string): void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [asked, setAsked] = useState<ListedImport | null>(null);
  if (imports.length === 0) return null;
  return (
    <Card title={t('csv.earlier.title')}>
      <Paged items={imports} first={5}>
        {(each) => (
          <View key={each.id} testID="earlier-import" className="flex-row flex-wrap items-center gap-2">
            <View className="min-w-40 flex-1">
              <Text variant="strong">{each.fileName}</Text>
              <Text
                variant="small"
                tone="muted"
              >{`${format.date(each.day)} · ${countsText(each.counts, format)}`}</Text>
            </View>
            <Button
              kind="secondary"
              label={t('csv.earlier.undo')}
              spokenLabel={t('csv.earlier.undoOf', { file: each.fileName, date: format.date(each.day) })}
              disabled={isBusy}
              onPress={() => setAsked(each)}
            />
          </View>
        )}
      </Paged>
      {asked && (
        <ConfirmDialog
          title={t('csv.earlier.confirmTitle')}
          body={t(asked.hasReplaced ? 'csv.earlier.confirmReplacing' : 'csv.earlier.confirmBody', {
            file: asked.fileName,
          })}
          confirmLabel={t('csv.earlier.confirm')}
          onClose={() => setAsked(null)}
          onConfirm={() => {
            setAsked(null);
            onUndo(asked.id);
          }}
        />
      )}
    </Card>
  );
}

/** Lets this file take the place of earlier imports, and says where it would otherwise stand beside them. */
export function Replacing({ preview, imports, onChoose }: ReviewProps & { imports: ListedImport[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { replaces = [] } = preview.choices;
  const leftoversOf = (id: string): number => preview.plan.leftovers.get(id)?.length ?? 0;
  const options: { id: string; label: string; hint: string }[] = imports
    .filter(({ isReplaceable }) => isReplaceable)
    .map(({ id, fileName, day, counts }) => ({
      id,
      label: t('csv.earlier.replace', { file: fileName, date: format.date(day) }),
      hint: countsText(counts, format),
    }));
  if (leftoversOf(OLDER_IMPORTS) > 0)
    options.unshift({ id: OLDER_IMPORTS, label: t('csv.earlier.replaceOlder'), hint: '' });
  if (options.length === 0) return null;
  return (
    <Card title={t('csv.earlier.replaceTitle')}>
      {preview.mayDouble && <Banner kind="warning" message={t('csv.earlier.mayDouble')} />}
      <Paged items={options} first={Math.max(2, options.findLastIndex(({ id }) => leftoversOf(id) > 0) + 1)}>
        {({ id, label, hint }) => (
          <Toggle
            key={id}
            label={label}
            hint={
              leftoversOf(id) > 0
                ? t('csv.earlier.leftovers', { count: leftoversOf(id), shown: format.number(leftoversOf(id)) })
                : hint
            }
            isOn={replaces.includes(id)}
            onChange={(isOn) =>
              onChoose({ replaces: isOn ? [...replaces, id] : replaces.filter((other) => other !== id) })
            }
          />
        )}
      </Paged>
    </Card>
  );
}
