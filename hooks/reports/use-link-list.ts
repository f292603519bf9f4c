import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useAccount } from '@/hooks/account/use-account';
import { type Action, useAction } from '@/hooks/storage/use-action';
import { useStore } from '@/hooks/storage/use-store';
import type { Loaded } from '@/hooks/storage/use-store-query';
import { useToast } from '@/hooks/ui/use-toast';
import { accountFailureText } from '@/services/account/failure-text';
import { withSession } from '@/services/account/session';
import { storeQueries } from '@/services/storage/queries';
import { madeLinksKey } from '@/src/db/reports/links';
import { DAY_MS } from '@/src/domain/time/wall-clock';
import { t } from '@/src/i18n';
import { type ListedLink, REPORT_LINK_DAYS } from '@/src/validators/api';

/** `url` is known only on the device that made the link. */
export type ShownLink = ListedLink & { madeAt: number; url?: string };

/** The account's working report links, asked of the server each time the screen comes to the front. */
export function useLinkList(): { links: Loaded<ShownLink[]>; withdrawal: Action<string, void> } {
  const store = useStore();
  const toast = useToast();
  const queryKey = ['reportLinks', useAccount()?.accountId];
  const { data, error, isFetching, refetch } = useQuery(
    { queryKey, queryFn: () => withSession(store, (api) => api.listLinks()), staleTime: 0, enabled: useIsFocused() },
    storeQueries,
  );
  const withdrawal = useAction(
    async (id: string) => {
      await withSession(store, (api) => api.withdrawLink(id));
      storeQueries.setQueryData<ListedLink[]>(queryKey, (links) => links?.filter((link) => link.id !== id));
      toast.show({ message: t('account.links.done') });
    },
    { showsFailureInline: true, describeFailure: accountFailureText },
  );
  if (error && !isFetching) {
    return { withdrawal, links: { status: 'error', message: accountFailureText(error), retry: () => void refetch() } };
  }
  const shown = (link: ListedLink): ShownLink => ({
    ...link,
    madeAt: link.expiresAt - REPORT_LINK_DAYS * DAY_MS,
    url: store.device.get(madeLinksKey).find(({ id }) => id === link.id)?.url,
  });
  return { withdrawal, links: data ? { status: 'ready', data: data.map(shown) } : { status: 'loading' } };
}
