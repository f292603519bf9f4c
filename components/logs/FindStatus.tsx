import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { Results, Search } from '@/hooks/logs/use-find';
import { useFormat } from '@/hooks/ui/use-format';
import { isFiltering } from '@/src/domain/logs/reading-filter';
import { readingCountText } from '@/src/i18n/phrases';

interface Props {
  search: Search;
  results?: Results;
  onChange(changed: Partial<Search>): void;
}

/** Which days the list covers, and how much it has found. */
export function FindStatus({ search, results, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { firstDay, lastDay } = search;
  const laterDay = results?.laterDay;

  function countText(): string {
    if (!results || results.isOutdated) return t('readings.find.searching');
    const readings = readingCountText(results.readings.length, format);
    if (!results.hasMore) return readings;
    return isFiltering(search) ? t('readings.find.soFar', { readings }) : t('readings.find.newestFirst');
  }

  return (
    <View className="gap-1">
      {lastDay !== undefined && (
        <View className="flex-row flex-wrap items-center">
          <Text variant="strong" className="shrink grow">
            {firstDay === undefined
              ? t('readings.find.upTo', { date: format.date(lastDay) })
              : format.dayRange({ firstDay, lastDay })}
          </Text>
          <View className="max-w-full flex-row flex-wrap">
            {laterDay !== undefined && (
              <Button kind="quiet" label={t('readings.find.later')} onPress={() => onChange({ lastDay: laterDay })} />
            )}
            <Button
              kind="quiet"
              label={t('readings.find.anyDate')}
              onPress={() => onChange({ firstDay: undefined, lastDay: undefined })}
            />
          </View>
        </View>
      )}
      <Text variant="small" tone="muted" role="status" testID="find-status">
        {countText()}
      </Text>
    </View>
  );
}
