import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { type Option, Segments } from '@/components/ui/Choices';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import type { ReviewProps } from '@/hooks/csv/use-csv-import';
import { useFormat } from '@/hooks/ui/use-format';
import type { Topic } from '@/src/domain/csv/propose/propose';
import { CLOCKS, EVERYONE, FILE_UNITS, fileScales, type Recipe } from '@/src/domain/csv/recipe';

import { tableName } from './import-text';
import { Paged } from './Paged';

const YEARS_OFFERED = 12;
const SAMPLED = 2000;

/** What holds for the whole file. A question that is open is marked, and has nothing chosen. */
export function FileChoices({ preview, onChoose }: ReviewProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { recipe, unsure, file, people, dates, yearless, clock, unit, applied, choices } = preview;

  function choice<Name extends Exclude<Topic, 'columns'>>(
    topic: Name,
    label: string,
    options: Option<Recipe[Name]>[],
    hint?: string | null,
  ): ReactNode {
    const isOpen = unsure.includes(topic);
    return (
      <View key={topic} className={`gap-2 px-4 py-3 ${isOpen ? 'bg-highTint' : ''}`}>
        {isOpen && (
          <Text variant="label" tone="high">
            {t('csv.recipe.check')}
          </Text>
        )}
        <Text variant="strong">{label}</Text>
        {hint && <Text variant="small">{hint}</Text>}
        <Segments
          label={label}
          options={options}
          value={isOpen ? null : recipe[topic]}
          onChange={(value) => onChoose({ [topic]: value })}
        />
      </View>
    );
  }

  const readings = applied.found.slice(0, SAMPLED).filter(({ kind }) => kind === 'readings');
  const mayUseClock =
    readings.some(({ hasTime }) => hasTime) &&
    (recipe.periodsByClock || readings.every(({ period }) => period === 'other'));
  const thisYear = Math.max(recipe.year, new Date().getFullYear());
  const shown = [
    file.spellings.length > 0 &&
      choice(
        'encoding',
        t('csv.recipe.encoding'),
        file.spellings.map(({ encoding, words }) => ({ value: encoding, label: words })),
      ),
    people.length > 1 &&
      choice('person', t('csv.recipe.person'), [
        ...people.map((value) => ({ value, label: value })),
        { value: EVERYONE, label: t('csv.recipe.everyone') },
      ]),
    dates &&
      (unsure.includes('dateOrder') || choices.dateOrder || dates.example.dmy + dates.example.mdy > 0) &&
      choice(
        'dateOrder',
        t('csv.recipe.dateOrder', { example: dates.example.text }),
        dates.orders.map((value) => ({
          value,
          label: t(`csv.recipe.orders.${value}`, {
            date:
              dates.example[value] > 0 ? format[yearless === null ? 'date' : 'dayAndMonth'](dates.example[value]) : '–',
          }),
        })),
      ),
    yearless !== null &&
      choice(
        'year',
        t('csv.recipe.year', { example: yearless }),
        Array.from({ length: YEARS_OFFERED }, (_, back) => ({
          value: thisYear - back,
          label: String(thisYear - back),
        })),
      ),
    clock.example !== null &&
      choice(
        'clock',
        t('csv.recipe.clock', { example: clock.example }),
        CLOCKS.map((value) => ({ value, label: t(`csv.recipe.clocks.${value}`) })),
      ),
    unit.examples.length > 0 &&
      choice(
        'unit',
        t('csv.recipe.unit', { examples: unit.examples.map(format.number).join(' · ') }),
        FILE_UNITS.map((value) => ({ value, label: fileScales[value].symbol })),
        unit.wrongUnit && t('csv.recipe.wrongUnit', { unit: fileScales[unit.wrongUnit].symbol }),
      ),
    mayUseClock && (
      <View key="byClock" className="px-4 py-2">
        <Toggle
          label={t('csv.recipe.byClock')}
          hint={t('csv.recipe.byClockHint')}
          isOn={recipe.periodsByClock}
          onChange={(periodsByClock) => onChoose({ periodsByClock })}
        />
      </View>
    ),
  ].filter(Boolean);
  const { tables, tablesOff } = recipe;
  return (
    <>
      {shown.length > 0 && (
        <Card flush title={t('csv.recipe.title')}>
          {shown}
        </Card>
      )}
      {(tables.length > 1 || tablesOff.includes(tables[0].key)) && (
        <Card title={t('csv.recipe.tables')}>
          <Paged items={tables} first={6}>
            {(table) => (
              <Toggle
                key={table.key}
                label={tableName(preview, table)}
                isOn={!tablesOff.includes(table.key)}
                onChange={(isOn) =>
                  onChoose({
                    tablesOff: isOn ? tablesOff.filter((key) => key !== table.key) : [...tablesOff, table.key],
                  })
                }
              />
            )}
          </Paged>
        </Card>
      )}
    </>
  );
}
