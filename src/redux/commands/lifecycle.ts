import type { Ticker } from '../../services/ticker';
import type { Services } from '../../services/types';
import {
  selectAnyActive,
  selectAnyRunning,
  selectNextDueAt,
} from '../selectors';
import { deviceChanged } from '../slices/device';
import type { AppStore } from '../store';
import type { Alerts } from './alerts';
import { createClockWatch } from './clockWatch';
import type { Runner } from './runner';

/** What happens with no press: launch, ticks, deliveries, and the app coming and going. */
export interface Lifecycle {
  /** Needs no screen, so that it also serves Android's background handler. */
  launch(inFront: boolean): Promise<void>;
  setInFront(inFront: boolean): Promise<void>;
}

export function createLifecycle(
  services: Services,
  store: AppStore,
  ticker: Ticker,
  runner: Runner,
  alerts: Alerts,
): Lifecycle {
  const { scheduler, speaker } = services;
  const clockWatch = createClockWatch(services.showToast);
  let inFront = false;
  let ticking = false;
  let awake = false;

  /** Whether the date or the zone has changed since the last look. */
  function calendarMoved(): boolean {
    const date = new Date();
    const calendar = `${date.getDate()} ${date.getTimezoneOffset()}`;
    const known = store.getState().device.calendar;
    if (calendar !== known) {
      store.dispatch(deviceChanged({ calendar }));
    }
    return known !== '' && calendar !== known;
  }

  function onTick(): void {
    const upset = clockWatch.check(inFront);
    if (calendarMoved() || upset) {
      runner.settle();
      alerts.rebuild();
    } else if (Date.now() >= selectNextDueAt(store.getState())) {
      runner.settle();
    }
  }

  function onStateChange(): void {
    const state = store.getState();
    if (awake !== (state.data.settings.keepAwake && selectAnyRunning(state))) {
      awake = !awake;
      services.setKeepAwake(awake);
    }
    if (ticking !== selectAnyActive(state)) {
      ticking = !ticking;
      clockWatch.reset();
      ticker.restart(ticking);
      // An engine takes seconds to wake, so it is done before an alert needs it. A failure is
      // reported when something has to be spoken.
      speaker.voices().catch(() => {});
    }
  }

  async function awaitFirstTap(): Promise<void> {
    const tapped = speaker.untilTapped?.();
    if (tapped) {
      store.dispatch(deviceChanged({ speechNeedsTap: true }));
      await tapped;
      store.dispatch(deviceChanged({ speechNeedsTap: false }));
    }
  }

  return {
    launch(startsInFront) {
      inFront = startsInFront;
      runner.setInFront(inFront);
      store.subscribe(onStateChange);
      ticker.subscribe(onTick);
      scheduler.onDelivery((alert, chimeMs) =>
        runner.settle({ alert, chimeMs }),
      );
      scheduler.onPermissionChange?.(alerts.rebuild);
      awaitFirstTap();
      return runner.open();
    },

    async setInFront(next) {
      if (next === inFront) {
        return;
      }
      inFront = next;
      runner.setInFront(inFront);
      if (!inFront) {
        clockWatch.interrupt();
        alerts.speech.hurry();
        return;
      }
      // Keep-awake belongs to the Android activity or visible tab, and may have gone with it.
      services.setKeepAwake(awake);
      ticker.restart(ticking);
      runner.open();
      await Promise.all([runner.settle(), alerts.rebuild()]);
    },
  };
}
