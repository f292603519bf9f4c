import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ErasureOffer } from '@/components/browser/ErasureOffer';
import { UpdateOffer } from '@/components/browser/UpdateOffer';
import { DueDoses } from '@/components/medicines/DueDoses';
import { PillMergeOffer } from '@/components/medicines/PillMergeOffer';
import { DeviceQuestion } from '@/components/profiles/DeviceChoice';
import { OthersLows } from '@/components/profiles/OthersLows';
import { ReminderWarning } from '@/components/reminders/ScheduleBanners';
import { LogbookNotices } from '@/components/sync/LogbookNotices';
import { useIsStillFetching } from '@/hooks/sync/use-sync';
import type { Profile } from '@/src/validators/records';

import { type Summary, SummaryCard, TINTED_CARD } from './SummaryCard';

/** What stands above the readings, or beside them on a tablet. Without readings there is no summary. */
export function LogsHeader({ profile, summary }: { profile: Profile; summary?: Summary }): ReactNode {
  const isWhole = !useIsStillFetching();
  return (
    <View>
      <ReminderWarning />
      <View className="gap-3 px-4 pt-3">
        <UpdateOffer />
        <LogbookNotices />
        {isWhole && <DeviceQuestion />}
        <PillMergeOffer />
        <OthersLows activeId={profile.id} />
        {summary && isWhole ? <SummaryCard profile={profile} {...summary} /> : <DueDoses className={TINTED_CARD} />}
        {summary && <ErasureOffer />}
      </View>
    </View>
  );
}
