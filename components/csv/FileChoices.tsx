import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/ui/Choices';
import { useFormat } from '@/hooks/ui/use-format';
import { EVERYONE, placeIn } from '@/src/domain/csv/answers';
import type { DateOrderFinding } from '@/src/domain/csv/date-order';
import { FILE_UNITS, fileScales } from '@/src/domain/csv/file-units';
import type { PersonFinding } from '@/src/domain/csv/people';
import type { Choices, FileFindings } from '@/src/domain/csv/read-file';
import type { YearFinding } from '@/src/domain/csv/years';

interface Props<Finding> {
  finding: Finding;
  onChoose(choices: Choices): void;
}

const UNITS = FILE_UNITS.map((value) => ({ value, label: fileScales[value].symbol }));
const OFFERED_YEARS = 16;
const OFFERED_PEOPLE = 100;

function PersonChoice({ finding: { names, chosen }, onChoose }: Props<PersonFinding>): ReactNode {
  const { t } = useTranslation();
  function labelOf(name: string): string {
    const place = placeIn(name);
    if (!place) return name || t('csv.person.unnamed');
    const { file, line, column } = place;
    const lines = column ? t('csv.person.fromCell', { line, column }) : t('csv.person.fromLine', { line });
    return file ? t('csv.preview.inFile', { file, lines }) : lines;
  }
  const options = [
    ...names.slice(0, OFFERED_PEOPLE).map((value) => ({ value, label: labelOf(value) })),
    { value: EVERYONE, label: t('csv.person.everyone') },
  ];
  return (
    <ChoiceField
      label={t('csv.person.label')}
      options={options}
      value={chosen}
      onChange={(person) => onChoose({ person })}
    />
  );
}

/** Each order is shown as the day it gives, which is easier to recognise than a pattern. */
function DateOrderChoice({ finding: { order, doubt }, onChoose }: Props<DateOrderFinding>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (!doubt) return null;
  const { example, orders } = doubt;
  const dayText = example.hasYear ? format.date : format.dayAndMonth;
  const options = orders.map((value) => ({
    value,
    label: [t(`csv.order.${value}`), ...(example[value] > 0 ? [dayText(example[value])] : [])].join(': '),
  }));
  const label = t('csv.question.dateExample', { example: example.text });
  return (
    <ChoiceField label={label} options={options} value={order} onChange={(dateOrder) => onChoose({ dateOrder })} />
  );
}

function YearChoice({ finding: { year, latestYear }, onChoose }: Props<YearFinding>): ReactNode {
  const { t } = useTranslation();
  const options = Array.from({ length: OFFERED_YEARS }, (_, ago) => ({
    value: latestYear - ago,
    label: String(latestYear - ago),
  }));
  return (
    <ChoiceField
      label={t('csv.year')}
      options={options}
      value={year}
      onChange={(chosen) => onChoose({ year: chosen })}
    />
  );
}

/** A field for each thing that the file leaves open, answered or not, in the order in which they are asked. */
export function FileChoices({
  finding: { person, dates, year, clock, unit },
  onChoose,
}: Props<FileFindings>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {person && <PersonChoice finding={person} onChoose={onChoose} />}
      {dates && <DateOrderChoice finding={dates} onChoose={onChoose} />}
      {year && <YearChoice finding={year} onChoose={onChoose} />}
      {clock && (
        <ChoiceField
          label={t('csv.clock.label')}
          hint={clock.kinds.includes('12') ? t('csv.clock.hint') : undefined}
          options={clock.kinds.map((value) => ({ value, label: t(`csv.clock.${value}`) }))}
          value={clock.kind}
          onChange={(kind) => onChoose({ clock: kind })}
        />
      )}
      {unit?.doubt && (
        <ChoiceField
          label={t('csv.preview.unit')}
          options={UNITS}
          value={unit.doubt.unit}
          onChange={(chosen) => onChoose({ unit: chosen })}
        />
      )}
    </>
  );
}
