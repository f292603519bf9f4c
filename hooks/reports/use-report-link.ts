import { useAction } from '@/hooks/storage/use-action';
import { useStore } from '@/hooks/storage/use-store';
import { useToast } from '@/hooks/ui/use-toast';
import { accountFailureText } from '@/services/account/failure-text';
import { withSession } from '@/services/account/session';
import type { OutgoingFile } from '@/services/files/types';
import { sendText } from '@/services/share/share-text';
import { rememberLink } from '@/src/db/reports/links';
import { t } from '@/src/i18n';

interface ReportLink {
  isBusy: boolean;
  link: { url: string; share(): void; close(): void } | null;
  create(): void;
}

export function useLinkSharing(): (url: string, onShared?: () => void) => void {
  const toast = useToast();
  return (url, onShared) =>
    void sendText(url).then((outcome) => {
      onShared?.();
      if (outcome === 'copied') toast.show({ message: t('account.link.copied') });
    }, toast.showFailure);
}

export function useReportLink(profileId: string, makeFile: () => Promise<OutgoingFile>): ReportLink {
  const store = useStore();
  const share = useLinkSharing();
  async function makeLink(): Promise<string> {
    const link = await withSession(store, async (api) => api.storeReport(await makeFile(), profileId));
    await rememberLink(store, link);
    return link.url;
  }
  const upload = useAction(makeLink, { describeFailure: accountFailureText });
  const { result: url, reset: close } = upload;
  return {
    isBusy: upload.isBusy,
    create: () => void upload.run(),
    // Sharing is a second tap, because a browser allows it only straight after one.
    link: url === undefined ? null : { url, close, share: () => share(url, close) },
  };
}
