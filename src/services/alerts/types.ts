import type { Alert } from '../../timing/announcements';
import type { MilestoneKind } from '../../types/session';

/** Why alerts would not arrive on time while the app is away. */
export type AlertProblem =
  | 'unasked'
  | 'denied'
  | 'channelBlocked'
  | 'inexact'
  | 'failed';

/** Under any other problem a notification may still arrive. */
export const isPermitted = (problem: AlertProblem | null): boolean =>
  problem !== 'unasked' && problem !== 'denied';

export interface AlertStyle {
  /** Whether the notification makes a sound. */
  sound: boolean;
  /** Whether the app will be heard speaking the alert if it is open. */
  spoken: boolean;
  /** Whether a bundled recording may stand in for speech. */
  recorded: boolean;
}

export interface Trigger extends Alert {
  id: string;
}

/** Resolves once the alert has been dealt with. `chimeMs` is how long speech should hold back. */
export type DeliveryListener = (alert: Alert, chimeMs: number) => Promise<void>;

/** Calls are made one at a time. */
export interface AlertScheduler {
  /** How long speech waits for a notification's sound while the app is open. */
  readonly chimeMs: number;
  /** Replaces any trigger for the same milestone. Resolves to its id, or null without permission. */
  schedule(
    sessionId: string,
    kind: MilestoneKind,
    dueAt: number,
    phrase: string,
    style: AlertStyle,
  ): Promise<string | null>;
  /** Cancels a trigger. A notification that is already showing stays. */
  cancel(notificationId: string): Promise<void>;
  /** Removes a session's triggers, and its notifications that are showing. */
  cancelAll(sessionId: string): Promise<void>;
  triggers(): Promise<Trigger[]>;
  problem(sound: boolean): Promise<AlertProblem | null>;
  requestPermission(): Promise<void>;
  /** Opens the system setting at fault. A browser cannot. */
  openSettings?(problem: AlertProblem, sound: boolean): Promise<void>;
  /** Reports alerts that arrive while the app is away, where the platform runs code then. */
  onDelivery(listener: DeliveryListener): void;
  /** For platforms where permission can change while the app stays in front. */
  onPermissionChange?(listener: () => void): void;
}
