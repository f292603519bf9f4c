import { useState } from 'react';

import type { Form } from '@/hooks/forms/use-form';
import { type Loaded, useStoreQuery } from '@/hooks/storage/use-store-query';
import { useToday } from '@/hooks/ui/use-clock';
import { countReadings } from '@/services/reports/count-readings';
import { chartWindow } from '@/src/domain/charts/chart-range';
import { type DayRange, dayToText } from '@/src/domain/time/wall-clock';
import { t, type TextKey } from '@/src/i18n';
import { MAX_DOCUMENT_READINGS } from '@/src/reports/report';
import { reportFormSchema, type ReportFormValues, type ReportOptions } from '@/src/validators/reports/report-form';

export interface ReportForm extends Pick<Form<ReportFormValues>, 'values' | 'set' | 'errors'> {
  /** Missing while a field is wrong. */
  options?: ReportOptions;
  /** Exact up to the most that a document holds. */
  count: Loaded<number>;
  canMakeDocument: boolean;
  canMakeFile: boolean;
}

const NO_DAYS: DayRange = { firstDay: 0, lastDay: -1 };

function useReadingCount(profileId: string, { firstDay, lastDay }: DayRange): Loaded<number> {
  return useStoreQuery({
    kinds: ['readings'],
    subject: ['report count', profileId, firstDay, lastDay],
    load: (store) => countReadings(store, profileId, { firstDay, lastDay }, MAX_DOCUMENT_READINGS),
  });
}

/** Nothing here is saved, so unlike other forms it shows its errors at once. */
export function useReportForm(profileId: string): ReportForm {
  const month = chartWindow('month', useToday(), 0);
  // Only what the user chose is kept, so the default range moves on at midnight.
  const [chosen, setChosen] = useState<Partial<ReportFormValues>>({});
  const values: ReportFormValues = {
    from: dayToText(month.firstDay),
    to: dayToText(month.lastDay),
    grouping: 'date',
    fileFormat: 'pdf',
    includesCharts: true,
    ...chosen,
  };
  const { data: options, error } = reportFormSchema.safeParse(values);

  const count = useReadingCount(profileId, options?.range ?? NO_DAYS);
  const hasReadings = count.status === 'ready' && count.data > 0;
  const canMakeDocument = hasReadings && count.data <= MAX_DOCUMENT_READINGS;

  return {
    values,
    set: (field, value) => setChosen((current) => ({ ...current, [field]: value })),
    errors: Object.fromEntries(error?.issues.map(({ path, message }) => [path[0], t(message as TextKey)]) ?? []),
    options,
    count,
    canMakeDocument,
    canMakeFile: values.fileFormat === 'csv' ? hasReadings : canMakeDocument,
  };
}
