import type { SpeechQueue } from '../services/speech/queue';
import { createTicker, type Ticker } from '../services/ticker';
import type { Services } from '../services/types';
import { settingsSchema, type Settings } from '../types/settings';
import { createAlerts } from './commands/alerts';
import { createLifecycle, type Lifecycle } from './commands/lifecycle';
import { createRunner, type Outcome } from './commands/runner';
import {
  createSessionCommands,
  type SessionCommands,
} from './commands/sessions';
import { makeStore, type AppStore } from './store';

export interface Commands extends SessionCommands {
  changeSettings(change: Partial<Settings>): Promise<Outcome>;
  repairAlerts(): Promise<void>;
}

/** The whole app but its screens. */
export interface Runtime extends Lifecycle {
  store: AppStore;
  commands: Commands;
  ticker: Ticker;
  speech: SpeechQueue;
}

export function createRuntime(services: Services): Runtime {
  const store = makeStore();
  const ticker = createTicker();
  const alerts = createAlerts(services, store);
  const runner = createRunner(services, store, alerts);

  return {
    ...createLifecycle(services, store, ticker, runner, alerts),
    store,
    ticker,
    speech: alerts.speech,
    commands: {
      ...createSessionCommands(runner, alerts),
      changeSettings: change =>
        runner.run('The setting was not changed', ({ settings }) => ({
          changes: {
            settings: settingsSchema.parse({ ...settings, ...change }),
          },
        })),
      repairAlerts: alerts.repair,
    },
  };
}
