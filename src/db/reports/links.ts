import * as z from 'zod';

import { deviceKey } from '@/src/db/engine/device-values';
import type { Store } from '@/src/db/store';
import { type ReportLink, MAX_REPORT_LINKS } from '@/src/validators/api';

/** The server keeps only a digest of a link's address, so the device that made a link remembers it. */
export const madeLinksKey = deviceKey('madeLinks', z.array(z.object({ id: z.string(), url: z.string() })), []);

export const rememberLink = (store: Store, { id, url }: ReportLink): Promise<void> =>
  store.setDeviceValue(madeLinksKey, [{ id, url }, ...store.device.get(madeLinksKey)].slice(0, 2 * MAX_REPORT_LINKS));
