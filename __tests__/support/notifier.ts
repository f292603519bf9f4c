import { deviceSystem } from '@/services/reminders/device-system';
import { Notifier } from '@/services/reminders/notifier';
import type { Store } from '@/src/db/store';
import type { Zone } from '@/src/domain/time/wall-clock';
import { createFormatter } from '@/src/i18n/formatter';

const format = createFormatter('en-GB');

/** The real Notifier and expo-notifications adapter, over the fake phone. */
export const notifierOn = (store: Store, zone: Zone) => new Notifier({ store, zone, format, system: deviceSystem });
