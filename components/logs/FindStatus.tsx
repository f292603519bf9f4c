import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { Results, Search } from '@/hooks/logs/use-find';
import { useFormat } from '@/hooks/ui/use-format';
import { isFiltering, type Part } from '@/src/domain/logs/filter';
import { readingCountOf } from '@/src/domain/logs/timeline';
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
  const { firstDay, lastDay, part } = search;
  const laterDay = results?.laterDay;

  function partText({ name }: Part): string {
    if (name === 'low') return t('charts.stats.lows');
    const isSeries = name === 'beforeMeal' || name === 'afterMeal' || name === 'weight';
    return isSeries ? t(`charts.series.${name}`) : t(`readings.period.${name}`);
  }

  function countText(): string {
    if (!results || results.isOutdated) return t('readings.find.searching');
    const counts = results.rows.map(readingCountOf);
    const readings = counts.includes(0)
      ? t('readings.find.results', { count: counts.length, shown: format.number(counts.length) })
      : readingCountText(
          counts.reduce((sum, count) => sum + count, 0),
          format,
        );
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
            {part && ` · ${partText(part)}`}
          </Text>
          <View className="max-w-full flex-row flex-wrap">
            {laterDay !== undefined && (
              <Button kind="quiet" label={t('readings.find.later')} onPress={() => onChange({ lastDay: laterDay })} />
            )}
            <Button
              kind="quiet"
              label={t(part ? 'readings.find.wholeDays' : 'readings.find.anyDate')}
              onPress={() => onChange(part ? { part: undefined } : { firstDay: undefined, lastDay: undefined })}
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
