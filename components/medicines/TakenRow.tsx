import { router } from 'expo-router';
import Tablets from 'lucide-react-native/icons/tablets';
import type { ReactNode } from 'react';

import { QuietRow } from '@/components/logs/QuietRow';
import { openDose } from '@/hooks/medicines/use-dose-form';
import { useFormat } from '@/hooks/ui/use-format';
import type { TakenDose } from '@/src/domain/medicines/doses';
import { dayOf, dayToText } from '@/src/domain/time/wall-clock';
import { takenText } from '@/src/i18n/medicines/dose-text';

/** For Logs: what was taken at one minute without a reading. Several are corrected on their day's checklist. */
export function TakenRow({ doses }: { doses: readonly TakenDose[] }): ReactNode {
  const format = useFormat();
  const [record] = doses;
  const date = dayToText(dayOf(record.dueWallTime ?? record.wallTime));
  return (
    <QuietRow
      testID="taken"
      glyph={Tablets}
      title={doses.map((dose) => takenText(dose, format)).join(', ')}
      wallTime={record.wallTime}
      onPress={() =>
        doses.length === 1
          ? openDose({ pillId: record.pillId, record })
          : router.navigate({ pathname: '/today', params: { date } })
      }
    />
  );
}
