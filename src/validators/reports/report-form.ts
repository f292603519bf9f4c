import * as z from 'zod';

import { dayFromText } from '@/src/domain/time/wall-clock';
import { LANGUAGE_TAGS } from '@/src/i18n/languages';
import { reject } from '@/src/validators/forms/problems';

export const REPORT_SPANS = [7, 14, 30, 90] as const;
export const REPORT_GROUPINGS = ['date', 'period', 'sheet'] as const;
export const REPORT_FORMATS = ['pdf', 'csv', 'html'] as const;

/** What is remembered from one report to the next. Typed dates are not: weeks later they would be the wrong ones. */
export const reportChoicesSchema = z.object({
  days: z.literal(REPORT_SPANS).default(30),
  grouping: z.enum(REPORT_GROUPINGS).default('date'),
  fileFormat: z.enum(REPORT_FORMATS).default('pdf'),
  includesCharts: z.boolean().default(true),
  isSummaryOnly: z.boolean().default(false),
  /** The doctor's may differ from the app's, which null stands for. */
  language: z.enum(LANGUAGE_TAGS).nullable().default(null),
});

const day = z.iso.date('common.problem.date').transform(dayFromText);

export const reportFormSchema = reportChoicesSchema
  .omit({ days: true })
  .extend({ from: day, to: day })
  .transform(({ from, to, ...choices }, context) => {
    if (to < from) reject(context, { key: 'reports.endsBeforeStart' }, 'to');
    return { ...choices, range: { firstDay: from, lastDay: to } };
  });

export type ReportChoices = z.output<typeof reportChoicesSchema>;
export type ReportFormValues = Required<z.input<typeof reportFormSchema>>;
export type ReportOptions = z.output<typeof reportFormSchema>;
