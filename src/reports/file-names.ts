import { fileName } from '@/src/domain/file-name';
import { type DayRange, dayToText } from '@/src/domain/time/wall-clock';

/** "glucose-Ana-2026-03-01-to-2026-03-31.pdf". */
export const reportFileName = (profileName: string, { firstDay, lastDay }: DayRange, extension: string): string =>
  fileName(['glucose', profileName, dayToText(firstDay), 'to', dayToText(lastDay)], extension);
