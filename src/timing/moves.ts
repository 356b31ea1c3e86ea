// The state moves. One that does not apply returns the same session, so repeating it is harmless.
import type { Extra, Session } from '../types/session';
import {
  endAt,
  isActive,
  openPauseMs,
  reachedAt,
  wholeSecond,
} from './formulas';
import { isAhead, isDue, mapMilestones, retimeMilestone } from './milestones';

/** Changes a session's fields, and brings its milestones into line. */
export function amend(
  session: Session,
  change: Partial<Session>,
  now: number,
): Session {
  const next = { ...session, ...change, updatedAt: now };
  return mapMilestones(next, each => retimeMilestone(next, each, now));
}

export const start = (session: Session, now: number): Session =>
  session.status === 'ready'
    ? amend(session, { status: 'running', startedAt: wholeSecond(now) }, now)
    : session;

export const pause = (session: Session, now: number): Session =>
  session.status === 'running'
    ? amend(session, { status: 'paused', pausedAt: wholeSecond(now) }, now)
    : session;

const closePause = (session: Session, now: number): Partial<Session> => ({
  pausedAt: null,
  pausedTotalMs: session.pausedTotalMs + openPauseMs(session, now),
});

export const resume = (session: Session, now: number): Session =>
  session.status === 'paused'
    ? amend(session, { ...closePause(session, now), status: 'running' }, now)
    : session;

export const finishEarly = (session: Session, now: number): Session =>
  isActive(session)
    ? amend(
        session,
        {
          ...closePause(session, now),
          status: 'finished',
          finishedAt: wholeSecond(now),
        },
        now,
      )
    : session;

function hasRunOut(session: Session, now: number): boolean {
  const end = endAt(session);
  return end !== null && end <= reachedAt(session, now);
}

export const sameExtra = (a: Extra, b: Extra): boolean =>
  a.extraMode === b.extraMode &&
  (a.extraMode !== 'custom' || a.extraCustomMin === b.extraCustomMin);

/** A cut that leaves no time finishes the session, and nothing is announced. */
export function changeExtra(
  session: Session,
  { extraMode, extraCustomMin }: Extra,
  now: number,
): Session {
  const extra = { extraMode, extraCustomMin };
  if (session.status === 'finished' || sameExtra(session, extra)) {
    return session;
  }
  const next = amend(session, extra, now);
  return hasRunOut(next, now) ? finishEarly(next, now) : next;
}

/** Records what the wall clock has done to a running session, however late it is noticed. */
export function settle(session: Session, now: number): Session {
  if (session.status !== 'running') {
    return session;
  }
  const next = mapMilestones(session, milestone => {
    if (isDue(milestone, now)) {
      return { ...milestone, state: 'fired' };
    }
    // Only a device clock that was set back puts a passed milestone ahead again.
    return milestone.state !== 'pending' &&
      isAhead(session, milestone.kind, now)
      ? retimeMilestone(session, milestone, now)
      : milestone;
  });
  if (hasRunOut(next, now)) {
    return amend(next, { status: 'finished', finishedAt: endAt(next) }, now);
  }
  return next === session ? session : { ...next, updatedAt: now };
}
