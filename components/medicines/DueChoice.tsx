import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/ui/Choices';
import { useFormat } from '@/hooks/ui/use-format';
import type { DoseStatus } from '@/src/domain/medicines/doses';
import { whenText } from '@/src/i18n/medicines/dose-text';

interface Props {
  label: string;
  options: readonly DoseStatus[];
  /** The day on which it was taken. A due time on another says so. */
  day: number;
  /** Null is an extra dose. */
  value: number | null;
  /** The dose that is being changed, whose own answer needs no mention. */
  ownId?: string;
  onChange(dueWallTime: number | null): void;
}

const EXTRA = -1;

/** Which due dose something that was taken counts as. */
export function DueChoice({ label, options, day, value, ownId, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (options.length === 0) return null;
  const due = options.map(({ wallTime, answer, record }) => ({
    value: wallTime,
    label: t(`doses.choice.${answer && record?.id !== ownId ? answer : 'open'}`, {
      when: whenText(wallTime, day, format),
    }),
  }));
  return (
    <ChoiceField
      label={label}
      options={[...due, { value: EXTRA, label: t('doses.extra') }]}
      value={value ?? EXTRA}
      onChange={(chosen) => onChange(chosen === EXTRA ? null : chosen)}
    />
  );
}
