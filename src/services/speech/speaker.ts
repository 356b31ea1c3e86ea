import { Linking, Platform, Settings } from 'react-native';
import Tts, { type Options, type TtsError } from 'react-native-tts';
import { nearestVoice } from './languages';
import {
  SpeechError,
  type Speaker,
  type SpeechOptions,
  type Voice,
} from './types';

const isAndroid: boolean = Platform.OS === 'android';
/** Android's QUALITY_HIGH. The library gives iOS's enhanced voices 500. */
const HIGH_QUALITY = 400;

/** Aborted by `stop`, so that a phrase still being prepared is never spoken. */
let phrase = new AbortController();

/** iOS calls 0.5 normal, and speeds up steeply above it. */
const iosRate = (rate: number): number =>
  rate <= 1 ? rate / 2 : 0.5 + (rate - 1) / 5;

/** On iOS, Intl reports the app's own language and not the device's. */
const language = (): string =>
  isAndroid
    ? Intl.DateTimeFormat().resolvedOptions().locale
    : Settings.get('AppleLanguages')?.[0] ?? 'en';

async function voices(): Promise<Voice[]> {
  await Tts.getInitStatus().catch((error: TtsError) => {
    throw new SpeechError(error.code === 'no_engine' ? 'noEngine' : 'failed');
  });
  return (await Tts.voices())
    .filter(voice => !voice.networkConnectionRequired && !voice.notInstalled)
    .map(voice => ({
      id: voice.id,
      name: isAndroid ? null : voice.name,
      language: voice.language,
      highQuality: voice.quality >= HIGH_QUALITY,
    }));
}

/** Android keeps the voice as state. The empty id, from our patch, is its offline default. */
async function setAndroidVoice(id: string, offline: Voice[]): Promise<void> {
  await Tts.setDefaultVoice(id).catch(() => {
    const nearest = nearestVoice(offline, language());
    if (!nearest) {
      throw new SpeechError('noVoices');
    }
    return Tts.setDefaultVoice(nearest.id);
  });
}

async function prepare(options: SpeechOptions): Promise<Options> {
  const { rate, volume } = options;
  const offline = await voices();
  const chosen = offline.find(voice => voice.id === options.voiceId);
  if (isAndroid) {
    await setAndroidVoice(chosen?.id ?? '', offline);
    // Without `true`, the library turns 1.0 into triple speed.
    await Tts.setDefaultRate(rate, true);
    // Silent mode does not mute the alarm stream. Ducking stays off: it needs audio focus, which
    // an app in the background is refused.
    return {
      androidParams: {
        KEY_PARAM_STREAM: 'STREAM_ALARM',
        KEY_PARAM_VOLUME: volume,
      },
    };
  }
  if (offline.length === 0) {
    throw new SpeechError('noVoices');
  }
  await Tts.setIgnoreSilentSwitch('ignore');
  // The voice goes with each phrase, because iOS cannot undo `setDefaultVoice`.
  return {
    ...(chosen && { iosVoiceId: chosen.id }),
    rate: iosRate(rate),
    volume,
  };
}

/** The library's `speak` resolves when a phrase is queued. Its end comes as an event. */
function utter(
  text: string,
  options: Options,
  stopped: AbortSignal,
): Promise<void> {
  const subscriptions: { remove(): void }[] = [];
  return new Promise<void>((resolve, reject) => {
    const queued = Tts.speak(text, options);
    queued.catch(reject);
    const on = (
      type: 'tts-start' | 'tts-finish' | 'tts-cancel' | 'tts-error',
      react: () => void,
    ): void => {
      subscriptions.push(
        Tts.addEventListener(type, ({ utteranceId }) => {
          queued.then(id => id === utteranceId && react(), reject);
        }),
      );
    };
    // Equal phrases share an id on Android, so a cancel before our start is the last phrase's.
    let started = false;
    on('tts-start', () => (started = true));
    on('tts-cancel', () => started && resolve());
    on('tts-finish', resolve);
    // iOS has no such event, and throws if asked for it.
    if (isAndroid) {
      on('tts-error', () => reject(new SpeechError('failed')));
    }
    stopped.addEventListener('abort', () => resolve());
  }).finally(() => subscriptions.forEach(each => each.remove()));
}

export const speaker: Speaker = {
  language,
  voices,

  async speak(text, options) {
    phrase = new AbortController();
    const { signal } = phrase;
    const prepared = await prepare(options);
    if (!signal.aborted) {
      await utter(text, prepared, signal);
    }
  },

  stop() {
    phrase.abort();
    // This rejects only when the engine is not ready, and then nothing is speaking.
    Tts.stop(false).catch(() => {});
  },

  openSettings: isAndroid
    ? () => Linking.sendIntent('com.android.settings.TTS_SETTINGS')
    : undefined,
};
