import { withSpeechRig } from './realSpeechRig';
import { addSession, expect, start, test } from './support';
import { expectValue, goBack, openSettings, slider } from './voiceScreens';

test.skip(
  process.platform !== 'linux',
  'Needs PulseAudio and Speech Dispatcher',
);

test('an alert makes real sound, clearly longer at rate 0.5 than at 1.5', ({
  device,
}) =>
  withSpeechRig(async ({ env, record }) => {
    test.slow();
    const page = await device.launch({
      env,
      voices: null,
      args: ['--enable-speech-dispatcher'],
    });
    await expect
      .poll(() => page.evaluate(() => speechSynthesis.getVoices().length), {
        timeout: 60_000,
      })
      .toBeGreaterThan(0);

    async function alertLength(key, rate) {
      await openSettings(page);
      await slider(page, 'Speech rate').press(key);
      await expectValue(page, 'Speech rate', rate);
      await goBack(page);
      const session = await addSession(page, {
        title: 'Mathematics',
        minutes: 6,
      });
      await start(session);
      return record(() => page.clock.fastForward(60_000));
    }

    const slow = await alertLength('Home', '0.5×');
    const fast = await alertLength('End', '1.5×');
    expect(slow).toBeGreaterThan(fast * 1.5);
  }));
