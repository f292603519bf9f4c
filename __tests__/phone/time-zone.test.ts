import * as localization from 'expo-localization';

import { deviceZone } from '@/services/time-zone';
import { runtimeZone } from '@/src/domain/time/wall-clock';

const JANUARY = Date.UTC(2026, 0, 14);

function offsetAfterMovingTo(timeZone: string) {
  jest.spyOn(localization, 'getCalendars').mockReturnValue([{ timeZone }]);
  jest.advanceTimersByTime(1000);
  return deviceZone(JANUARY);
}

test('the zone follows the system while the app runs, and an unknown name does not stop it', () => {
  jest.useFakeTimers();
  expect(['Asia/Kathmandu', 'America/New_York', 'Nowhere/Land'].map(offsetAfterMovingTo)).toEqual([
    345,
    -300,
    runtimeZone(JANUARY),
  ]);
});
