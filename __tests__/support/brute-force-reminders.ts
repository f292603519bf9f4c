// What should ring, found by watching a clock tick. It shares no code with the app.

export const MINUTE = 60_000;
export const QUARTER = 15 * MINUTE;
export const DAY = 96 * QUARTER;
/** Follow-ups are listed before their turn, and some entries cannot be compared. */
const SPARE = 30;
export const isoOf = (wallTime: number) => new Date(wallTime).toISOString();

function isDueOnDate({ date, repeatDays, interval, firstDate, lastDate }, today: string) {
  if (date) return date === today;
  if ((firstDate && today < firstDate) || (lastDate && today > lastDate)) return false;
  const [first, day] = [new Date(firstDate), new Date(today)];
  if (!interval) return repeatDays.includes(day.getUTCDay());
  if (interval.unit === 'days') return ((day - first) / DAY) % interval.count === 0;
  const months = 12 * (day.getUTCFullYear() - first.getUTCFullYear()) + day.getUTCMonth() - first.getUTCMonth();
  const endsMonth = new Date(+day + DAY).getUTCDate() === 1;
  const isTheDate = day.getUTCDate() === first.getUTCDate() || (endsMonth && day.getUTCDate() < first.getUTCDate());
  return months % interval.count === 0 && isTheDate;
}

const ownerOf = (item) => (item.type === 'medicine' ? item.profileId : item.id);

/**
 * `world.items` are pills and reminders alike. A wall time rings when the clock first reaches or passes it.
 * `heldIds` are those that the phone was given earlier, which must still ring if a flight has jumped over them.
 */
export function bruteForce({ items, snoozes, answers, rangAt, zone, now }, heldIds: string[]) {
  const wallAt = (instant: number) => instant + zone(instant) * MINUTE;
  const isOpen = (item, wall: number) => item?.isOn && !answers.has(`${item.id} ${wall}`);
  const byQuarter = Array.from({ length: 96 }, () => []);
  for (const item of items.values())
    for (const time of item.times) byQuarter[Date.parse(`1970-01-01T${time}Z`) / QUARTER].push(item);
  const dueAt = (wall: number) =>
    byQuarter[(wall % DAY) / QUARTER].filter(
      (item) => isOpen(item, wall) && wall > item.from && isDueOnDate(item, isoOf(wall).slice(0, 10)),
    );
  const expected = [];

  function followUp(id: string, firstAt: number, wall: number, due) {
    const isSnoozed = (item) => snoozes.get(`${item.id} ${wall}`)?.at > firstAt + 20 * MINUTE;
    const again = {
      id: `${id}-again`,
      at: firstAt + 30 * MINUTE,
      wall,
      due: due.filter((item) => item.followUp && !isSnoozed(item)),
    };
    if (again.due.length > 0 && again.at > now && !rangAt.has(again.id)) expected.push(again);
  }
  function ring(owner: string, wall: number, at: number) {
    const id = `${owner}@${wall / MINUTE}`;
    const due = dueAt(wall).filter((item) => ownerOf(item) === owner);
    if (due.length > 0 && !rangAt.has(id)) expected.push({ id, at, wall, due });
    if (!rangAt.has(id) || at === rangAt.get(id)) followUp(id, at, wall, due);
  }
  const firstRings = (ids: string[]) =>
    ids.filter((id) => /@\d+$/.test(id)).map((id) => [id.split('@')[0], id.split('@')[1] * MINUTE, id]);

  const start = Math.floor(now / QUARTER) * QUARTER;
  let reached = Math.max(...[0, 1, 2, 3, 4, 5].map((back) => wallAt(start - back * QUARTER)));
  for (const [owner, wall] of firstRings(heldIds)) if (wall <= reached) ring(owner, wall, now);
  const justRang = [...rangAt].filter(([, at]) => at > now - 30 * MINUTE).map(([id]) => id);
  for (const [owner, wall, id] of firstRings(justRang)) ring(owner, wall, rangAt.get(id));

  for (const { itemId, wall, at } of snoozes.values()) {
    const item = items.get(itemId);
    if (at <= now || !isOpen(item, wall)) continue;
    const id = `${ownerOf(item)}@snooze-${at}`;
    if (!expected.some((each) => each.id === id)) expected.push({ id, at, wall, due: [] });
    expected.find((each) => each.id === id).due.push(item);
  }
  for (let at = start + QUARTER; expected.length < 60 + SPARE; at += QUARTER) {
    while (reached < wallAt(at)) {
      reached += QUARTER;
      if (byQuarter[(reached % DAY) / QUARTER].length === 0) continue;
      for (const owner of new Set(dueAt(reached).map(ownerOf))) ring(owner, reached, at);
    }
  }
  return expected.sort((a, b) => a.at - b.at || a.wall - b.wall || (a.id < b.id ? -1 : 1));
}
