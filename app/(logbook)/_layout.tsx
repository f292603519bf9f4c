import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { loadCharts } from '@/components/charts/LazyCharts';
import { ReminderLinks } from '@/components/reminders/ReminderService';
import { DeviceLinks } from '@/components/shell/DeviceLinks';
import { loadLaterScreens } from '@/components/shell/LaterScreens';
import { loadSheets, ReadingSheet } from '@/components/shell/LazySheets';
import { useKeptForDraft } from '@/hooks/forms/use-drafts';
import { ActiveProfileContext, useActiveProfileIfAny } from '@/hooks/profiles/use-profiles';
import { usePreload } from '@/hooks/shell/use-preload';

// A link straight to an editor still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

const OPENED_SOON = [loadLaterScreens, loadCharts];

// Contained, so that on a phone it stays beneath the editor and the lock.
const SHEET = {
  presentation: 'containedTransparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export default function LogbookLayout(): ReactNode {
  usePreload(loadSheets, OPENED_SOON);
  const profile = useKeptForDraft(useActiveProfileIfAny());
  if (!profile) return <Redirect href="/onboarding" />;
  return (
    <ActiveProfileContext value={profile}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="reading" options={SHEET} />
        <Stack.Screen name="entry" options={SHEET} />
      </Stack>
      <ReadingSheet />
      <DeviceLinks />
      <ReminderLinks />
    </ActiveProfileContext>
  );
}
