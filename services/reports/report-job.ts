import { loadImporter } from '@/services/csv/load-importer';
import { sendFile } from '@/services/files/send-file';
import type { OutgoingFile } from '@/services/files/types';
import { format as appFormat, formatterFor } from '@/services/locale';
import type { Store } from '@/src/db/store';
import { groupByPeriod } from '@/src/domain/charts/stats';
import { CSV_MIME_TYPE } from '@/src/domain/csv/mime-type';
import { loadLanguage, t } from '@/src/i18n';
import type { Formatter } from '@/src/i18n/formatter';
import { reportDocument, reportTitle } from '@/src/reports/document';
import { reportFileName } from '@/src/reports/file-names';
import { type ChartPicture, type Report, reportOf } from '@/src/reports/report';
import type { Profile } from '@/src/validators/records';
import type { ReportOptions } from '@/src/validators/reports/report-form';

import { outlets } from './outlets';
import { readReportSource } from './report-source';

const MIME_TYPES = { pdf: 'application/pdf', csv: CSV_MIME_TYPE, html: 'text/html' };

/** In a browser, only the print dialog can make a PDF. */
export const pdfNeedsPrinting = !outlets.makePdf;

/** What to tell the user afterwards; null where the system's own screen has said it all. */
type Outcome = string | null;

export interface ReportJob {
  html(): Promise<string>;
  /** In a browser, a PDF report comes as HTML. */
  file(): Promise<OutgoingFile>;
  print(): Promise<Outcome>;
  share(): Promise<Outcome>;
  email(): Promise<Outcome>;
}

interface Request {
  store: Store;
  profile: Profile;
  options: ReportOptions;
  drawCharts(report: Report, format: Formatter): Promise<ChartPicture[]>;
}

export async function startReport({ store, profile, options, drawCharts }: Request): Promise<ReportJob> {
  const { range, grouping, fileFormat, includesCharts } = options;
  const language = options.language ?? appFormat.language;
  await loadLanguage(language);
  const format = formatterFor(language);
  const source = await readReportSource(store, profile, options);
  const { readings, pillById } = source;
  const title = reportTitle(source, format);
  const needsPrintDialog = fileFormat === 'pdf' && pdfNeedsPrinting;

  async function html(): Promise<string> {
    const report = reportOf(source, format);
    return reportDocument(report, includesCharts ? await drawCharts(report, format) : [], format);
  }

  const fileOf = (extension: keyof typeof MIME_TYPES, content: OutgoingFile['content']): OutgoingFile => ({
    name: reportFileName(profile.name, range, extension),
    mimeType: MIME_TYPES[extension],
    content,
  });

  async function file(): Promise<OutgoingFile> {
    if (fileFormat === 'csv') {
      const { readingsToCsv } = await loadImporter();
      const ordered = grouping === 'period' ? Object.values(groupByPeriod(readings)).flat() : readings;
      return fileOf('csv', readingsToCsv(ordered, profile, pillById));
    }
    if (fileFormat === 'pdf' && outlets.makePdf) return fileOf('pdf', await outlets.makePdf(await html()));
    return fileOf('html', await html());
  }

  async function printThenSay(outcome: 'printDialog' | 'saveAsPdf' | 'saveAsPdfToAttach'): Promise<Outcome> {
    const dialog = await outlets.print({ title, html: await html() });
    return dialog === 'browser' ? t(`reports.outcome.${outcome}`) : null;
  }

  return {
    html,
    file,
    print: () => printThenSay('printDialog'),
    async share() {
      if (needsPrintDialog) return printThenSay('saveAsPdf');
      const shared = await file();
      return (await sendFile(shared, 'share')) === 'downloaded'
        ? t('reports.outcome.downloaded', { file: shared.name })
        : null;
    },
    async email() {
      if (needsPrintDialog) return printThenSay('saveAsPdfToAttach');
      const attachment = await file();
      if (await outlets.compose({ subject: title, body: format.t('reports.mailBody'), attachment })) return null;
      const outcome = await sendFile(attachment, 'share');
      if (outcome === 'downloaded') return t('reports.outcome.downloadedToAttach', { file: attachment.name });
      return outcome === 'offered' ? t('reports.outcome.sharedInstead') : null;
    },
  };
}
