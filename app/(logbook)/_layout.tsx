import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { loadCharts } from '@/components/charts/LazyCharts';
import { DeviceLinks } from '@/components/device/DeviceLinks';
import { ReminderLinks } from '@/components/reminders/ReminderService';
import { useKeptForDraft } from '@/hooks/use-drafts';
import { usePreload } from '@/hooks/use-preload';
import { ActiveProfileContext, useActiveProfileIfAny } from '@/hooks/use-profiles';

// A link straight to an editor still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

const OPENED_SOON = [(): Promise<unknown> => import('@/components/readings/ReadingEditor'), loadCharts];

const SHEET = {
  presentation: 'containedTransparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export default function LogbookLayout(): ReactNode {
  usePreload(OPENED_SOON);
  const profile = useKeptForDraft(useActiveProfileIfAny());
  if (!profile) return <Redirect href="/onboarding" />;
  return (
    <ActiveProfileContext value={profile}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="reading" options={SHEET} />
      </Stack>
      <DeviceLinks />
      <ReminderLinks />
    </ActiveProfileContext>
  );
}
