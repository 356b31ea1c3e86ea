// Stands in for react-native-tts's native halves, as their Java and Objective-C behave.
import { loadReactNative } from './reactNative';

const refusal = code => Object.assign(new Error(code), { code });

const IOS_EVENTS = /^tts-(start|finish|pause|resume|progress|cancel)$/;

export const voice = (id, language, more = {}) => ({
  id,
  name: id,
  language,
  quality: 300,
  ...more,
});

/** Loads the app's speaker over the library's real JavaScript. */
export function loadSpeaker(os, voices) {
  const engine = {
    voices,
    installed: true,
    /** Android's default voice, or null if that one needs a network. */
    defaultVoice: 'engine default',
    /** What later phrases will be spoken with. */
    state: {},
    phrases: [],
    listeners: 0,
    /** Sends an event for the latest phrase, unless given another id. */
    emit: (type, utteranceId = engine.phrases.at(-1).id) =>
      reactNative.DeviceEventEmitter.emit(type, { utteranceId }),
    refuse: refusal,
  };

  const ready = () => {
    if (!engine.installed) {
      throw refusal('no_engine');
    }
  };
  const native = {
    addListener(type) {
      if (os === 'ios' && !IOS_EVENTS.test(type)) {
        throw new Error(`${type} is not a supported event type`);
      }
      engine.listeners += 1;
    },
    removeListeners: count => (engine.listeners -= count),
    getInitStatus: async () => ready(),
    voices: async () => engine.voices,
    stop: jest.fn(async () => ready()),
    async setDefaultVoice(id) {
      const found =
        id === ''
          ? engine.defaultVoice
          : engine.voices.find(each => each.id === id)?.id;
      if (!found) {
        throw refusal('not_found');
      }
      engine.state.voice = found;
    },
    async setDefaultRate(rate, skipTransform) {
      Object.assign(engine.state, { rate, skipTransform });
    },
    async setIgnoreSilentSwitch(silentSwitch) {
      engine.state.silentSwitch = silentSwitch;
    },
    speak: jest.fn(async (text, params) => {
      // Android hashes the text, so equal phrases share an id.
      const id = os === 'android' ? `#${text}` : engine.phrases.length + 1;
      engine.phrases.push({ id, text, params, ...engine.state });
      return id;
    }),
  };

  const reactNative = loadReactNative(os, { TextToSpeech: native });
  const { speaker } = require('../../../src/services/speech/speaker');
  return { speaker, engine, native, reactNative };
}
