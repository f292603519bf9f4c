import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OnboardingAccount } from '@/components/account/OnboardingAccount';
import { RestoreDialog } from '@/components/backup/RestoreDialog';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useBackups } from '@/hooks/backup/use-backup';

/** The ways to a logbook that exists already. The account's comes by signing in. */
export function ReturningUser(): ReactNode {
  const { t } = useTranslation();
  const backups = useBackups();
  return (
    <Card title={t('profiles.onboarding.returning')}>
      <OnboardingAccount />
      {backups.places
        .filter((place) => place !== 'account')
        .map((place) => (
          <Button
            key={place}
            kind="secondary"
            label={t(`account.backup.${place}.restore`)}
            busy={backups.busy?.at === place}
            onPress={() => backups.open(place)}
          />
        ))}
      {backups.failure && <Banner kind="error" message={backups.failure.message} />}
      {backups.opened && <RestoreDialog {...backups.opened} />}
    </Card>
  );
}
