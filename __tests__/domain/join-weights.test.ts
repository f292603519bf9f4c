import { joinWeights } from '@/src/domain/readings/join-weights';

import { aReading } from '../support/records';

const weight = (wallClock: string, weightKg: number) => ({ wallTime: Date.parse(`${wallClock}Z`), weightKg });

test('a weight joins the nearest reading of its day that has none', () => {
  const readings = [
    aReading('2026-03-13 23:59'),
    aReading('2026-03-14 07:00', { weightKg: 70 }),
    aReading('2026-03-14 12:00'),
    aReading('2026-03-14 20:00'),
  ];
  const { joined } = joinWeights([weight('2026-03-14T00:05', 80), weight('2026-03-14T11:00', 81)], readings);
  expect([...joined]).toEqual([
    [readings[2], 80],
    [readings[3], 81],
  ]);
});

test('a weight that the day already holds is known, and one with no reading is left out', () => {
  const readings = [aReading('2026-03-14 07:00', { weightKg: 80.01 }), aReading('2026-03-14 12:00')];
  const weights = [weight('2026-03-14T07:00', 80), weight('2026-03-15T07:00', 80)];
  expect(joinWeights(weights, readings)).toEqual({ joined: new Map(), known: 1, leftOut: 1 });
});
