import { useProfiles } from '@/hooks/profiles/use-profiles';
import { useAction } from '@/hooks/storage/use-action';
import { useStore, useStoreValue } from '@/hooks/storage/use-store';
import { format } from '@/services/locale';
import type { Store } from '@/src/db/store';
import { dismissNotice, type Notice, noticesKey } from '@/src/db/sync/notices';
import { dayOfMoment, minuteOfDay, wallTimeOf } from '@/src/domain/time/wall-clock';
import { t } from '@/src/i18n';
import { glucoseText } from '@/src/i18n/glucose-text';

/** Null once the profile that it is about has gone. A conflict has a card of its own. */
function noticeText(notice: Notice, store: Store): string | null {
  const named = (id: string) => store.profiles.live.find((profile) => profile.id === id);
  switch (notice.about) {
    case 'damage':
      return t('account.safekeeping.notice.damage');
    case 'profileBack': {
      const profile = named(notice.profileId);
      return profile ? t('account.safekeeping.notice.profileBack', { name: profile.name }) : null;
    }
    case 'editReplaced': {
      const { reading } = notice;
      const profile = named(reading.profileId);
      if (!profile) return null;
      const parts = [
        glucoseText(reading, profile.glucoseUnit, format),
        t(`readings.period.${reading.period}`),
        `${format.date(dayOfMoment(reading))} ${format.time(minuteOfDay(wallTimeOf(reading)))}`,
        ...(reading.note ? [`“${reading.note}”`] : []),
      ];
      return t('account.safekeeping.notice.editReplaced', { name: profile.name, reading: parts.join(', ') });
    }
    case 'conflict':
      return null;
    default:
      return t(`account.safekeeping.notice.${notice.about}`, {
        count: notice.count,
        shown: format.number(notice.count),
      });
  }
}

/** What happened to the logbook without the user asking, until they have dismissed it. */
export function useNotices(): { message: string; dismiss(): void }[] {
  const store = useStore();
  useProfiles();
  const notices = useStoreValue(({ device }) => device.get(noticesKey));
  const dismissal = useAction((notice: Notice) => dismissNotice(store, notice));
  return notices.flatMap((notice) => {
    const message = noticeText(notice, store);
    return message ? { message, dismiss: () => void dismissal.run(notice) } : [];
  });
}
