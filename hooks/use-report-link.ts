import { useState } from 'react';

import { accountFailureText } from '@/services/account/failure-text';
import { withSession } from '@/services/account/session';
import type { OutgoingFile } from '@/services/files/types';
import { sendText } from '@/services/share/share-text';
import { t } from '@/src/i18n';

import { useStore } from './use-store';
import { useToast } from './use-toast';

interface ReportLink {
  isBusy: boolean;
  link: { url: string; share(): void; close(): void } | null;
  create(): void;
}

export function useReportLink(makeFile: () => Promise<OutgoingFile>): ReportLink {
  const store = useStore();
  const toast = useToast();
  const [isBusy, setIsBusy] = useState(false);
  const [url, setUrl] = useState<string | null>(null);

  function create(): void {
    setIsBusy(true);
    void withSession(store, async (api) => api.storeReport(await makeFile()))
      .then(setUrl, (error: unknown) => toast.show({ message: accountFailureText(error), isError: true }))
      .finally(() => setIsBusy(false));
  }

  const close = (): void => setUrl(null);
  // Sharing is a second tap, because a browser allows it only straight after one.
  const share = (text: string): void =>
    void sendText(text).then((outcome) => {
      close();
      if (outcome === 'copied') toast.show({ message: t('account.link.copied') });
    }, toast.showFailure);

  return { isBusy, create, link: url === null ? null : { url, close, share: () => share(url) } };
}
