import type { Message } from '../../services/toast';
import { clockChangeMs, driftMs, type Reading } from '../../timing/clockChange';
import { spellDuration } from '../../utils/format';

/** Enough to put a timer on the wrong second. */
const TIMERS_UPSET_MS = 1000;

/** Compares the wall clock with a monotonic one, from tick to tick. */
export interface ClockWatch {
  /** Forgets the last reading, after a time in which nothing depended on the clock. */
  reset(): void;
  /** Says that the app has left the front, so that the next readings may span a sleep. */
  interrupt(): void;
  /** Warns of a change, once the app is in front. Returns whether timers have been upset. */
  check(inFront: boolean): boolean;
}

const read = (): Reading => ({
  wall: Date.now(),
  monotonic: performance.now(),
});

export function createClockWatch(
  showToast: (message: Message) => void,
): ClockWatch {
  let last = read();
  let wasAway = true;
  let unreportedMs = 0;

  return {
    reset() {
      last = read();
    },
    interrupt() {
      wasAway = true;
    },
    check(inFront) {
      const reading = read();
      const upset = Math.abs(driftMs(last, reading)) >= TIMERS_UPSET_MS;
      unreportedMs += clockChangeMs(last, reading, wasAway);
      last = reading;
      wasAway = !inFront;
      if (inFront && unreportedMs !== 0) {
        const direction = unreportedMs > 0 ? 'forward' : 'back';
        const amount = spellDuration(Math.round(Math.abs(unreportedMs) / 1000));
        showToast({
          title: 'Device time changed',
          detail: `The clock went ${direction} by ${amount}. Check each session’s time left.`,
        });
        unreportedMs = 0;
      }
      return upset;
    },
  };
}
