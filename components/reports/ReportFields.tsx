import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LANGUAGE_OPTIONS } from '@/components/language/LanguageChoice';
import { Card } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/Choices';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { FieldRow } from '@/components/ui/FieldRow';
import { Toggle } from '@/components/ui/Toggle';
import { useLanguage } from '@/hooks/language/use-language';
import type { ReportForm } from '@/hooks/reports/use-report-form';
import { REPORT_FORMATS, REPORT_GROUPINGS, REPORT_SPANS } from '@/src/validators/reports/report-form';

export function ReportFields({ form: { values, errors, set, days, setDays } }: { form: ReportForm }): ReactNode {
  const { t } = useTranslation();
  const appLanguage = useLanguage();
  return (
    <Card>
      <ChoiceField
        label={t('reports.span')}
        options={REPORT_SPANS.map((count) => ({ value: count, label: String(count) }))}
        value={days}
        onChange={setDays}
      />
      <FieldRow>
        {(['from', 'to'] as const).map((end) => (
          <DateTimeField
            key={end}
            mode="date"
            label={t(`reports.${end}`)}
            value={values[end]}
            error={errors[end]}
            onChange={(date) => set(end, date)}
          />
        ))}
      </FieldRow>
      <ChoiceField
        label={t('reports.grouping.label')}
        options={REPORT_GROUPINGS.map((value) => ({ value, label: t(`reports.grouping.${value}`) }))}
        value={values.grouping}
        onChange={(grouping) => set('grouping', grouping)}
      />
      <ChoiceField
        label={t('reports.format.label')}
        hint={values.fileFormat === 'csv' ? t('reports.csvHint') : undefined}
        options={REPORT_FORMATS.map((value) => ({ value, label: t(`reports.format.${value}`) }))}
        value={values.fileFormat}
        onChange={(fileFormat) => set('fileFormat', fileFormat)}
      />
      <ChoiceField
        paired
        label={t('reports.language')}
        options={LANGUAGE_OPTIONS}
        value={values.language ?? appLanguage}
        onChange={(language) => set('language', language === appLanguage ? null : language)}
      />
      <View>
        <Toggle
          label={t('reports.summaryOnly')}
          isOn={values.isSummaryOnly}
          onChange={(isOn) => set('isSummaryOnly', isOn)}
        />
        <Toggle
          label={t('reports.includeCharts')}
          isOn={values.includesCharts}
          onChange={(isOn) => set('includesCharts', isOn)}
        />
      </View>
    </Card>
  );
}
