import * as z from 'zod';

import { deviceKey } from '@/src/db/engine/device-values';
import type { Store } from '@/src/db/store';
import { idSchema } from '@/src/validators/records';

const REMEMBERED_PRESSES = 100;
/** The watch sends a press by two ways, and again until it is answered. A repeat must not undo an Undo. */
const pressIdsKey = deviceKey('watchPresses', z.array(idSchema), []);

export const isPressKnown = (store: Store, id: string): boolean => store.device.get(pressIdsKey).includes(id);

export const notePress = (store: Store, id: string): Promise<void> =>
  store.write((transaction) =>
    transaction.setDeviceValue(pressIdsKey, [...transaction.deviceValue(pressIdsKey), id].slice(-REMEMBERED_PRESSES)),
  );
