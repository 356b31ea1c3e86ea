import type { Connect } from '../db/types';
import type { AlertScheduler } from './alerts/types';
import type { Speaker } from './speech/types';
import type { Message } from './toast';

/** All that the app's logic needs from the device. */
export interface Services {
  connect: Connect;
  scheduler: AlertScheduler;
  speaker: Speaker;
  setKeepAwake(awake: boolean): void;
  showToast(message: Message): void;
}
