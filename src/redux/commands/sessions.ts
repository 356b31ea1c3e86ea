import { v4 as newId } from 'uuid';
import { LIMITS } from '../../constants/limits';
import {
  addSession,
  applyDraft,
  draftOf,
  EXTRA_LOCKED,
} from '../../timing/drafts';
import { isActive } from '../../timing/formulas';
import * as moves from '../../timing/moves';
import type { Draft, Extra, Session } from '../../types/session';
import type { Alerts } from './alerts';
import type { Outcome, Runner, Verdict } from './runner';

export interface SessionCommands {
  /** The caller chooses the id, so that a repeated call adds nothing. */
  create(id: string, draft: Draft): Promise<Outcome>;
  duplicate(id: string, copyId: string): Promise<Outcome>;
  /** `mayEnd` allows a cut in extra time that finishes the session. */
  edit(id: string, draft: Draft, mayEnd: boolean): Promise<Outcome>;
  setExtra(id: string, extra: Extra, mayEnd: boolean): Promise<Outcome>;
  start(id: string): Promise<Outcome>;
  startAllReady(): Promise<Outcome>;
  pause(id: string): Promise<Outcome>;
  resume(id: string): Promise<Outcome>;
  finish(id: string): Promise<Outcome>;
  remove(ids: string[]): Promise<Outcome>;
}

type Revise = (
  session: Session,
  now: number,
) => { session: Session; refused?: string };

export function createSessionCommands(
  runner: Runner,
  alerts: Alerts,
): SessionCommands {
  function revise(
    undone: string,
    id: string,
    mayEnd: boolean,
    change: Revise,
  ): Promise<Outcome> {
    return runner.run(undone, ({ sessions }, now): Verdict => {
      const before = sessions.find(each => each.id === id);
      if (!before) {
        return { refusal: { title: undone, detail: 'It has been deleted.' } };
      }
      const { session, refused } = change(before, now);
      if (!mayEnd && isActive(before) && session.status === 'finished') {
        return { unconfirmed: true };
      }
      return {
        changes: {
          sessions: sessions.map(each => (each === before ? session : each)),
        },
        refusal: refused ? { title: refused } : undefined,
      };
    });
  }

  const move =
    (done: string, apply: (session: Session, now: number) => Session) =>
    (id: string): Promise<Outcome> =>
      revise(`The session was not ${done}`, id, true, (session, now) => ({
        session: apply(session, now),
      }));

  /** All or nothing, at one shared start time. */
  const startWhere = (
    chosen: (session: Session) => boolean,
  ): Promise<Outcome> =>
    runner.run('Nothing was started', (data, now) => {
      const sessions = data.sessions.map(each =>
        chosen(each) ? moves.start(each, now) : each,
      );
      const detail = `At most ${LIMITS.activeSessions} can be running or paused at once.`;
      return sessions.filter(isActive).length > LIMITS.activeSessions
        ? { refusal: { title: 'Finish a session first', detail } }
        : { changes: { sessions } };
    });

  return {
    async create(id, draft) {
      const outcome = await runner.run(
        'The session was not saved',
        (data, now) => ({
          changes: {
            sessions: addSession(data.sessions, id, draft, now, newId),
          },
        }),
      );
      if (outcome === 'saved') {
        alerts.askOnce();
      }
      return outcome;
    },

    duplicate: (id, copyId) =>
      runner.run('The session was not duplicated', ({ sessions }, now) => {
        const source = sessions.find(each => each.id === id);
        return {
          changes: source && {
            sessions: addSession(sessions, copyId, draftOf(source), now, newId),
          },
        };
      }),

    edit: (id, draft, mayEnd) =>
      revise('The session was not saved', id, mayEnd, (session, now) =>
        applyDraft(session, draft, now, newId),
      ),

    setExtra: (id, extra, mayEnd) =>
      revise('Extra time was not changed', id, mayEnd, (session, now) => ({
        session: moves.changeExtra(session, extra, now),
        refused: session.status === 'finished' ? EXTRA_LOCKED : undefined,
      })),

    start: id => startWhere(session => session.id === id),
    startAllReady: () => startWhere(() => true),
    pause: move('paused', moves.pause),
    resume: move('resumed', moves.resume),
    finish: move('finished', moves.finishEarly),

    remove: ids =>
      runner.run('Nothing was deleted', ({ sessions }) => ({
        changes: { sessions: sessions.filter(each => !ids.includes(each.id)) },
      })),
  };
}
