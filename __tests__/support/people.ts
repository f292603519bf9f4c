// Devices driven through the services that the screens call. A test that uses them must mock '@/services/secrets'
// with ./device-secrets. They take turns, so one "device in hand" decides whose secrets and network are used.
import { declineSession, signOut, signOutAndRemove, withSession } from '@/services/account/session';
import { beginSignIn, finishSignIn } from '@/services/account/sign-in';
import { restore } from '@/services/backup/restore';
import { exchangeChanges } from '@/services/sync/exchange';
import { currentBackup } from '@/src/db/backup/backups';
import { ownCopies, readCopy } from '@/src/db/backup/copies';
import { MemoryStorage } from '@/src/db/engine/memory-storage';
import { removeDose } from '@/src/db/medicines/answers';
import { deleteProfile, updateProfile } from '@/src/db/profiles/profiles';
import { updateReading } from '@/src/db/readings/readings';
import { loadStore } from '@/src/db/storage/open';
import type { Store } from '@/src/db/store';
import { noticesKey } from '@/src/db/sync/notices';
import { doseRecord } from '@/src/domain/medicines/doses';
import { parseBackup } from '@/src/validators/backup/backup';

import { importInto, undoLatest } from './csv';
import { inHand } from './device-secrets';
import { aReading, PROFILE } from './records';

const realFetch = globalThis.fetch;
let time = Date.UTC(2026, 5, 1);
/** Every call is a few seconds later than the last. */
const clock = () => (time += 3000);

const asDue = (dose) => ({ dose: '', ...dose, type: 'medicine', wallTime: dose.dueWallTime });

/** Each sync request that reached the server. */
export const uploads: { token: string; changes }[] = [];

beforeAll(() => {
  globalThis.fetch = async (url, options) => {
    // Tests reuse one token for an account.
    if (String(url).endsWith('/auth/logout')) return new Response(null, { status: 204 });
    if (!inHand.device.isOnline) throw new TypeError('offline');
    const token = options.headers.authorization.replace('Bearer ', '');
    if (String(url).endsWith('/sync')) uploads.push({ token, changes: JSON.parse(options.body).changes });
    const reply = await realFetch(url, options);
    if (inHand.device.losesReply?.()) throw new TypeError('cut off');
    return reply;
  };
});
afterAll(() => void (globalThis.fetch = realFetch));

export class Device {
  secrets = new Map();
  isOnline = true;
  losesReply;
  clockError = 0;
  private opened;

  constructor(readonly storage = new MemoryStorage()) {}

  static async with(...profiles) {
    const device = await new Device().restart();
    await device.store.save({ profiles });
    return device;
  }

  get store(): Store {
    inHand.device = this;
    return this.opened;
  }

  async restart() {
    this.opened = await loadStore(this.storage, () => clock() + this.clockError);
    return this;
  }

  /** Gives the question that was asked. `answer` may be a function of it, and null cancels. */
  async signIn({ origin, accountId, token, email = `${accountId}@example.org` }, answer = 'keep') {
    const session = { server: origin, email, accountId, token };
    const question = await beginSignIn(this.store, session);
    const given = !question ? 'keep' : typeof answer === 'function' ? await answer(question) : answer;
    if (given === null) declineSession(session);
    else await finishSignIn(this.store, session, given);
    return question;
  }

  signOut = () => signOut(this.store);
  signOutAndRemove = () => signOutAndRemove(this.store);
  /** Small pages, so that one action spans several. */
  sync = (pageSize = 3) => withSession(this.store, (api) => exchangeChanges(this.store, api, pageSize));

  async log(note: string, profileId = PROFILE.id, when = '2026-03-01 08:00') {
    const reading = aReading(when, { note, profileId });
    await this.store.save({ readings: [reading] });
    return reading;
  }

  private async shown(kind) {
    const lists = await Promise.all(this.store.profiles.live.map(({ id }) => this.store[kind].live(id)));
    return lists.flat();
  }

  doses = () => this.shown('doses');
  async answer(dose, answer) {
    const record = doseRecord(asDue(dose), answer, this.store.now());
    await this.store.save({ doses: [record] });
    return record;
  }
  clearAnswer = (dose) => removeDose(this.store, dose);

  readings = () => this.shown('readings');
  notes = async () => (await this.readings()).map(({ note }) => note).sort();
  find = async (note: string) => (await this.readings()).find((reading) => reading.note === note);
  edit = async (note: string, fields) => updateReading(this.store, await this.find(note), fields);
  delete = (note: string) => this.edit(note, { deleted: true });
  updateProfile = (fields, id = PROFILE.id) => updateProfile(this.store, this.store.profiles.get(id), fields);
  deleteProfile = (id = PROFILE.id) => deleteProfile(this.store, id);

  /** One row for each note. Another `year` makes it another file. */
  async import(notes: string[], profile = PROFILE, year = 2025) {
    const rows = notes.map((note, index) => `${year}-02-${10 + index},08:00,bedtime,100,mg/dL,${note}`);
    const text = ['date,time,period,glucose,unit,note', ...rows].join('\n');
    return importInto(this.store, text, { profile });
  }

  undoImport = (profileId = PROFILE.id) => undoLatest(this.store, profileId);
  backUp = async () => parseBackup(JSON.stringify(await currentBackup(this.store)));
  restore = (backup) => restore(this.store, backup);
  copies = () => Promise.all(ownCopies(this.store).map((copy) => readCopy(this.store, copy)));
  notices = () => this.store.device.get(noticesKey);
}

export async function syncInTurn(...devices: Device[]) {
  for (const device of devices) await device.sync();
}
