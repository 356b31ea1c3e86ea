/** A voice that works with no network. */
export interface Voice {
  id: string;
  /** Null where the system offers only a raw id. */
  name: string | null;
  /** A BCP 47 tag. */
  language: string;
  highQuality: boolean;
}

export interface SpeechOptions {
  /** Null, or a voice that has gone, means the system's default. */
  voiceId: string | null;
  /** 1 is normal speed. */
  rate: number;
  /** From 0 to 1. */
  volume: number;
}

export type SpeechFault =
  | 'noEngine'
  | 'noVoices'
  | 'noAnswer'
  | 'needsTap'
  | 'failed';

export class SpeechError extends Error {
  constructor(readonly fault: SpeechFault) {
    super(fault);
  }
}

export const faultOf = (error: unknown): SpeechFault =>
  error instanceof SpeechError ? error.fault : 'failed';

export interface Speaker {
  /** The device's language, as a BCP 47 tag. */
  language(): string;
  voices(): Promise<Voice[]>;
  /** Resolves when the phrase has been spoken. After `stop` it may never settle. */
  speak(text: string, options: SpeechOptions): Promise<void>;
  /** Silences the present phrase, even one that has not begun. */
  stop(): void;
  /** For platforms whose voices can change while the app is in front. Returns the undo. */
  onVoicesChange?(listener: () => void): () => void;
  /** A browser stays silent until its page has been touched. Resolves when it has. */
  untilTapped?(): Promise<void> | null;
  /** Opens the system's speech settings, where an app can. */
  openSettings?(): Promise<void>;
}
