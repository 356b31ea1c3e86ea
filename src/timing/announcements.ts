// Which alerts are to be spoken, and in what order.
import {
  MILESTONE_KINDS,
  type MilestoneKind,
  type Session,
} from '../types/session';
import { dueAtOf, isSwitchedOn, mapMilestones } from './milestones';

/** Nothing noticed later than this is spoken. */
export const TOO_LATE_MS = 60_000;

export interface Alert {
  sessionId: string;
  kind: MilestoneKind;
  dueAt: number;
}

/** False once a pause, an early finish or extra time has overtaken the alert. */
export const isTrue = (session: Session, { kind, dueAt }: Alert): boolean =>
  (session.status === 'running' ||
    (session.status === 'finished' && kind === 'end')) &&
  dueAtOf(session, kind) === dueAt &&
  isSwitchedOn(session, kind) &&
  session.milestones.some(each => each.kind === kind && each.state === 'fired');

/**
 * Marks as announced every fired alert that `wanted` picks, that is fresh, and that nothing has
 * claimed before. Whoever gets an alert back from here is the one to speak it.
 */
export function claim(
  sessions: Session[],
  now: number,
  wanted: (alert: Alert) => boolean,
): { sessions: Session[]; claimed: Alert[] } {
  const claimed: Alert[] = [];
  const marked = sessions.map(session =>
    mapMilestones(session, milestone => {
      const { sessionId, kind, dueAt, announcedDueAt } = milestone;
      if (
        dueAt === null ||
        dueAt === announcedDueAt ||
        now - dueAt > TOO_LATE_MS
      ) {
        return milestone;
      }
      const alert = { sessionId, kind, dueAt };
      if (!isTrue(session, alert) || !wanted(alert)) {
        return milestone;
      }
      claimed.push(alert);
      return { ...milestone, announcedDueAt: dueAt };
    }),
  );
  return { sessions: marked, claimed };
}

/** Lowest first: ends, then m5, then m30, and within each the grid's order. */
export const speakingRank = (kind: MilestoneKind, gridIndex: number): number =>
  gridIndex - MILESTONE_KINDS.indexOf(kind) * 1e9;
