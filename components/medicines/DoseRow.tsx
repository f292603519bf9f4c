import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAnswerTimeText, useDoseActions, useSnoozeTimeText, useWallNow } from '@/hooks/medicines/use-doses';
import { useTextScale } from '@/hooks/ui/use-text-scale';
import type { DoseStatus } from '@/src/domain/medicines/doses';
import { dayOf } from '@/src/domain/time/wall-clock';
import { pillText } from '@/src/i18n/phrases';

/** With less room than this, the button moves to a line of its own. */
const LABEL_WIDTH = 192;

function useStatusText(dose: DoseStatus): string {
  const { t } = useTranslation();
  const answerTimeText = useAnswerTimeText();
  const snoozeTime = useSnoozeTimeText()(dose);
  const wallNow = useWallNow();
  const { answer, answeredAt = 0, readingId, wallTime } = dose;
  if (answer)
    return t(`doses.status.${readingId ? 'ticked' : answer}`, { when: answerTimeText(answeredAt, dayOf(wallTime)) });
  if (snoozeTime) return t('reminders.snoozedUntil', { time: snoozeTime });
  return t(wallTime > wallNow ? 'doses.status.later' : 'doses.status.notRecorded');
}

function AnswerCircle({ answer }: Pick<DoseStatus, 'answer'>): ReactNode {
  const colors = answer === 'taken' ? 'border-inRange bg-inRange' : 'border-outline';
  return (
    <View className={`h-8 w-8 items-center justify-center rounded-full border-2 ${colors}`}>
      {answer === 'taken' && <Icon glyph={Check} tone="card" size={18} />}
      {answer === 'skipped' && <Icon glyph={Minus} tone="muted" size={18} />}
    </View>
  );
}

interface Props {
  dose: DoseStatus;
  /** Tells this dose from the others of its medicine, for screen readers. */
  when: string;
  showsWhen?: boolean;
}

/** A line of the checklist: pressing it marks the dose taken, and the button beside it skips or undoes. */
export function DoseRow({ dose, when, showsWhen }: Props): ReactNode {
  const { t } = useTranslation();
  const actions = useDoseActions();
  const status = useStatusText(dose);
  const textScale = useTextScale();
  const { answer, readingId, profileId } = dose;
  const name = `${pillText(dose)}, ${when}`;
  const action = t(answer ? 'doses.undo' : 'reminders.button.skip');

  // A tick belongs to its reading, so it is taken back there.
  const undo = (): void =>
    readingId
      ? router.navigate({ pathname: '/reading', params: { id: readingId, profileId } })
      : actions.setAnswer(dose, null);
  return (
    <View testID="dose" className="flex-row flex-wrap items-center justify-end">
      <Pressable
        role="checkbox"
        aria-checked={answer === 'taken'}
        aria-label={`${name}, ${status}`}
        onPress={() => (answer === 'taken' ? undo() : actions.setAnswer(dose, 'taken'))}
        className="min-h-14 shrink grow flex-row items-center gap-3 py-2 pl-4 pr-2 active:opacity-60"
        style={{ flexBasis: LABEL_WIDTH * textScale }}
      >
        <AnswerCircle answer={answer} />
        <View className="flex-1">
          <Text variant="strong">{showsWhen ? when : pillText(dose)}</Text>
          {showsWhen && <Text variant="small">{pillText(dose)}</Text>}
          <Text variant="small" tone={answer === 'taken' ? 'inRange' : 'muted'}>
            {status}
          </Text>
        </View>
      </Pressable>
      <Pressable
        role="button"
        aria-label={t('doses.actionOn', { action, dose: name })}
        onPress={() => (answer ? undo() : actions.setAnswer(dose, 'skipped'))}
        className="min-h-11 min-w-11 justify-center px-4 active:opacity-60"
      >
        <Text variant="button" tone="secondary">
          {action}
        </Text>
      </Pressable>
    </View>
  );
}
