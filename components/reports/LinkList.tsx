import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { Pending } from '@/components/ui/Pending';
import { Text } from '@/components/ui/Text';
import { useLinkList } from '@/hooks/reports/use-link-list';
import { useLinkSharing } from '@/hooks/reports/use-report-link';
import { useMomentText } from '@/hooks/ui/use-moment-text';
import type { ListedLink } from '@/src/validators/api';

export function LinkList(): ReactNode {
  const { t } = useTranslation();
  const momentText = useMomentText();
  const { links, withdrawal } = useLinkList();
  const share = useLinkSharing();
  const [chosen, setChosen] = useState<ListedLink | null>(null);
  const close = (): void => {
    setChosen(null);
    withdrawal.reset();
  };

  if (links.status !== 'ready') return <Pending state={links} />;
  if (links.data.length === 0) {
    const action = { label: t('account.links.openReports'), run: () => router.dismissTo('/reports') };
    return <Notice glyph={Link} title={t('account.links.none')} body={t('account.links.noneBody')} action={action} />;
  }
  return (
    <>
      <Text tone="muted">{t('account.links.intro')}</Text>
      {links.data.map((link) => (
        <Card key={link.id}>
          <View>
            <Text variant="strong">{link.name}</Text>
            <Text variant="small" tone="muted">
              {t('account.links.until', { made: momentText(link.madeAt), when: momentText(link.expiresAt) })}
            </Text>
            <Text variant="small" tone="secondary" selectable className="web:break-all">
              {link.url ?? t('account.links.madeElsewhere')}
            </Text>
          </View>
          {link.url && <Button kind="secondary" label={t('account.link.share')} onPress={() => share(link.url!)} />}
          <Button
            kind="secondary"
            label={t('account.links.withdraw')}
            spokenLabel={t('account.links.withdrawNamed', { name: link.name })}
            onPress={() => setChosen(link)}
          />
        </Card>
      ))}
      {chosen && (
        <Dialog title={t('account.links.question')} onClose={close}>
          <Text>{t('account.links.questionBody', { name: chosen.name })}</Text>
          {withdrawal.failure !== null && <Banner kind="error" message={withdrawal.failure} />}
          <Button
            kind="danger"
            label={t('account.links.withdraw')}
            busy={withdrawal.isBusy}
            onPress={() => void withdrawal.run(chosen.id).then((isDone) => isDone && close())}
          />
        </Dialog>
      )}
    </>
  );
}
