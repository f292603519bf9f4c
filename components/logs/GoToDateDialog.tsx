import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Dialog } from '@/components/ui/Dialog';
import { useToday } from '@/hooks/ui/use-clock';
import { dayToText } from '@/src/domain/time/wall-clock';
import { daySchema } from '@/src/validators/routes';

interface Props {
  day?: number;
  onGo(day: number): void;
  onClose(): void;
}

export function GoToDateDialog({ day, onGo, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [date, setDate] = useState(dayToText(day ?? today));
  const [wasRefused, setWasRefused] = useState(false);
  const chosen = daySchema.safeParse(date);
  function go(): void {
    if (!chosen.success) return setWasRefused(true);
    onClose();
    onGo(chosen.data);
  }
  return (
    <Dialog title={t('readings.find.goToDate')} onClose={onClose}>
      <DateTimeField
        mode="date"
        label={t('common.date')}
        error={wasRefused && !chosen.success ? t('common.problem.date') : undefined}
        value={date}
        onChange={setDate}
      />
      <Button label={t('readings.find.go')} onPress={go} />
    </Dialog>
  );
}
