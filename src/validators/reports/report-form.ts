import * as z from 'zod';

import { dayFromText } from '@/src/domain/time/wall-clock';
import { reject } from '@/src/validators/forms/problems';

export const REPORT_GROUPINGS = ['date', 'period'] as const;
export const REPORT_FORMATS = ['pdf', 'csv', 'html'] as const;

const day = z.iso.date('common.problem.date').transform(dayFromText);

export const reportFormSchema = z
  .object({
    from: day,
    to: day,
    grouping: z.enum(REPORT_GROUPINGS),
    fileFormat: z.enum(REPORT_FORMATS),
    includesCharts: z.boolean(),
  })
  .transform(({ from, to, ...choices }, context) => {
    if (to < from) reject(context, { key: 'reports.endsBeforeStart' }, 'to');
    return { ...choices, range: { firstDay: from, lastDay: to } };
  });

export type ReportFormValues = z.input<typeof reportFormSchema>;
export type ReportOptions = z.output<typeof reportFormSchema>;
