import { useState } from 'react';

import type { Form } from '@/hooks/forms/use-form';
import { useStore } from '@/hooks/storage/use-store';
import { type Loaded, useStoreQuery } from '@/hooks/storage/use-store-query';
import { useToday } from '@/hooks/ui/use-clock';
import { countReadings, type RangeSize } from '@/services/reports/count-readings';
import { rememberReportChoices, reportChoicesOf } from '@/src/db/reports/choices';
import { type DayRange, dayToText } from '@/src/domain/time/wall-clock';
import { t, type TextKey } from '@/src/i18n';
import { DOCUMENT_LIMITS } from '@/src/reports/report';
import {
  type ReportChoices,
  reportFormSchema,
  type ReportFormValues,
  type ReportOptions,
} from '@/src/validators/reports/report-form';

export interface ReportForm extends Pick<Form<ReportFormValues>, 'values' | 'set' | 'errors'> {
  /** How many days up to today the range is, or null once a date is typed. */
  days: ReportChoices['days'] | null;
  setDays(days: ReportChoices['days']): void;
  /** Missing while a field is wrong. */
  options?: ReportOptions;
  count: Loaded<RangeSize>;
  canMakeDocument: boolean;
  canMakeFile: boolean;
}

const NO_DAYS: DayRange = { firstDay: 0, lastDay: -1 };

function useRangeSize(profileId: string, { firstDay, lastDay }: DayRange): Loaded<RangeSize> {
  return useStoreQuery({
    kinds: ['readings'],
    subject: ['report count', profileId, firstDay, lastDay],
    load: (store) => countReadings(store, profileId, { firstDay, lastDay }, DOCUMENT_LIMITS),
  });
}

/** Nothing here is saved to the logbook, so unlike other forms it shows its errors at once. */
export function useReportForm(profileId: string): ReportForm {
  const store = useStore();
  const today = useToday();
  const [choices, setChoices] = useState(() => reportChoicesOf(store, profileId));
  // Only typed dates are kept, so a range of days moves on at midnight.
  const [dates, setDates] = useState<Partial<Pick<ReportFormValues, 'from' | 'to'>> | null>(null);
  const { days, ...rest } = choices;
  const values: ReportFormValues = { from: dayToText(today - days + 1), to: dayToText(today), ...rest, ...dates };
  const { data: options, error } = reportFormSchema.safeParse(values);

  function choose(changed: Partial<ReportChoices>): void {
    setChoices({ ...choices, ...changed });
    // On a full disk a report must still be possible; the choice then lasts for this visit.
    rememberReportChoices(store, profileId, { ...choices, ...changed }).catch(() => undefined);
  }

  const count = useRangeSize(profileId, options?.range ?? NO_DAYS);
  const hasReadings = count.status === 'ready' && count.data.readings > 0;
  const canMakeDocument = hasReadings && !count.data.isTooLarge;

  return {
    values,
    days: dates ? null : days,
    setDays(chosen) {
      setDates(null);
      choose({ days: chosen });
    },
    set(field, value) {
      if (field === 'from' || field === 'to') setDates((current) => ({ ...current, [field]: value }));
      else choose({ [field]: value });
    },
    errors: Object.fromEntries(error?.issues.map(({ path, message }) => [path[0], t(message as TextKey)]) ?? []),
    options,
    count,
    canMakeDocument,
    canMakeFile: values.fileFormat === 'csv' ? hasReadings : canMakeDocument,
  };
}
