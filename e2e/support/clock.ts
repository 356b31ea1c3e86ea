/** A time of day, "HH:mm" or "HH:mm:ss", on the day of the tests. The browser's zone is UTC. */
export const at = time => Date.parse(`2030-06-03T${time}Z`);

/** Jumps forward, firing each due timer once, and holds the clock there. */
export const holdAt = (page, time) => page.clock.pauseAt(at(time));

/** Lets a button be pressed again without its counting as a double tap. */
export const outwaitDoubleTap = page => page.clock.runFor(501);
