import { dayFromText } from '@/src/domain/time/wall-clock';
import { createFormatter } from '@/src/i18n/formatter';

// Hermes on iOS takes the calendar and the digits from the locale tag alone.
beforeEach(() => {
  for (const name of ['DateTimeFormat', 'NumberFormat'] as const) {
    const Real = Intl[name];
    const ignoringOptions = (tag, options) =>
      new Real(tag, { ...options, calendar: undefined, numberingSystem: undefined });
    jest.spyOn(Intl, name).mockImplementation(ignoringOptions);
  }
});
afterEach(() => jest.restoreAllMocks());

test.each(['th-TH', 'fa-IR', 'ar-SA', 'en-US-u-ca-japanese', 'ar-EG-u-fw-mon-nu-arab', 'zh-Hant-TW'])(
  '%s shows Gregorian dates in Western digits',
  (tag) => {
    const format = createFormatter(tag);
    expect(format.date(dayFromText('2026-03-14'))).toMatch(/14.*2026|2026.*14/);
    expect(format.number(126)).toBe('126');
  },
);
