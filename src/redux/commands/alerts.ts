import { MILESTONES } from '../../constants/milestones';
import { createReconciler } from '../../services/alerts/reconciler';
import { isPermitted } from '../../services/alerts/types';
import { SPEECH_FAULTS } from '../../services/speech/faults';
import {
  createSpeechQueue,
  type SpeechQueue,
} from '../../services/speech/queue';
import { faultOf } from '../../services/speech/types';
import type { Services } from '../../services/types';
import { isTrue, speakingRank, type Alert } from '../../timing/announcements';
import type { Data } from '../../types/data';
import { fillPhrase } from '../../utils/phrases';
import { deviceChanged } from '../slices/device';
import type { AppStore } from '../store';

/** Carries what the store holds out to notifications and speech. */
export interface Alerts {
  speech: SpeechQueue;
  /** Speaks alerts that were claimed. A delivery says how long its chime lasts. */
  speak(claimed: Alert[], chimeMs?: number): Promise<void>;
  /** Reconciles after a command, given the data as it was before it. */
  follow(before: Data): Promise<void>;
  /** Reconciles, creating every future trigger afresh. */
  rebuild(): Promise<void>;
  /** Asks for permission, if it has never been asked for. */
  askOnce(): Promise<void>;
  /** Does what the "Background alerts are off" banner offers. */
  repair(): Promise<void>;
}

export function createAlerts(
  { scheduler, speaker, showToast }: Services,
  store: AppStore,
): Alerts {
  const data = (): Data => store.getState().data;
  const reconciler = createReconciler(scheduler, () => ({
    ...data(),
    damage: store.getState().device.damage,
  }));
  const speech = createSpeechQueue(
    speaker,
    () => {
      const { voiceId, speechRate, speechVolume } = data().settings;
      return { voiceId, rate: speechRate, volume: speechVolume };
    },
    error =>
      showToast({
        title: 'An alert could not be spoken',
        detail: SPEECH_FAULTS[faultOf(error)],
      }),
  );

  async function reconcile(afresh: boolean): Promise<void> {
    const alertProblem = await reconciler.reconcile(afresh);
    store.dispatch(deviceChanged({ alertProblem }));
  }

  async function rebuild(): Promise<void> {
    // With the database unread, every trigger would look like an orphan.
    if (store.getState().device.storage === 'open') {
      await reconcile(true);
    }
  }

  function wordsFor(alert: Alert): string | null {
    const { sessions, settings } = data();
    const session = sessions.find(each => each.id === alert.sessionId);
    return settings.speakEnabled && session && isTrue(session, alert)
      ? fillPhrase(settings[MILESTONES[alert.kind].wording], session)
      : null;
  }

  async function askOnce(): Promise<void> {
    if (store.getState().device.alertProblem === 'unasked') {
      await scheduler.requestPermission();
      await rebuild();
    }
  }

  return {
    speech,
    rebuild,
    askOnce,

    speak(claimed, chimeMs = scheduler.chimeMs) {
      const { sessions, settings } = data();
      const { alertProblem } = store.getState().device;
      const chimes = settings.soundEnabled && isPermitted(alertProblem);
      return speech.announce(
        (settings.speakEnabled ? claimed : []).map(alert => ({
          rank: speakingRank(
            alert.kind,
            sessions.findIndex(each => each.id === alert.sessionId),
          ),
          words: () => wordsFor(alert),
        })),
        chimes ? chimeMs : 0,
      );
    },

    follow(before) {
      const kept = new Set(data().sessions.map(session => session.id));
      before.sessions
        .filter(session => !kept.has(session.id))
        .forEach(session => reconciler.discard(session.id));
      return reconcile(false);
    },

    async repair() {
      const { alertProblem } = store.getState().device;
      if (alertProblem === 'unasked') {
        await askOnce();
      } else if (alertProblem === 'failed') {
        await rebuild();
      } else if (alertProblem) {
        await scheduler.openSettings?.(
          alertProblem,
          data().settings.soundEnabled,
        );
      }
    },
  };
}
