import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { appleInstallState } from '@/hooks/browser/use-erasure-risk';

import { UpdateOffer } from './UpdateOffer';

/** Why a logbook that the person expects to find here has not come. */
export function BrowserWelcome(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {appleInstallState() === 'installed' && <Banner message={t('browser.appleInstall.arrived')} />}
      <UpdateOffer onlyIfNeeded />
    </>
  );
}
