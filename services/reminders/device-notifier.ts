import { format } from '@/services/locale';
import { deviceZone } from '@/services/time-zone';
import type { Store } from '@/src/db/store';

import { deviceSystem } from './device-system';
import { Notifier } from './notifier';

let notifier: Notifier | undefined;

/** One for the screens and the background task alike, so that their refills queue instead of overlapping. */
export const notifierFor = (store: Store): Notifier =>
  (notifier ??= new Notifier({ store, system: deviceSystem, zone: deviceZone, format }));
