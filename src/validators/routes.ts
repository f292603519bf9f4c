import * as z from 'zod';

import { idSchema } from './records';

/** Without `id`, an editor adds a record. Without `profileId`, it is for the active profile. */
export const editorParamsSchema = z.object({ id: idSchema.optional(), profileId: idSchema.optional() });
