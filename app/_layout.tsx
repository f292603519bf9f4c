import '../global.css';
import '@/hooks/forms/use-browser-exits';
import '@/src/i18n';

import { type ErrorBoundaryProps, Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AccountProvider } from '@/components/account/AccountProvider';
import { LockGate } from '@/components/lock/LockGate';
import { ReminderService } from '@/components/reminders/ReminderService';
import { AppFrame } from '@/components/shell/AppFrame';
import { FailureScreen } from '@/components/shell/BlockedScreen';
import { StoreGate } from '@/components/shell/StoreGate';
import { TapWatcher } from '@/components/ui/TapShield';
import { ToastHost } from '@/components/ui/ToastHost';

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <AppFrame>
      <FailureScreen error={error} retry={() => void retry()} />
    </AppFrame>
  );
}

export default function RootLayout(): ReactNode {
  return (
    <AppFrame>
      <StoreGate>
        <ReminderService />
        <AccountProvider>
          <TapWatcher>
            <LockGate>
              <Stack screenOptions={{ headerShown: false }} />
              <ToastHost />
            </LockGate>
          </TapWatcher>
        </AccountProvider>
      </StoreGate>
    </AppFrame>
  );
}
