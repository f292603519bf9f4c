import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { openDose } from '@/hooks/medicines/use-dose-form';
import { useAnswerTimeText, useDoseActions, useSnoozeTimeText } from '@/hooks/medicines/use-doses';
import { useWallNow } from '@/hooks/ui/use-clock';
import { useFormat } from '@/hooks/ui/use-format';
import { useTextScale } from '@/hooks/ui/use-text-scale';
import type { DoseStatus } from '@/src/domain/medicines/doses';
import { dayOf } from '@/src/domain/time/wall-clock';
import { takenText, whenText } from '@/src/i18n/medicines/dose-text';
import { pillText } from '@/src/i18n/phrases';

/** With less room than this, the buttons move to a line of their own. */
const LABEL_WIDTH = 160;

function useStatusText(dose: DoseStatus): string {
  const { t } = useTranslation();
  const format = useFormat();
  const answerTimeText = useAnswerTimeText();
  const snoozeTime = useSnoozeTimeText()(dose);
  const wallNow = useWallNow();
  const { record, wallTime } = dose;
  if (record?.dueWallTime === null) return t('doses.status.extra');
  if (record?.takenWallTime) {
    const when = whenText(record.takenWallTime, dayOf(wallTime), format);
    return t(record.source === 'tick' ? 'doses.status.ticked' : 'doses.status.takenAt', { when });
  }
  if (record) return t(`doses.status.${record.answer}`, { when: answerTimeText(record.answeredAt, dayOf(wallTime)) });
  if (snoozeTime) return t('reminders.snoozedUntil', { time: snoozeTime });
  return t(wallTime > wallNow ? 'doses.status.later' : 'doses.status.notRecorded');
}

function AnswerCircle({ answer }: Pick<DoseStatus, 'answer'>): ReactNode {
  const colors = answer === 'taken' ? 'border-inRange bg-inRange' : 'border-outline';
  return (
    <View className={`h-8 w-8 items-center justify-center rounded-full border-2 ${colors}`}>
      {answer === 'taken' && <Icon glyph={Check} tone="card" size={18} />}
      {answer === 'skipped' && <Icon glyph={X} tone="muted" size={18} />}
    </View>
  );
}

interface Props {
  dose: DoseStatus;
  /** Tells this dose from the others of its medicine, for screen readers. */
  when: string;
  showsWhen?: boolean;
}

/** A line of the checklist: pressing it marks the dose taken, and the buttons beside it skip, undo or correct. */
export function DoseRow({ dose, when, showsWhen }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const actions = useDoseActions();
  const status = useStatusText(dose);
  const textScale = useTextScale();
  const { answer, record } = dose;
  const taken = answer === 'taken' ? record : undefined;
  const label = record ? takenText(record, format) : pillText(dose);
  const name = `${label}, ${when}`;
  const action = t(answer ? 'doses.undo' : 'reminders.button.skip');
  return (
    <View testID="dose" className="flex-row flex-wrap items-center justify-end">
      <Pressable
        role="checkbox"
        aria-checked={answer === 'taken'}
        aria-label={`${name}, ${status}`}
        onPress={() => (taken ? actions.clear(taken) : actions.setAnswer(dose, 'taken'))}
        className="min-h-14 shrink grow flex-row items-center gap-3 py-2 pl-4 active:opacity-60"
        style={{ flexBasis: LABEL_WIDTH * textScale }}
      >
        <AnswerCircle answer={answer} />
        <View className="flex-1">
          <Text variant="strong">{showsWhen ? when : label}</Text>
          {showsWhen && <Text variant="small">{label}</Text>}
          <Text variant="small" tone={taken ? 'inRange' : 'muted'}>
            {status}
          </Text>
        </View>
      </Pressable>
      {taken && (
        <IconButton
          glyph={Pencil}
          tone="secondary"
          label={t('doses.actionOn', { action: t('doses.correct'), dose: name })}
          onPress={() => openDose({ pillId: taken.pillId, record: taken })}
        />
      )}
      <Pressable
        role="button"
        aria-label={t('doses.actionOn', { action, dose: name })}
        onPress={() => (record ? actions.clear(record) : actions.setAnswer(dose, 'skipped'))}
        className="min-h-11 min-w-11 justify-center pl-2 pr-4 active:opacity-60"
      >
        <Text variant="button" tone="secondary">
          {action}
        </Text>
      </Pressable>
    </View>
  );
}
