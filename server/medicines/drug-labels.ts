import { createReadStream } from 'node:fs';

import { JSONParser } from '@streamparser/json';
import { Unzip, UnzipInflate } from 'fflate';
import * as z from 'zod';

import { type Drug, drugSchema } from '@/src/validators/api';

import type { Db } from '../database';

const ROWS_PER_INSERT = 5000;
const names = z.array(z.string()).default([]);
const labelSchema = z.object({
  set_id: z.string(),
  effective_time: z.string().default(''),
  openfda: z.object({ generic_name: names, brand_name: names }),
});
type Label = z.infer<typeof labelSchema>;

/** One download unpacks to more text than a string can hold, so it is read a label at a time. */
async function readLabels(file: string, onLabel: (label: Label) => void): Promise<void> {
  let count = 0;
  const parser = new JSONParser({ paths: ['$.results.*'], keepStack: false, stringBufferSize: 65_536 });
  parser.onValue = ({ value }) => {
    const label = labelSchema.safeParse(value).data;
    if (!label) return;
    count += 1;
    onLabel(label);
  };
  const unzip = new Unzip((entry) => {
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      parser.write(chunk);
    };
    if (entry.name.endsWith('.json')) entry.start();
  });
  unzip.register(UnzipInflate);
  const isZip = file.toLowerCase().endsWith('.zip');
  for await (const chunk of createReadStream(file) as AsyncIterable<Buffer>) {
    if (isZip) unzip.push(chunk);
    else parser.write(chunk);
  }
  if (count === 0) throw new Error('it holds no openFDA drug labels');
  if (!parser.isEnded) throw new Error('it is cut off');
}

/** Labels often write a name in capitals throughout. */
function tidyName(written: string): string {
  const name = written.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  return name === name.toUpperCase() ? name.charAt(0) + name.slice(1).toLowerCase() : name;
}

/** Each generic and brand name once, with the set id of its most recent label. */
export async function readDrugLabels(files: readonly string[]): Promise<Drug[]> {
  const latest = new Map<string, { drug: Drug; date: string }>();
  const note = ({ set_id: setId, effective_time: date, openfda }: Label): void => {
    for (const written of [...openfda.generic_name, ...openfda.brand_name]) {
      const drug = drugSchema.safeParse({ name: tidyName(written), labelRef: setId.toLowerCase() }).data;
      if (!drug) continue;
      const rival = latest.get(drug.name.toLowerCase());
      if (!rival || date > rival.date) latest.set(drug.name.toLowerCase(), { drug, date });
    }
  };
  for (const file of files) {
    await readLabels(file, note).catch((error: Error) => {
      throw new Error(`Nothing was loaded. Could not read ${file}: ${error.message}`);
    });
  }
  return [...latest.values()].map(({ drug }) => drug);
}

export function storeDrugs(db: Db, found: readonly Drug[]): Promise<void> {
  const rows = found.map((drug) => ({ ...drug, key: drug.name.toLowerCase() }));
  return db.transaction().execute(async (tx) => {
    for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
      await tx
        .insertInto('drugs')
        .values(rows.slice(start, start + ROWS_PER_INSERT))
        .onConflict((conflict) =>
          conflict.column('key').doUpdateSet(({ ref }) => ({ labelRef: ref('excluded.labelRef') })),
        )
        .execute();
    }
  });
}
