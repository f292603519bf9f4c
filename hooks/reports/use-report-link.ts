import { useAction } from '@/hooks/storage/use-action';
import { useStore } from '@/hooks/storage/use-store';
import { useToast } from '@/hooks/ui/use-toast';
import { accountFailureText } from '@/services/account/failure-text';
import { withSession } from '@/services/account/session';
import type { OutgoingFile } from '@/services/files/types';
import { sendText } from '@/services/share/share-text';
import { t } from '@/src/i18n';

interface ReportLink {
  isBusy: boolean;
  link: { url: string; share(): void; close(): void } | null;
  create(): void;
}

export function useReportLink(profileId: string, makeFile: () => Promise<OutgoingFile>): ReportLink {
  const store = useStore();
  const toast = useToast();
  const upload = useAction(() => withSession(store, async (api) => api.storeReport(await makeFile(), profileId)), {
    describeFailure: accountFailureText,
  });
  const { result: url, reset: close } = upload;

  // Sharing is a second tap, because a browser allows it only straight after one.
  const share = (text: string): void =>
    void sendText(text).then((outcome) => {
      close();
      if (outcome === 'copied') toast.show({ message: t('account.link.copied') });
    }, toast.showFailure);

  return {
    isBusy: upload.isBusy,
    create: () => void upload.run(),
    link: url === undefined ? null : { url, close, share: () => share(url) },
  };
}
