// What the recipe makes of the file.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import type { ReviewProps } from '@/hooks/csv/use-csv-import';
import { useFormat } from '@/hooks/ui/use-format';
import { type Held, wallTimeOfHeld } from '@/src/domain/csv/compare/held';
import type { Period } from '@/src/domain/readings/periods';
import { dayOf, minuteOfDay, wallTimeFrom } from '@/src/domain/time/wall-clock';

import { Fact } from './Fact';
import { countsText, valuesText } from './import-text';
import { Paged } from './Paged';

const FIRST_ITEMS = 8;
const MOST_IN_DAY = 2000;

function Item({
  what,
  wallTime,
  period,
  day,
}: {
  what: string;
  wallTime: number;
  period?: Period | null;
  day?: number;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const when = [
    dayOf(wallTime) !== day && format.date(dayOf(wallTime)),
    format.time(minuteOfDay(wallTime)),
    period && t(`readings.period.${period}`),
  ];
  return (
    <View accessible testID={day === undefined ? 'changed' : 'previewed'}>
      <Text variant="strong">{what}</Text>
      <Text variant="small" tone="muted">
        {when.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

export function Summary({ preview, profile, fileName }: ReviewProps & { fileName: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { counts, plan, skipped } = preview;
  const fresh = counts.readings + counts.doses + counts.entries;
  const figures = {
    fresh: format.number(fresh),
    changed: format.number(counts.changed),
    skipped: format.number(skipped),
  };
  const newPills = plan.pills.added.slice(0, FIRST_ITEMS * 3).map(({ name }) => name);
  return (
    <Card>
      <View>
        <Text variant="title" heading={2} aria-live="polite">
          {t(counts.changed > 0 ? 'csv.preview.countsWithChanges' : 'csv.preview.counts', figures)}
        </Text>
        {fresh > counts.readings && <Text tone="muted">{countsText({ ...counts, changed: 0 }, format)}</Text>}
      </View>
      <View className="gap-1">
        <Fact name={t('csv.preview.file')} value={fileName} />
        <Fact name={t('csv.preview.profile')} value={profile.name} />
        {plan.range && <Fact name={t('csv.preview.dates')} value={format.dayRange(plan.range)} />}
      </View>
      {newPills.length > 0 && <Text variant="small">{t('csv.preview.newPills', { names: newPills.join(', ') })}</Text>}
    </Card>
  );
}

export function FirstDay({ preview: { applied }, profile }: ReviewProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [first] = applied.found;
  if (!first) return null;
  // With the rest of its row, which may run past midnight.
  const items = applied.found
    .slice(0, MOST_IN_DAY)
    .filter((each) => each.day === first.day || (each.row === first.row && each.table === first.table))
    .sort((a, b) => a.day - b.day || a.minute - b.minute);
  const [{ day }] = items;
  return (
    <Card title={t('csv.preview.firstDay', { date: format.date(day) })}>
      <Paged items={items} first={FIRST_ITEMS}>
        {(item, at) => (
          <Item
            key={at}
            what={valuesText(item, item.kind === 'readings' ? item.pills : [], profile, format)}
            wallTime={wallTimeFrom(item.day, item.minute)}
            period={item.kind === 'entries' ? null : item.period}
            day={day}
          />
        )}
      </Paged>
    </Card>
  );
}

export function Changes({ preview: { plan, choices }, profile, onChoose }: ReviewProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (plan.changes.length + plan.correctionCount === 0) return null;
  const textOf = (record: Held): string =>
    valuesText(record, 'pillIds' in record ? record.pillIds.map((id) => plan.pills.nameOf(id)) : [], profile, format);
  return (
    <Card title={t('csv.preview.changes')}>
      <Paged items={plan.changes} first={FIRST_ITEMS}>
        {({ before, after }) => (
          <Item
            key={after.id}
            what={t('csv.preview.change', { before: textOf(before), after: textOf(after) })}
            wallTime={wallTimeOfHeld(after)}
            period={'period' in after ? after.period : null}
          />
        )}
      </Paged>
      {plan.correctionCount > 0 && (
        <Toggle
          label={t('csv.preview.keepBoth')}
          isOn={choices.keepsBoth === true}
          onChange={(keepsBoth) => onChoose({ keepsBoth })}
        />
      )}
    </Card>
  );
}
