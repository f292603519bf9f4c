import { format } from '@/services/locale';
import type { Formatter } from '@/src/i18n/formatter';

/** Numbers, dates and times in the device's locale. */
export const useFormat = (): Formatter => format;
