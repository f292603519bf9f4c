import type { ReactNode } from 'react';

import { FirstSync } from '@/components/sync/FirstSync';
import { SignInForm } from '@/components/sync/SignInForm';
import { useIsSignedIn } from '@/hooks/use-account';

export default function SignInRoute(): ReactNode {
  return useIsSignedIn() ? <FirstSync /> : <SignInForm />;
}
