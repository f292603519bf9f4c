// Three devices and two accounts, driven by a person's own actions. Every typed note and name is a unique word, and
// the diary, which never reads the app's bookkeeping, records who may have each word and who knowingly removed it.
// Each answer to a dose carries such a word as its medicine's name.
import { madeUpId, madeUpProfile, seededRandom } from '@/scripts/made-up-readings';
import { countUnsent } from '@/src/db/account/ownership';
import { addProfile } from '@/src/db/profiles/add';
import { DAY_MS } from '@/src/domain/time/wall-clock';

import { Device, uploads } from '../support/people';
import { anAccount, serverForTests } from '../support/server';

jest.mock('@/services/secrets', () => require('../support/device-secrets'));

const server = serverForTests();
const SEEDS = Array.from({ length: Number(process.env.SIMULATION_SEEDS ?? 40) }, (_, index) => index + 1);
const STEPS = 150;
// A copy made by a later restore can hide a loss, so most mixes lean on a few actions and leave restoring out.
const NO_RESTORES = { restore: 0, bringBack: 0, restoreAndSignIn: 0 };
const MIXES = [
  { edit: 3, delete: 3, import: 2, backUp: 2, restore: 2, signInOrOut: 3, goOffline: 2 },
  { ...NO_RESTORES, log: 1, import: 6, edit: 5, delete: 2, undo: 3, deleteProfile: 0, goOffline: 2, signInOrOut: 0 },
  { ...NO_RESTORES, edit: 4, delete: 4, deleteProfile: 2, goOffline: 3, signInOrOut: 0 },
  { ...NO_RESTORES, delete: 4, signInOrOut: 5, edit: 0, import: 0 },
  { ...NO_RESTORES, restoreAndSignIn: 3, delete: 3, backUp: 4, signInOrOut: 2, edit: 0, import: 0, goOffline: 0 },
  { ...NO_RESTORES, log: 1, answerDose: 8, clearDose: 4, goOffline: 3, edit: 0, import: 0 },
];
const DUE_TIMES = Array.from({ length: 12 }, (_, index) => Date.UTC(2026, 2, 1, 8 + index * 12));
const wordsIn = (value): string[] => JSON.stringify(value).match(/\b(typed|name|row)-[\w-]+/g) ?? [];
const unlessOffline = (error) => {
  if ((error.cause ?? error).failure !== 'unreachable') throw error;
  return 'offline';
};

class Diary {
  /** Word → the id of its reading or dose, for what must still be there at the end. */
  readonly mustSurvive = new Map();
  /** Word → when the dose was due, and what was answered. */
  readonly answers = new Map();
  /** Word → the accounts that may hold it. */
  private readonly allowed = new Map();

  allow(words, account) {
    for (const word of words) this.allowed.set(word, (this.allowed.get(word) ?? new Set()).add(account));
  }

  strangersAmong = (words, account) => words.filter((word) => !this.allowed.get(word)?.has(account));

  release(words) {
    for (const word of words) this.mustSurvive.delete(word);
  }
}

async function simulate(seed: number) {
  const random = seededRandom(seed);
  const oneOf = (items) => items[Math.floor(random() * items.length)];
  const diary = new Diary();
  const accounts = [await anAccount(server), await anAccount(server)].map((each) => ({
    ...each,
    origin: server.origin,
  }));
  const files = [];
  /** What people saved when told that removing the logbook would lose something. */
  const rescued = [];
  const removedRows = new Set();
  const editedIds = new Set();
  const deletedWords = [];
  const timesDeleted = (word) => deletedWords.filter((each) => each === word).length;
  let count = 0;
  let fileCount = 0;
  uploads.length = 0;

  const hands = [];
  while (hands.length < 3) {
    const device = await Device.with();
    device.clockError = Math.round((random() - 0.5) * DAY_MS);
    device.losesReply = () => random() < 0.06;
    // `account` is whose logbook the person takes it to be. `adopted` goes to the first account that signs in.
    hands.push({ device, account: null, isSignedIn: false, adopted: [], deletedSignedOut: [] });
  }

  const entriesOn = async ({ device }) => [...(await device.readings()), ...(await device.doses())];
  const shownOn = async (hand) => wordsIn([hand.device.store.profiles.live, await entriesOn(hand)]);
  const bring = (hand, words) => (hand.account ? diary.allow(words, hand.account) : hand.adopted.push(...words));
  const newWord = (hand, prefix) => {
    const word = `${prefix}-${(count += 1)}`;
    bring(hand, [word]);
    return word;
  };

  function deleted(hand, words) {
    for (const word of words) removedRows.add(word);
    deletedWords.push(...words);
    if (hand.isSignedIn) diary.release(words);
    else hand.deletedSignedOut.push(...words);
  }

  /** Unless the person confirms them, signed-out deletions take only what no account still has. */
  function settleDeletions(hand, areConfirmed = false) {
    const uploaded = wordsIn(uploads.map(({ changes }) => changes));
    diary.release(
      hand.deletedSignedOut
        .splice(0)
        .filter((word) => areConfirmed || !uploaded.includes(word) || timesDeleted(word) > 1),
    );
  }

  async function rescueUnsent({ device, account }) {
    if ((await countUnsent(device.store)) > 0) rescued.push(await device.backUp());
    if (!account) rescued.push(await device.copies());
  }

  async function signIn(hand, account, answerTo) {
    const shown = await shownOn(hand);
    let [answer, wasAsked] = ['keep', false];
    await hand.device
      .signIn(account, async (question) => {
        [answer, wasAsked] = [answerTo(question), question.about === 'logbook'];
        if (answer === 'remove') await rescueUnsent(hand);
        return answer;
      })
      .catch(unlessOffline);
    settleDeletions(hand, answer === 'sendDeletions');
    const adopted = hand.adopted.splice(0);
    if (wasAsked && answer !== 'remove') diary.allow(shown, account);
    // Copies stay on the device, and follow a logbook that had no account.
    if (!hand.account && answer !== 'remove')
      diary.allow(
        adopted.filter((word) => !shown.includes(word)),
        account,
      );
    Object.assign(hand, { account, isSignedIn: true });
  }

  function beginFromWelcome(hand) {
    if (hand.isSignedIn || hand.device.store.profiles.live.length > 0) return;
    settleDeletions(hand);
    hand.account = null;
  }

  /** Deleted once, never edited, and with no deletion still on its way: only a restore can bring it back. */
  const isDeletedForGood = (id, word) =>
    word.startsWith('typed') &&
    !editedIds.has(id) &&
    timesDeleted(word) === 1 &&
    uploads.some(({ changes }) =>
      changes.readings.some((each) => each.id === id && each.deleted && each.updatedAt > 0),
    );

  async function restore(hand, backup) {
    beginFromWelcome(hand);
    bring(hand, wordsIn(backup));
    if ((await hand.device.restore(backup).catch(unlessOffline)) === 'offline') return;
    if (!hand.isSignedIn) settleDeletions(hand);
    for (const { id, note } of backup.readings) if (isDeletedForGood(id, note)) diary.mustSurvive.set(note, id);
  }

  async function answerDose(hand, { profileId, dueWallTime }) {
    const [name, answer] = [newWord(hand, 'typed'), oneOf(['taken', 'skipped'])];
    const seen = (await hand.device.doses()).find(
      (each) => each.profileId === profileId && each.dueWallTime === dueWallTime,
    );
    const { id } = await hand.device.answer({ ...seen, profileId, sourceId: profileId, name, dueWallTime }, answer);
    diary.release(wordsIn(seen ?? []));
    diary.mustSurvive.set(name, id);
    diary.answers.set(name, { profileId, dueWallTime, answer });
    return name;
  }

  const withProfile = (act) => async (hand) => {
    const profile = oneOf(hand.device.store.profiles.live);
    if (profile) return act(hand, profile);
    beginFromWelcome(hand);
    await addProfile(hand.device.store, madeUpProfile({ id: madeUpId(random), name: newWord(hand, 'name') }));
  };
  const withReading = (act) => async (hand) => {
    const reading = oneOf(await hand.device.readings());
    if (reading) await act(hand, reading);
  };

  const actions = {
    log: withProfile(async (hand, profile) => {
      const word = newWord(hand, 'typed');
      diary.mustSurvive.set(word, (await hand.device.log(word, profile.id, `2026-03-0${1 + (count % 5)} 08:00`)).id);
    }),
    edit: withReading(async (hand, reading) => {
      const word = newWord(hand, 'typed');
      await hand.device.edit(reading.note, { note: word });
      removedRows.add(reading.note);
      editedIds.add(reading.id);
      diary.release(wordsIn(reading));
      diary.mustSurvive.set(word, reading.id);
    }),
    delete: withReading(async (hand, reading) => {
      await hand.device.delete(reading.note);
      deleted(hand, wordsIn(reading));
    }),
    /** There are few due times, so devices answer the same dose, and change their answers. */
    answerDose: withProfile((hand, { id }) => answerDose(hand, { profileId: id, dueWallTime: oneOf(DUE_TIMES) })),
    /** Half the time, another device has just changed the answer that this one clears. */
    async clearDose(hand) {
      const [dose, other] = [oneOf(await hand.device.doses()), oneOf(hands.filter((each) => each !== hand))];
      if (!dose) return;
      if (random() < 0.5 && (await shownOn(other)).includes(dose.name))
        deletedWords.push(await answerDose(other, dose));
      await hand.device.clearAnswer(dose);
      deleted(hand, wordsIn(dose));
    },
    changeUnit: withProfile((hand, { id }) => hand.device.updateProfile({ glucoseUnit: oneOf(['mgdl', 'mmol']) }, id)),
    deleteProfile: withProfile(async (hand, { id }) => {
      deleted(hand, wordsIn((await entriesOn(hand)).filter(({ profileId }) => profileId === id)));
      await hand.device.deleteProfile(id);
    }),
    import: withProfile(async (hand, profile) => {
      const rows = [1, 2, 3].map((row) => `row-${row}-${profile.id}`);
      bring(hand, rows);
      await hand.device.import(rows, profile);
      // An import does not bring back a row that a person edited or deleted elsewhere.
      for (const row of rows) if (!removedRows.has(row)) diary.mustSurvive.set(row, (await hand.device.find(row)).id);
    }),
    /** A row of a new file is corrected, and then a device that has not heard of it imports that file too. */
    importOnTwo: withProfile(async (hand, profile) => {
      const other = hands.find(
        (each) => each !== hand && each.device.store.profiles.get(profile.id)?.deleted === false,
      );
      if (!other) return;
      const [row, word] = [newWord(hand, 'row'), newWord(hand, 'typed')];
      const year = 2024 - (fileCount += 1);
      await hand.device.import([row], profile, year);
      const { id } = await hand.device.edit(row, { note: word });
      editedIds.add(id);
      diary.mustSurvive.set(word, id);
      bring(other, [row]);
      await other.device.import([row], profile, year);
    }),
    undo: withProfile(async (hand, { id }) => {
      await hand.device.undoImport(id);
      const rows = [1, 2, 3].map((row) => `row-${row}-${id}`);
      for (const row of rows) removedRows.add(row);
      diary.release(rows);
    }),
    backUp: async (hand) => files.push(await hand.device.backUp()),
    restore: (hand) => files.length > 0 && restore(hand, oneOf(files)),
    /** What a person does after deleting something by mistake on a device that is then signed out. */
    async restoreAndSignIn(hand) {
      const file = files.findLast(({ readings }) => readings.some(({ id, note }) => isDeletedForGood(id, note)));
      if (!file || hand.isSignedIn || hand.hasRestored) return;
      hand.hasRestored = true;
      await restore(hand, file);
      await signIn(hand, hand.account ?? accounts[0], () => 'keep');
    },
    async bringBack(hand) {
      const copy = oneOf(await hand.device.copies());
      if (copy) await restore(hand, copy);
    },
    sync: (hand) => hand.isSignedIn && hand.device.sync().catch(unlessOffline),
    goOffline: ({ device }) => (device.isOnline = !device.isOnline),
    restart: ({ device }) => device.restart(),
    async signInOrOut(hand) {
      if (hand.isSignedIn) {
        hand.isSignedIn = false;
        if (random() < 0.7) return hand.device.signOut();
        await rescueUnsent(hand);
        settleDeletions(hand);
        hand.account = null;
        return hand.device.signOutAndRemove();
      }
      const account = hand.account && random() < 0.6 ? hand.account : accounts[random() < 0.75 ? 0 : 1];
      await signIn(hand, account, ({ about, ownerEmail }) => {
        if (about === 'deletions') return oneOf(['keep', 'sendDeletions']);
        return oneOf(!ownerEmail ? ['keep', 'keep', 'remove', 'replaceAccount'] : ['keep', 'remove', 'remove']);
      });
    },
  };
  const weights = { log: 6, answerDose: 3, sync: 10, ...MIXES[seed % MIXES.length] };
  const choices = Object.keys(actions).flatMap((name) => Array(weights[name] ?? 1).fill(name));

  const story = [];
  for (const hand of hands.slice(0, 2)) await signIn(hand, accounts[0], () => 'keep');
  for (let step = 0; step < STEPS; step += 1) {
    const [hand, name] = [oneOf(hands), oneOf(choices)];
    story.push(`${hands.indexOf(hand)}:${name}`);
    await actions[name](hand);
    const inReach = [...(await shownOn(hand)), ...wordsIn(await hand.device.copies())];
    const strangers = hand.account
      ? diary.strangersAmong(inReach, hand.account)
      : inReach.filter((word) => !hand.adopted.includes(word));
    expect([story.slice(-12).join(' '), strangers]).toEqual([expect.any(String), []]);
  }

  // In the end each account visits each device, twice over, and looks at its logbook and its copies.
  const found = [];
  for (const hand of hands) Object.assign(hand.device, { isOnline: true, losesReply: undefined });
  for (const isLastRound of [false, true]) {
    for (const account of accounts) {
      for (const hand of hands) {
        if (hand.isSignedIn) await hand.device.sync();
        await hand.device.signOut();
        await signIn(hand, account, ({ ownerEmail }) => (ownerEmail ? 'remove' : 'keep'));
        await hand.device.sync();
        for (const dose of await hand.device.doses()) expect(dose).toMatchObject(diary.answers.get(dose.name));
        if (isLastRound) found.push(...(await shownOn(hand)), ...wordsIn(await hand.device.copies()));
      }
    }
  }
  return { diary, found: [...found, ...wordsIn(rescued)], accounts };
}

test.each(SEEDS)('nothing is lost and nothing crosses accounts, seed %i', async (seed) => {
  const { diary, found, accounts } = await simulate(seed);
  expect(wordsIn(uploads).length).toBeGreaterThan(0);
  expect([...diary.mustSurvive.keys()].filter((word) => !found.includes(word))).toEqual([]);

  for (const account of accounts) {
    const sent = uploads.flatMap(({ token, changes }) =>
      token === account.token ? Object.values(changes).flat() : [],
    );
    expect(diary.strangersAmong(wordsIn(sent), account)).toEqual([]);
    expect(wordsIn(sent.filter((record) => record.deleted))).toEqual([]);
  }
});
