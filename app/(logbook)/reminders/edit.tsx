import type { ReactNode } from 'react';

import { ReminderEditor } from '@/components/shell/LaterScreens';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { useEditorParams } from '@/hooks/forms/use-editor-params';
import { useStoredReminder } from '@/hooks/reminders/use-reminders';

export default function ReminderRoute(): ReactNode {
  const params = useEditorParams();
  const reminder = useStoredReminder(params?.id);
  if (!params || (params.id && reminder?.profileId !== params.profile.id)) return <NotFoundScreen />;
  return <ReminderEditor profile={params.profile} reminder={reminder} />;
}
