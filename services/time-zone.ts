import { getCalendars } from 'expo-localization';

import { namedZone } from '@/src/domain/time/named-zone';
import { runtimeZone, type Zone } from '@/src/domain/time/wall-clock';

const TRUST_MS = 1000;
let current = { name: null as string | null, zone: runtimeZone, askedAt: -Infinity };

/** Hermes refuses some valid zone names, and then the zone that the app started in is the best there is. */
function zoneFor(name: string | null): Zone {
  try {
    const zone = name ? namedZone(name) : runtimeZone;
    return Number.isInteger(zone(Date.now())) ? zone : runtimeZone;
  } catch {
    return runtimeZone;
  }
}

/** Where the phone is now. Hermes' Date keeps the zone that the app started in, so the system is asked for its name. */
export const deviceZone: Zone = (instant) => {
  const now = Date.now();
  if (Math.abs(now - current.askedAt) >= TRUST_MS) {
    const name = getCalendars()[0].timeZone;
    current = { name, askedAt: now, zone: name === current.name ? current.zone : zoneFor(name) };
  }
  return current.zone(instant);
};
