import { clockChangeMs } from './clockChange';

test.each([
  ['an ordinary tick', 1000, 1000, false, 0],
  ['a small correction', 4000, 1000, false, 0],
  ['a jump forward', 61_000, 1000, false, 60_000],
  ['a jump back', -59_000, 1000, false, -60_000],
  ['a sleep while away', 600_000, 1000, true, 0],
  ['a sleep during a gap in the ticks', 600_000, 20_000, false, 0],
  ['a jump back while away', -59_000, 1000, true, -60_000],
])('measures %s', (_name, wall, monotonic, wasAway, change) => {
  expect(
    clockChangeMs({ wall: 0, monotonic: 0 }, { wall, monotonic }, wasAway),
  ).toBe(change);
});
