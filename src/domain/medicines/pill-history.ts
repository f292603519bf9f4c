import { DAILY } from '@/src/domain/reminders/recurrence';
import type { Pill } from '@/src/validators/medicines/records';

/** The fields of a pill that has nothing but a name. */
export const PILL_DEFAULTS: Omit<Pill, 'id' | 'profileId' | 'name' | 'deleted' | 'updatedAt'> = {
  ...DAILY,
  dose: '',
  doseByTime: [],
  varies: false,
  times: [],
  active: true,
  followUp: false,
  labelRef: null,
  isInsulin: false,
  silentTimes: [],
  isSecondEntry: false,
};
