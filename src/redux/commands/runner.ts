import pLimit from 'p-limit';
import { openDatabase, type Database } from '../../db/database';
import { NewerDatabaseError } from '../../db/migrations';
import type { Message } from '../../services/toast';
import type { Services } from '../../services/types';
import type { Alert } from '../../timing/announcements';
import { catchUp } from '../../timing/catchUp';
import type { Data } from '../../types/data';
import { dataChanged } from '../slices/data';
import { deviceChanged, type StoragePhase } from '../slices/device';
import type { AppStore } from '../store';
import type { Alerts } from './alerts';

/** `unconfirmed`: it would end a session early, so nothing was done. */
export type Outcome = 'saved' | 'refused' | 'unconfirmed' | 'failed';

export interface Verdict {
  /** Left out when the command is declined. */
  changes?: Partial<Data>;
  /** Why the command, or a part of it, was declined. */
  refusal?: Message;
  unconfirmed?: boolean;
}

/** Decides what a command does. It has no effects of its own. */
export type Decide = (data: Data, now: number) => Verdict;

export interface Delivery {
  alert: Alert;
  chimeMs: number;
}

export interface Runner {
  /** Opens the database, unless it is open. Commands that follow wait for it. */
  open(): Promise<void>;
  /** `undone` tells the user what did not happen, should the write fail. */
  run(undone: string, decide: Decide): Promise<Outcome>;
  /** Records what has fallen due. Resolves once that has also been spoken and reconciled. */
  settle(delivery?: Delivery): Promise<void>;
  /** While the app is away only a delivery speaks, and on its return it catches up in silence. */
  setInFront(inFront: boolean): void;
}

interface Step {
  outcome: Outcome;
  /** Speech and notifications, which the next command does not wait for. */
  effects?: Promise<unknown>;
}

function outcomeOf({ changes, unconfirmed }: Verdict): Outcome {
  if (changes) {
    return 'saved';
  }
  return unconfirmed ? 'unconfirmed' : 'refused';
}

/**
 * The one road that every change takes, one at a time: settle what has fallen due, decide, commit,
 * update the store, then speak and reconcile.
 */
export function createRunner(
  services: Services,
  store: AppStore,
  alerts: Alerts,
): Runner {
  const queue = pLimit(1);
  let database: Database | null = null;
  let inFront = false;
  let listening = false;

  const current = (): Data => store.getState().data;
  const report = (storage: StoragePhase): void => {
    store.dispatch(deviceChanged({ storage }));
  };

  async function step(
    before: Data,
    undone: string,
    decide: Decide,
    delivery?: Delivery,
  ): Promise<Step> {
    if (!database) {
      return { outcome: 'failed' };
    }
    const now = Date.now();
    const { sessions, claimed } = catchUp(before.sessions, now, {
      listening,
      delivered: delivery?.alert,
    });
    listening = inFront;
    const settled = { ...before, sessions };
    const verdict = decide(settled, now);

    let after = { ...settled, ...verdict.changes };
    let outcome = outcomeOf(verdict);
    let message = verdict.refusal;
    try {
      await database.save(after);
    } catch {
      // The command is dropped. What the clock did stands, so due alerts still sound: it is saved
      // with the next command, or worked out again at the next launch.
      after = settled;
      if (outcome === 'saved') {
        outcome = 'failed';
        message = {
          title: undone,
          detail: 'The device could not save. Check its free space.',
        };
      }
    }
    store.dispatch(dataChanged(after));
    if (message) {
      services.showToast(message);
    }
    const spoken = alerts.speak(claimed, delivery?.chimeMs);
    return { outcome, effects: Promise.all([spoken, alerts.follow(before)]) };
  }

  const timePasses = (before: Data, delivery?: Delivery): Promise<Step> =>
    step(
      before,
      'Progress was not saved, but the clocks are right',
      () => ({ changes: {} }),
      delivery,
    );

  async function open(): Promise<void> {
    if (database) {
      return;
    }
    try {
      const connection = await services.connect(() => report('waitingForTab'));
      database = await openDatabase(connection, Date.now());
    } catch (error) {
      report(error instanceof NewerDatabaseError ? 'newer' : 'unreadable');
      return;
    }
    store.dispatch(deviceChanged({ damage: database.damage }));
    await timePasses(database.found);
    report('open');
  }

  return {
    open: () => queue(open),

    run: async (undone, decide) =>
      (await queue(() => step(current(), undone, decide))).outcome,

    async settle(delivery) {
      await (
        await queue(() => timePasses(current(), delivery))
      ).effects;
    },

    setInFront(next) {
      inFront = next;
      listening = false;
    },
  };
}
