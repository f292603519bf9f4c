import type { ReactNode } from 'react';

import { SignInForm } from '@/components/shell/LaterScreens';
import { FirstSync } from '@/components/sync/FirstSync';
import { useIsSignedIn } from '@/hooks/account/use-account';

export default function SignInRoute(): ReactNode {
  return useIsSignedIn() ? <FirstSync /> : <SignInForm />;
}
