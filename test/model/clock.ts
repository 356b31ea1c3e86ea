/**
 * Replaces the wall clock, the monotonic clock and timers. Unlike Jest's fake timers it crosses an
 * hour in one hop, with one late tick, which is what makes thousands of histories affordable.
 */
export function installClock(start) {
  const real = { Date, performance, setTimeout, clearTimeout };
  const timers = new Map();
  let lastId = 0;
  let monotonic = 0;

  const clock = {
    now: start,
    pass(ms) {
      clock.now += ms;
      monotonic += ms;
    },
    jump(ms) {
      clock.now += ms;
    },
    fireTimers() {
      const waiting = [...timers.values()];
      timers.clear();
      waiting.forEach(callback => callback());
    },
    dropTimers: () => timers.clear(),
    uninstall: () => Object.assign(global, real),
  };

  Object.assign(global, {
    Date: class extends real.Date {
      static now = () => clock.now;
      constructor(time = clock.now) {
        super(time);
      }
    },
    performance: { now: () => monotonic },
    setTimeout(callback) {
      timers.set(++lastId, callback);
      return lastId;
    },
    clearTimeout: id => timers.delete(id),
  });
  return clock;
}
