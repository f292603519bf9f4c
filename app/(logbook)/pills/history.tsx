import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PillHistory } from '@/components/shell/LaterScreens';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Screen } from '@/components/ui/Screen';
import { useEditorParams } from '@/hooks/forms/use-editor-params';
import { useStoredPill } from '@/hooks/medicines/use-pills';

export default function PillHistoryRoute(): ReactNode {
  const { t } = useTranslation();
  const params = useEditorParams();
  const pill = useStoredPill(params?.id);
  if (!params || pill?.profileId !== params.profile.id) return <NotFoundScreen />;
  return (
    <Screen title={t('doses.history.title')} holdsList>
      <PillHistory pill={pill} profile={params.profile} />
    </Screen>
  );
}
