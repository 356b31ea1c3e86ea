import pLimit from 'p-limit';
import { MILESTONES } from '../../constants/milestones';
import { isSwitchedOn } from '../../timing/milestones';
import type { Damage, Data } from '../../types/data';
import { fillPhrase } from '../../utils/phrases';
import { styleOf } from './style';
import {
  isPermitted,
  type AlertProblem,
  type AlertScheduler,
  type AlertStyle,
  type Trigger,
} from './types';

interface Wanted extends Trigger {
  phrase: string;
  style: AlertStyle;
}

export interface Reconciler {
  /**
   * Makes the system's triggers match the data, and resolves to whatever stands in their way.
   * Safe to call at any time. `rebuild` creates even those that look right again: a force-stop
   * cancels alarms that are still listed, and iOS ties a trigger to the zone it was made in.
   */
  reconcile(rebuild: boolean): Promise<AlertProblem | null>;
  /** Removes all trace of a deleted session at the next reconcile. */
  discard(sessionId: string): void;
}

/** The triggers that may exist, by id. Those still in the future must. */
function wantedTriggers(
  { sessions, settings }: Data,
  now: number,
): Map<string, Wanted> {
  const wanted = new Map<string, Wanted>();
  for (const session of sessions) {
    for (const milestone of session.milestones) {
      const { notificationId: id, sessionId, kind, dueAt, state } = milestone;
      if (id === null || dueAt === null || !isSwitchedOn(session, kind)) {
        continue;
      }
      // A fired milestone keeps its trigger, since our tick can beat the system's alarm.
      if (
        (state === 'fired' && dueAt <= now) ||
        (state === 'pending' && session.status === 'running')
      ) {
        const phrase = fillPhrase(settings[MILESTONES[kind].wording], session);
        const style = styleOf(settings, kind);
        wanted.set(id, { id, sessionId, kind, dueAt, phrase, style });
      }
    }
  }
  return wanted;
}

export function createReconciler(
  scheduler: AlertScheduler,
  read: () => Data & { damage: Damage[] },
): Reconciler {
  const queue = pLimit(1);
  const discarded = new Set<string>();
  /** What this process scheduled. The system's own list can lag behind a call that has resolved. */
  const sent = new Map<string, Wanted>();
  let lastProblem: AlertProblem | null = null;

  async function run(rebuild: boolean): Promise<AlertProblem | null> {
    let failed = false;
    /** One call that fails must not cost the other alerts. */
    async function attempt<T>(call: () => Promise<T>): Promise<T | null> {
      try {
        return await call();
      } catch {
        failed = true;
        return null;
      }
    }

    const problem = await attempt(() =>
      scheduler.problem(read().settings.soundEnabled),
    );
    const listed = await attempt(() => scheduler.triggers());
    const existing = new Map<string, Trigger>([
      ...(listed ?? []).map(trigger => [trigger.id, trigger] as const),
      ...sent,
    ]);
    if (rebuild || problem !== lastProblem) {
      sent.clear();
    }
    lastProblem = problem;

    const data = read();
    const wanted = wantedTriggers(data, Date.now());
    const unreadable = new Set(data.damage.map(each => each.sessionId));
    const cancel = async (id: string): Promise<void> => {
      sent.delete(id);
      await attempt(() => scheduler.cancel(id));
    };

    // Stale alerts go first, so that iOS's cap has room. One that has only moved is replaced in
    // place below: notifee's cancel can land after a create of the same id, and undo it.
    for (const [id, trigger] of existing) {
      if (!wanted.has(id) && !unreadable.has(trigger.sessionId)) {
        await cancel(id);
      }
    }
    for (const sessionId of discarded) {
      discarded.delete(sessionId);
      await attempt(() => scheduler.cancelAll(sessionId));
    }

    for (const [id, want] of wanted) {
      const { sessionId, kind, dueAt, phrase, style } = want;
      const isFuture = (): boolean => dueAt > Date.now();
      if (isFuture() && JSON.stringify(sent.get(id)) === JSON.stringify(want)) {
        continue;
      }
      sent.delete(id);
      if (
        isPermitted(problem) &&
        isFuture() &&
        (await attempt(() =>
          scheduler.schedule(sessionId, kind, dueAt, phrase, style),
        ))
      ) {
        sent.set(id, want);
      } else if ((existing.get(id)?.dueAt ?? dueAt) !== dueAt) {
        await cancel(id);
      }
    }
    return problem ?? (failed ? 'failed' : null);
  }

  return {
    reconcile: rebuild => queue(run, rebuild),
    discard: sessionId => discarded.add(sessionId),
  };
}
