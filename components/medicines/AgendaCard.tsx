import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { REMINDER_GLYPHS } from '@/components/reminders/ReminderRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useDoseActions, useDueHeading, useEntryTitle, useSnoozeTimeText } from '@/hooks/medicines/use-doses';
import { useRetestOf } from '@/hooks/reminders/use-retest';
import type { AgendaEntry } from '@/src/domain/medicines/agenda';
import { dayOf } from '@/src/domain/time/wall-clock';
import { reminderTitle } from '@/src/i18n/reminders/title-text';
import type { DueItem } from '@/src/validators/records';

import { DoseRow } from './DoseRow';

function OtherReminder({ item }: { item: DueItem }): ReactNode {
  const { t } = useTranslation();
  const snoozeTime = useSnoozeTimeText()(item);
  const { type, name, sourceId: id, profileId } = item;
  const retest = useRetestOf(id);
  return (
    <Row
      glyph={REMINDER_GLYPHS[type]}
      title={reminderTitle({ title: name, retest })}
      details={[snoozeTime ? t('reminders.snoozedUntil', { time: snoozeTime }) : t(`reminders.subject.${type}`)]}
      onPress={() =>
        router.navigate(
          type === 'measure'
            ? { pathname: '/reading', params: { profileId } }
            : { pathname: '/reminders/edit', params: { id, profileId } },
        )
      }
    />
  );
}

/** An entry that is not of the `day` on the screen names its own. */
export function AgendaCard({ entry, day }: { entry: AgendaEntry; day: number }): ReactNode {
  const { t } = useTranslation();
  const actions = useDoseActions();
  const [time, heading] = [useEntryTitle()(entry), useDueHeading()(entry)];
  const title = dayOf(entry.wallTime) === day ? time : heading;
  const open = entry.items.filter(({ answer }) => answer === null);
  return (
    <View testID="agenda-entry" className="px-4 pb-3">
      <Card flush title={title}>
        {entry.items.map((item) =>
          item.type === 'medicine' ? (
            <DoseRow key={item.sourceId} dose={item} when={title} />
          ) : (
            <OtherReminder key={item.sourceId} item={item} />
          ),
        )}
        {open.length > 1 && (
          <View className="px-4 pb-3 pt-1">
            <Button kind="secondary" label={t('doses.allTaken')} onPress={() => actions.answer(open, 'taken')} />
          </View>
        )}
      </Card>
    </View>
  );
}
