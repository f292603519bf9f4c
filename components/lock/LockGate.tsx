import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FailureScreen } from '@/components/shell/BlockedScreen';
import { useLockStart } from '@/hooks/lock/use-lock';

import { Cover } from './Cover';
import { LockScreen } from './LockScreen';

/** The app stays mounted under the lock, unseen and out of reach, so that drafts and links wait for the unlock. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const { status, error, isLocked, retry } = useLockStart();
  if (status === 'loading') return null;
  if (status === 'failed') return <FailureScreen error={error} retry={retry} />;
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        className={isLocked ? 'pointer-events-none flex-1 opacity-0 web:invisible' : 'flex-1'}
      >
        {children}
      </View>
      {isLocked ? <LockScreen /> : <Cover />}
    </>
  );
}
