import { loadSpeaker, voice } from './support/fakeTts';

const VOICES = [
  voice('amelie', 'fr-FR'),
  voice('daniel', 'en-GB', { quality: 500 }),
  voice('samantha', 'en-US'),
];
const USUAL = { voiceId: null, rate: 1, volume: 1 };

const flush = () => new Promise(resolve => setImmediate(resolve));

let speaker, engine, native, reactNative;

function load(os) {
  ({ speaker, engine, native, reactNative } = loadSpeaker(os, VOICES));
}

/** Starts a phrase. The result's `ended` turns true or to the error. */
async function begin(options = {}) {
  const phrase = { ended: false };
  speaker.speak('Maths, time is up', { ...USUAL, ...options }).then(
    () => (phrase.ended = true),
    error => (phrase.ended = error),
  );
  await flush();
  return phrase;
}

async function emit(type, id?) {
  engine.emit(type, id);
  await flush();
}

/** Speaks to the end, and returns what reached the engine. */
async function say(options?) {
  const phrase = await begin(options);
  await emit('tts-start');
  await emit('tts-finish');
  expect(phrase.ended).toBe(true);
  return engine.phrases.at(-1);
}

afterEach(() => jest.restoreAllMocks());

describe.each(['android', 'ios'])('speech on %s', os => {
  beforeEach(() => load(os));

  it('ends when its own phrase finishes, and leaves no listener', async () => {
    const phrase = await begin();
    expect(engine.phrases).toMatchObject([{ text: 'Maths, time is up' }]);
    await emit('tts-finish', 'another phrase');
    expect(phrase.ended).toBe(false);
    await emit('tts-finish');
    expect(phrase.ended).toBe(true);
    expect(engine.listeners).toBe(0);
  });

  it('ends when the system cancels it midway', async () => {
    const phrase = await begin();
    await emit('tts-start');
    await emit('tts-cancel');
    expect(phrase.ended).toBe(true);
  });

  it('is not ended by the late cancel of the phrase before', async () => {
    await begin();
    const stopped = engine.phrases[0].id;
    speaker.stop();
    const phrase = await begin();
    await emit('tts-cancel', stopped);
    expect(phrase.ended).toBe(false);
  });

  it('stops at once, with the argument that native code takes', async () => {
    const phrase = await begin();
    speaker.stop();
    await flush();
    expect(native.stop.mock.calls).toEqual([os === 'ios' ? [false] : []]);
    expect(phrase.ended).toBe(true);
    expect(engine.listeners).toBe(0);
  });

  it('never starts a phrase that was stopped while being prepared', async () => {
    const spoken = speaker.speak('Too late', USUAL);
    speaker.stop();
    await spoken;
    expect(engine.phrases).toEqual([]);
  });

  it('reports a refused phrase, and can speak the next', async () => {
    native.speak.mockRejectedValueOnce(engine.refuse('service_error'));
    expect((await begin()).ended).toMatchObject({ code: 'service_error' });
    expect(engine.listeners).toBe(0);
    await say();
  });

  it('says so when there are no voices', async () => {
    Object.assign(engine, { voices: [], defaultVoice: null });
    expect((await begin()).ended).toMatchObject({ fault: 'noVoices' });
    expect(engine.phrases).toEqual([]);
  });
});

describe('Android', () => {
  beforeEach(() => load('android'));

  it('lists only installed offline voices, without their raw names', async () => {
    engine.voices = [
      voice('en-gb-x-rjs-local', 'en-GB', { quality: 400 }),
      voice('network', 'en-GB', { networkConnectionRequired: true }),
      voice('absent', 'de-DE', { notInstalled: true }),
    ];
    expect(await speaker.voices()).toEqual([
      {
        id: 'en-gb-x-rjs-local',
        name: null,
        language: 'en-GB',
        highQuality: true,
      },
    ]);
  });

  it('uses the chosen voice, and can return to the default', async () => {
    expect((await say({ voiceId: 'daniel' })).voice).toBe('daniel');
    expect((await say({ voiceId: null })).voice).toBe('engine default');
  });

  it.each([
    ['has gone', []],
    [
      'needs a network',
      [voice('old', 'en-GB', { networkConnectionRequired: true })],
    ],
  ])('uses the default when the chosen voice %s', async (_, others) => {
    engine.voices = [...VOICES, ...others];
    expect((await say({ voiceId: 'old' })).voice).toBe('engine default');
  });

  it.each([
    ['en-US', 'samantha'],
    ['fr-CA', 'amelie'],
    ['cy-GB', 'daniel'],
  ])(
    'replaces a network default on a %s device with %s',
    async (locale, id) => {
      jest
        .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
        .mockReturnValue({ locale });
      engine.defaultVoice = null;
      expect((await say()).voice).toBe(id);
    },
  );

  it.each([0.5, 1, 1.5])('passes rate %d untransformed', async rate => {
    expect(await say({ rate })).toMatchObject({ rate, skipTransform: true });
  });

  it.each([0, 0.5, 1])(
    'passes volume %d on the alarm stream, which silent mode spares',
    async volume => {
      expect((await say({ volume })).params).toEqual({
        KEY_PARAM_STREAM: 'STREAM_ALARM',
        KEY_PARAM_VOLUME: volume,
      });
    },
  );

  it('reports an error from the engine', async () => {
    const phrase = await begin();
    await emit('tts-error');
    expect(phrase.ended).toMatchObject({ fault: 'failed' });
    expect(engine.listeners).toBe(0);
  });

  it('says so when there is no engine', async () => {
    engine.installed = false;
    speaker.stop();
    expect((await begin()).ended).toMatchObject({ fault: 'noEngine' });
  });

  it('opens the text-to-speech settings', async () => {
    await speaker.openSettings();
    expect(reactNative.Linking.sendIntent).toHaveBeenCalledWith(
      'com.android.settings.TTS_SETTINGS',
    );
  });
});

describe('iOS', () => {
  beforeEach(() => load('ios'));

  it('lists voices by name, and marks the enhanced ones', async () => {
    expect(await speaker.voices()).toMatchObject([
      { name: 'amelie', language: 'fr-FR', highQuality: false },
      { name: 'daniel', language: 'en-GB', highQuality: true },
      { name: 'samantha', language: 'en-US', highQuality: false },
    ]);
  });

  it('names the chosen voice for one phrase only', async () => {
    const phrase = await say({ voiceId: 'daniel' });
    expect(phrase.params.iosVoiceId).toBe('daniel');
    expect(phrase.voice).toBeUndefined();
  });

  it.each([null, 'gone'])(
    'leaves the voice to the system for %s',
    async voiceId => {
      expect((await say({ voiceId })).params).not.toHaveProperty('iosVoiceId');
    },
  );

  it.each([
    [0.5, 0.25],
    [1, 0.5],
    [1.5, 0.6],
  ])('turns rate %d into %d', async (rate, expected) => {
    expect((await say({ rate })).params.rate).toBeCloseTo(expected);
  });

  it.each([0, 0.5, 1])('passes volume %d', async volume => {
    expect((await say({ volume })).params.volume).toBe(volume);
  });

  it('speaks with the silent switch on', async () => {
    expect((await say()).silentSwitch).toBe('ignore');
  });

  it('takes its language from the device', () => {
    jest.spyOn(reactNative, 'Settings', 'get').mockReturnValue({
      get: key => ({ AppleLanguages: ['cy-GB', 'en'] }[key]),
    });
    expect(speaker.language()).toBe('cy-GB');
  });
});
