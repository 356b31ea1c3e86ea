let lock: Promise<WakeLockSentinel | null> | undefined;

export function setKeepAwake(awake: boolean): void {
  lock?.then(held => held?.release());
  // A hidden tab is refused. It is asked again when it returns to the front.
  lock = awake
    ? navigator.wakeLock?.request('screen').catch(() => null)
    : undefined;
}
