/** The wall clock beside a monotonic one, read together. */
export interface Reading {
  wall: number;
  monotonic: number;
}

const NOTICEABLE_MS = 5000;
/** Readings further apart than this had a gap in the ticking between them. */
const GAP_MS = 5000;

/** How far the wall clock moved beyond the time that was measured to pass. */
export const driftMs = (before: Reading, after: Reading): number =>
  after.wall - before.wall - (after.monotonic - before.monotonic);

/**
 * By how much the device clock was changed, or zero. The monotonic clock stops while a device
 * sleeps, so across a gap a rise may be sleep and only a fall is certain.
 */
export function clockChangeMs(
  before: Reading,
  after: Reading,
  wasAway: boolean,
): number {
  const drift = driftMs(before, after);
  const gap = wasAway || after.monotonic - before.monotonic > GAP_MS;
  return drift < -NOTICEABLE_MS || (drift > NOTICEABLE_MS && !gap) ? drift : 0;
}
