import { createContext, use } from 'react';

import { format } from '@/services/locale';
import type { Formatter } from '@/src/i18n/formatter';

export const FormatContext = createContext(format);

/** Numbers, dates and times in the app's language, or in a report's. */
export const useFormat = (): Formatter => use(FormatContext);
