import { type ReactElement, type ReactNode, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { type FlatList, View } from 'react-native';

import { EntryRow } from '@/components/entries/EntryRow';
import { TakenRow } from '@/components/medicines/TakenRow';
import { List } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { usePillsText } from '@/hooks/logs/use-find';
import { useReadingActions } from '@/hooks/readings/use-reading-actions';
import { useToday } from '@/hooks/ui/use-clock';
import { useFormat } from '@/hooks/ui/use-format';
import { dosesOf, type TimelineRow } from '@/src/domain/logs/timeline';
import { insulinByDay } from '@/src/domain/medicines/amounts';
import { dayOf } from '@/src/domain/time/wall-clock';
import { insulinTotalText } from '@/src/i18n/medicines/dose-text';
import { dayText } from '@/src/i18n/phrases';
import type { Profile, Reading } from '@/src/validators/records';

import { ReadingMenu } from './ReadingMenu';
import { SensorRow } from './SensorRow';
import { SwipeableReading } from './SwipeableReading';

interface Props {
  profile: Profile;
  /** Newest first. */
  rows?: readonly TimelineRow[];
  loadMore?: () => void;
  /** The rows are search results, which may be only part of a day. */
  isSearch?: boolean;
  /** The list returns to its top when this changes. */
  scrollKey?: unknown;
  header?: ReactElement;
  /** Shown in place of the rows when there are none. */
  empty: ReactElement;
}

/** A number is the heading of that day. */
type Item = number | TimelineRow;

const keyOf = (item: Item): string => (typeof item === 'number' ? String(item) : item.key);
/** What fits under the header on a phone. The rest follows in the next frames. */
const FIRST_ITEMS = 5;
const FILL = { flexGrow: 1 };

function withDayHeadings(rows: readonly TimelineRow[] = []): Item[] {
  const items: Item[] = [];
  let currentDay: number | undefined;
  for (const row of rows) {
    const day = dayOf(row.wallTime);
    if (day !== currentDay) items.push(day);
    items.push(row);
    currentDay = day;
  }
  return items;
}

export function LogList({ profile, rows, loadMore, isSearch = false, scrollKey, header, empty }: Props): ReactNode {
  const actions = useReadingActions(profile);
  const today = useToday();
  const format = useFormat();
  const [menuReading, setMenuReading] = useState<Reading | null>(null);
  const items = useMemo(() => withDayHeadings(rows), [rows]);
  const pillsTextOf = usePillsText();
  const totals = useMemo(() => insulinByDay(isSearch ? [] : (rows ?? []).flatMap(dosesOf)), [rows, isSearch]);
  const list = useRef<FlatList<Item>>(null);
  useEffect(() => {
    if (scrollKey !== undefined) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollKey]);

  const renderItem = useCallback(
    ({ item }: { item: Item }): ReactElement => {
      if (typeof item === 'number') {
        const total = totals.get(item);
        return (
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-5 pb-2 pt-3">
            <Text variant="label" tone="muted" heading={2}>
              {dayText(item, today, format)}
            </Text>
            {total && (
              <Text variant="small" tone="muted">
                {insulinTotalText(total, format)}
              </Text>
            )}
          </View>
        );
      }
      switch (item.kind) {
        case 'reading':
          return (
            <SwipeableReading
              reading={item.reading}
              profile={profile}
              pillsText={pillsTextOf(item)}
              showsWholeNote={isSearch}
              actions={actions}
              onMenu={setMenuReading}
            />
          );
        case 'dose':
          return <TakenRow doses={item.doses} />;
        case 'entry':
          return <EntryRow entry={item.entry} profile={profile} showsWholeNote={isSearch} />;
        case 'sensor':
          return <SensorRow readings={item.readings} profile={profile} />;
      }
    },
    [today, format, profile, actions, pillsTextOf, isSearch, totals],
  );

  return (
    <>
      <List
        ref={list}
        data={items}
        renderItem={renderItem}
        keyExtractor={keyOf}
        initialNumToRender={FIRST_ITEMS}
        onEndReached={loadMore}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={FILL}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
      />
      {menuReading && <ReadingMenu reading={menuReading} actions={actions} onClose={() => setMenuReading(null)} />}
    </>
  );
}
