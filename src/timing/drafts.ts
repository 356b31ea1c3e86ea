// How a form's content becomes a session, or changes one.
import {
  MILESTONE_KINDS,
  planSchema,
  type Detail,
  type Draft,
  type MetaField,
  type Session,
  type SessionRow,
} from '../types/session';
import { freshMilestone } from './milestones';
import { amend, changeExtra, sameExtra } from './moves';

export type NewId = () => string;

export const EXTRA_LOCKED =
  'Extra time was not changed: the session has already finished.';
const PLAN_LOCKED =
  'Duration and alerts were not changed: the session has already started.';

const detailRows = (
  sessionId: string,
  details: Detail[],
  newId: NewId,
): MetaField[] =>
  details.map(({ label, value }, position) => ({
    id: newId(),
    sessionId,
    label,
    value,
    position,
  }));

export const draftOf = (session: Session): Draft => ({
  plan: planSchema.parse(session),
  details: session.details,
});

/** Adds a ready session, last in order. An id that is already there adds nothing. */
export function addSession(
  sessions: Session[],
  id: string,
  draft: Draft,
  now: number,
  newId: NewId,
): Session[] {
  if (sessions.some(session => session.id === id)) {
    return sessions;
  }
  const row: SessionRow = {
    ...draft.plan,
    id,
    status: 'ready',
    startedAt: null,
    pausedAt: null,
    pausedTotalMs: 0,
    finishedAt: null,
    sortIndex: (sessions[sessions.length - 1]?.sortIndex ?? -1) + 1,
    createdAt: now,
    updatedAt: now,
  };
  return [
    ...sessions,
    {
      ...row,
      details: detailRows(id, draft.details, newId),
      milestones: MILESTONE_KINDS.map(kind => freshMilestone(row, kind, now)),
    },
  ];
}

/** Saves a form onto the session as it is now. `refused` says what its state no longer allows. */
export function applyDraft(
  session: Session,
  { plan, details }: Draft,
  now: number,
  newId: NewId,
): { session: Session; refused?: string } {
  const { title, paperCode, room, group } = plan;
  const described = {
    title,
    paperCode,
    room,
    group,
    details: detailRows(session.id, details, newId),
  };
  if (session.status === 'ready') {
    return { session: amend(session, { ...plan, ...described }, now) };
  }
  const next = changeExtra(
    { ...session, ...described, updatedAt: now },
    plan,
    now,
  );
  if (!sameExtra(next, plan)) {
    return { session: next, refused: EXTRA_LOCKED };
  }
  const locked = ['baseDurationSec', 'alert30', 'alert5', 'alertEnd'] as const;
  return locked.some(field => plan[field] !== session[field])
    ? { session: next, refused: PLAN_LOCKED }
    : { session: next };
}
