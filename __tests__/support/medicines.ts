import { MemoryStorage } from '@/src/db/engine/memory-storage';
import { answerDoses } from '@/src/db/medicines/answers';
import { readDosesOf, readTakenDoses } from '@/src/db/medicines/doses';
import { medicineById } from '@/src/db/medicines/medicines';
import { addPill, editPill, readDosesNear } from '@/src/db/medicines/pills';
import { saveReading } from '@/src/db/readings/readings';
import { firingAlarms } from '@/src/db/reminders/reminders';
import { loadStore } from '@/src/db/storage/open';
import type { Store } from '@/src/db/store';
import { answeredKeys } from '@/src/domain/medicines/doses';
import { stateAt } from '@/src/domain/medicines/medicine';
import { edited } from '@/src/domain/medicines/pill-edit';
import { dueItemAt, duePeriods, lastDueTime } from '@/src/domain/medicines/timetable';
import { nextOccurrences } from '@/src/domain/reminders/occurrences';
import { dayOf } from '@/src/domain/time/wall-clock';
import { createFormatter } from '@/src/i18n/formatter';
import { takenText } from '@/src/i18n/medicines/dose-text';
import { effectText } from '@/src/i18n/medicines/effect-text';
import { editFrom, pillFormSchema, pillValues } from '@/src/validators/medicines/pill-form';

import { aPill, aReading, PROFILE } from './records';

export const UTC = () => 0;
const format = createFormatter('en-GB', true);
/** "02 08:00" is that day of March 2026. The 2nd was a Monday. */
export const at = (text: string) => Date.parse(`2026-03-${text.replace(' ', 'T')}Z`);
const textOf = (wallTime: number) => new Date(wallTime).toISOString().slice(8, 16).replace('T', ' ');
const MARCH = { firstDay: dayOf(at('01 00:00')), lastDay: dayOf(at('31 00:00')) };

/** Does to a pill what its editor does, and gives what the editor announced. */
export async function editAsInForm(store: Store, id: string, typed, zone = UTC) {
  const wallNow = store.now() + zone(store.now()) * 60_000;
  const medicine = medicineById(store)(id);
  const pill = stateAt(medicine, Infinity);
  const last = lastDueTime(duePeriods(medicine), wallNow);
  const values = pillValues(pill, dayOf(wallNow));
  const times = typed.times?.map((time, index) => ({ dose: '', isSilent: false, ...values.times[index], time }));
  const schema = pillFormSchema({ today: dayOf(wallNow), pill, namesakes: [], lastDay: last && dayOf(last) });
  const edit = editFrom(pill, schema.parse({ ...values, ...typed, ...(times && { times }) }));
  const effect = {
    ...edited(medicine, edit, { wallNow, statuses: await readDosesNear(store, medicine, wallNow) }),
    edit,
  };
  await editPill(store, medicine, edit, zone);
  return { ...effect, text: effectText(effect, wallNow, format) };
}

/** One device, with a clock that the test moves, and one pill in view. */
export class Patient {
  store: Store;
  pillId: string;

  constructor(readonly clock = { now: at('01 00:30') }) {}

  static async taking(fields, clock?) {
    const patient = await new Patient(clock).open();
    await patient.store.save({ profiles: [PROFILE] });
    patient.pillId = await patient.add(fields);
    return patient;
  }

  async open() {
    this.store = await loadStore(new MemoryStorage(), () => this.clock.now);
    return this;
  }

  on(when: string) {
    this.clock.now = at(when);
    return this;
  }

  async add(fields) {
    const pill = aPill({ name: 'Lantus', dose: '10 units', ...fields });
    await addPill(this.store, pill, UTC);
    return pill.id;
  }

  get medicine() {
    return medicineById(this.store)(this.pillId);
  }

  edit = async (typed) => (await editAsInForm(this.store, this.pillId, typed)).text;
  answer = (due: string, answer = 'taken') => answerDoses(this.store, [dueItemAt(this.medicine, at(due))], answer, UTC);
  statuses = () => readDosesOf(this.store, PROFILE.id, MARCH);

  tick(tick = {}) {
    const reading = aReading(`2026-03-${textOf(this.clock.now)}`, { pillIds: [this.pillId] });
    return saveReading(this.store, reading, undefined, { [this.pillId]: tick });
  }

  /** Up to now, and whatever was answered early. */
  history = async () =>
    (await this.statuses())
      .filter(({ wallTime, answer }) => answer || wallTime <= this.clock.now)
      .map(({ wallTime, answer }) => `${textOf(wallTime)} ${answer ?? '-'}`);

  taken = async () =>
    (await readTakenDoses(this.store, PROFILE.id)).map((dose) => `${textOf(dose.wallTime)} ${takenText(dose, format)}`);

  async rings(count = 2) {
    const { now } = this.clock;
    const answered = answeredKeys(await this.statuses());
    const { occurrences } = nextOccurrences({ alarms: firingAlarms(this.store, now), now, zone: UTC, answered });
    return occurrences.slice(0, count).flatMap(({ due }) => due.map(({ wallTime }) => textOf(wallTime)));
  }
}
