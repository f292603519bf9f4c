import { router, useGlobalSearchParams, usePathname, useSegments } from 'expo-router';
import { useEffect } from 'react';

import { useLanguage } from '@/hooks/language/use-language';
import { useIsLocked } from '@/hooks/lock/use-lock';
import { useActiveProfile } from '@/hooks/profiles/use-profiles';
import { useSignal } from '@/hooks/storage/use-signal';
import { offerQuickActions, pendingQuickAction } from '@/services/quick-actions';

/** Follows each of the icon's quick actions once, as soon as the app is unlocked. */
export function useQuickActions(): void {
  const action = useSignal(pendingQuickAction);
  const language = useLanguage();
  const isLocked = useIsLocked();
  const activeId = useActiveProfile().id;
  const { id, date, profileId = activeId } = useGlobalSearchParams();
  // An editor that was left open for a past cell of the sheet, or for someone else, must not take today's value.
  const isAdding = usePathname() === '/reading' && id === undefined && date === undefined && profileId === activeId;
  const isOnTab = useSegments().some((segment) => segment === '(tabs)');
  useEffect(offerQuickActions, [language]);
  useEffect(() => {
    if (!action || isLocked) return;
    pendingQuickAction.set(null);
    // Pushed or popped, never replaced: an open editor keeps its draft or asks about it.
    if (action === 'add') {
      if (!isAdding) router.push('/reading');
    } else if (isOnTab) router.navigate('/charts');
    else router.dismissTo('/charts');
  }, [action, isLocked, isAdding, isOnTab]);
}
