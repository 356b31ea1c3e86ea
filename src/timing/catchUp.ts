import type { Session } from '../types/session';
import { claim, type Alert } from './announcements';
import { alertId, isDue } from './milestones';
import { settle } from './moves';

/** Who noticed the time. That decides which alerts may be spoken. */
export interface Witness {
  /** The app has been in front since it last looked, so its own clock speaks. */
  listening: boolean;
  /** An alert that the system has just delivered. */
  delivered?: Alert;
}

const idOf = ({ sessionId, kind }: Alert): string => alertId(sessionId, kind);

/** Settles every session, and claims the alerts that this witness is to speak. */
export function catchUp(
  sessions: Session[],
  now: number,
  { listening, delivered }: Witness,
): { sessions: Session[]; claimed: Alert[] } {
  const justDue = new Set(
    sessions
      .flatMap(session => (listening ? session.milestones : []))
      .filter(milestone => isDue(milestone, now))
      .map(milestone => milestone.id),
  );
  const settled = sessions.map(session => settle(session, now));
  const isHeld =
    delivered !== undefined &&
    claim(
      settled,
      now,
      alert =>
        idOf(alert) === idOf(delivered) && alert.dueAt === delivered.dueAt,
    ).claimed.length > 0;
  // Alerts due together arrive in any order. The first delivery takes them all, to keep theirs.
  return claim(
    settled,
    now,
    alert =>
      justDue.has(idOf(alert)) || (isHeld && alert.dueAt === delivered.dueAt),
  );
}
