import * as z from 'zod';

import { deviceKey } from '@/src/db/engine/device-values';
import type { Store } from '@/src/db/store';
import { idSchema } from '@/src/validators/records';
import { type ReportChoices, reportChoicesSchema } from '@/src/validators/reports/report-form';

const reportChoicesKey = deviceKey('reportChoices', z.record(idSchema, reportChoicesSchema), {});

/** How this person's report was last set up on this device. */
export const reportChoicesOf = (store: Store, profileId: string): ReportChoices =>
  store.device.get(reportChoicesKey)[profileId] ?? reportChoicesSchema.parse({});

export const rememberReportChoices = (store: Store, profileId: string, choices: ReportChoices): Promise<void> =>
  store.write((transaction) =>
    transaction.setDeviceValue(reportChoicesKey, { ...store.device.get(reportChoicesKey), [profileId]: choices }),
  );
