import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
// JSON, because the Android build puts the same text behind Health Connect's privacy link.
import privacy from '@/src/i18n/en/privacy.json';

export default function PrivacyRoute(): ReactNode {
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
