import Eye from 'lucide-react-native/icons/eye';
import Mail from 'lucide-react-native/icons/mail';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PdfDialog } from '@/components/browser/PdfDialog';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useReportActions } from '@/hooks/reports/use-report-actions';
import { useReportForm } from '@/hooks/reports/use-report-form';
import type { Profile } from '@/src/validators/records';

import { LazyChartStage } from './LazyChartStage';
import { RangeStatus } from './RangeStatus';
import { ReportFields } from './ReportFields';
import { ReportLinkButton } from './ReportLinkButton';
import { ReportPreview } from './ReportPreview';

const BUTTONS = [
  { action: 'email', glyph: Mail, kind: 'primary', needs: 'canMakeFile' },
  { action: 'preview', glyph: Eye, kind: 'secondary', needs: 'canMakeDocument' },
  { action: 'print', glyph: Printer, kind: 'secondary', needs: 'canMakeDocument' },
  { action: 'share', glyph: Share, kind: 'secondary', needs: 'canMakeFile' },
] as const;

export function ReportsView({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const form = useReportForm(profile.id);
  const actions = useReportActions(profile, form);
  const [email, ...others] = BUTTONS.map(({ action, needs, ...look }) => (
    <Button
      key={action}
      {...look}
      grow={action !== 'email'}
      label={t(`reports.action.${action}`)}
      disabled={!form[needs]}
      busy={actions.running === action}
      onPress={() => actions.run(action)}
    />
  ));
  return (
    <>
      <ReportFields form={form} />
      <RangeStatus form={form} />
      {actions.outcome && <Banner {...actions.outcome} />}
      <View className="gap-2">
        {email}
        <View className="flex-row flex-wrap gap-2">{others}</View>
        <ReportLinkButton
          profileId={profile.id}
          disabled={!form.canMakeFile || actions.running !== null}
          makeFile={actions.makeFile}
        />
      </View>
      {actions.chartOrders.map((order) => (
        <LazyChartStage key={order.id} order={order} />
      ))}
      {actions.pdfQuestion && <PdfDialog {...actions.pdfQuestion} />}
      {actions.previewHtml !== null && <ReportPreview html={actions.previewHtml} onClose={actions.closePreview} />}
    </>
  );
}
