import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

export default function PrivacyRoute(): ReactNode {
  const privacy = useTranslation().t('system.privacy', { returnObjects: true });
  return (
    <Screen title={privacy.title}>
      {privacy.sections.map(({ title, body }) => (
        <Card key={title} title={title}>
          <Text>{body}</Text>
        </Card>
      ))}
    </Screen>
  );
}
