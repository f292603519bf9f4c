import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageChoice } from '@/components/language/LanguageChoice';
import { UnitSettings } from '@/components/profiles/UnitSettings';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';

const SECTIONS = [
  { title: 'settings.data', links: { import: FileDown, export: FileUp, sync: RefreshCw, backup: Archive } },
  { title: 'settings.device', links: { lock: Lock, health: HeartPulse } },
] as const;

type Link = 'import' | 'export' | 'sync' | 'backup' | 'lock' | 'health';

export default function SettingsRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <UnitSettings />
      <LanguageChoice />
      {SECTIONS.map(({ title, links }) => (
        <Card key={title} title={t(title)} flush>
          {Object.entries(links).map(([link, glyph]) => (
            <Row
              key={link}
              glyph={glyph}
              title={t(`settings.links.${link as Link}`)}
              onPress={() => router.navigate(`/settings/${link as Link}`)}
            />
          ))}
        </Card>
      ))}
    </Screen>
  );
}
