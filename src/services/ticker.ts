/** The one timer behind every clock. It only says that a second has begun, and counts nothing. */
export interface Ticker {
  subscribe(listener: () => void): () => void;
  /** Ticks at once, then on each of the wall clock's whole seconds while `running`. */
  restart(running: boolean): void;
}

export function createTicker(): Ticker {
  const listeners = new Set<() => void>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restart(running: boolean): void {
    clearTimeout(timer);
    if (running) {
      timer = setTimeout(() => restart(true), 1000 - (Date.now() % 1000));
    }
    listeners.forEach(listener => listener());
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    restart,
  };
}
