import { createContext, useContext } from 'react';
import type { Outcome } from '../redux/commands/runner';

export interface Question {
  title: string;
  detail: string;
  accept: string;
}

export type Confirm = (question: Question) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm>(async () => false);

export const useConfirm = (): Confirm => useContext(ConfirmContext);

/** Runs a command that changes extra time, and asks first if it would end the session. */
export function useConfirmedCut(): (
  command: (mayEnd: boolean) => Promise<Outcome>,
) => Promise<Outcome> {
  const confirm = useConfirm();
  return async command => {
    const outcome = await command(false);
    const agreed =
      outcome === 'unconfirmed' &&
      (await confirm({
        title: 'End this session now?',
        detail:
          'With this extra time it has no time left. It cannot be restarted.',
        accept: 'End session',
      }));
    return agreed ? command(true) : outcome;
  };
}
