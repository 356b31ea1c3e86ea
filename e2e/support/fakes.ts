export const VOICES = [
  { name: 'Alice', lang: 'en-GB', default: true },
  { name: 'Brian', lang: 'en-US' },
  { name: 'Chloé', lang: 'fr-FR' },
];

/** Runs in the page. Replaces speech and notifications with fakes that fill `window.recorded`. */
export function installFakes({ permission, voices }) {
  const recorded = { utterances: [], notifications: [] };
  const define = (name, value) =>
    Object.defineProperty(window, name, { value, configurable: true });
  define('recorded', recorded);

  define(
    'Notification',
    class {
      static permission = permission;
      static async requestPermission() {
        if (this.permission === 'default') {
          this.permission = 'granted';
        }
        return this.permission;
      }
      constructor(title, { body, silent }) {
        recorded.notifications.push({ title, body, silent, at: Date.now() });
      }
      close() {}
    },
  );

  if (voices) {
    const list = voices.map(voice => ({
      voiceURI: voice.name,
      localService: true,
      default: false,
      ...voice,
    }));
    define(
      'SpeechSynthesisUtterance',
      class {
        constructor(text) {
          this.text = text;
        }
      },
    );
    define(
      'speechSynthesis',
      Object.assign(new EventTarget(), {
        getVoices: () => list,
        cancel() {},
        speak(utterance) {
          const { text, voice, rate, volume } = utterance;
          recorded.utterances.push({ text, voice: voice?.name, rate, volume });
          queueMicrotask(() => utterance.onend?.({}));
        },
      }),
    );
  }
}

export const utterances = page =>
  page.evaluate(() => window.recorded.utterances);

export const spoken = async page =>
  (await utterances(page)).map(each => each.text);

export const notifications = page =>
  page.evaluate(() => window.recorded.notifications);

/** Tells the page that it is hidden, as a locked screen does, or that it is visible again. */
export const setHidden = (page, hidden) =>
  page.evaluate(value => {
    Object.defineProperties(document, {
      hidden: { value, configurable: true },
      visibilityState: {
        value: value ? 'hidden' : 'visible',
        configurable: true,
      },
    });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, hidden);
