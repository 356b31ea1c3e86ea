import {
  button,
  expect,
  field,
  radio,
  test,
  utterances,
  VOICES,
} from './support';
import {
  expectTestToSpeak,
  goBack,
  openSettings,
  openVoices,
  SAMPLE,
} from './voiceScreens';

const DEFAULT = 'System default';
const ALICE = 'English (United Kingdom), Alice';
const BRIAN = 'English (United States), Brian';
const CHLOE = 'French (France), Chloé';
const NO_VOICES = 'no voices that work offline';

const expectListed = (page, labels) =>
  expect(page.getByRole('radio')).toHaveText(labels);

const deliverVoices = (page, voices) =>
  page.evaluate(arrived => {
    speechSynthesis.getVoices = () =>
      arrived.map(voice => ({
        voiceURI: voice.name,
        localService: true,
        ...voice,
      }));
    speechSynthesis.dispatchEvent(new Event('voiceschanged'));
  }, voices);

test('lists the default, the device’s language, then the others by language', async ({
  device,
}) => {
  const voices = [{ name: 'Dieter', lang: 'de-DE' }, ...VOICES];
  const page = await device.launch({ locale: 'fr-FR', voices });
  await openVoices(page);
  await expectListed(page, [
    DEFAULT,
    CHLOE,
    ALICE,
    BRIAN,
    'German (Germany), Dieter',
  ]);
  await expect(radio(page, DEFAULT)).toBeChecked();
});

test('searches by name or language, in any case or accent', async ({
  page,
}) => {
  await openVoices(page);
  const search = field(page, 'Search voices');
  await search.fill('CHLOE');
  await expectListed(page, [CHLOE]);
  await search.fill('english');
  await expectListed(page, [ALICE, BRIAN]);
  await search.fill('klingon');
  await expect(page.getByText('No voice matches')).toBeVisible();
  await search.clear();
  await expectListed(page, [DEFAULT, ALICE, BRIAN, CHLOE]);
});

test('choosing a voice plays a sample, and so does going back to the default', async ({
  page,
}) => {
  await openVoices(page);
  await radio(page, BRIAN).click();
  await expect(radio(page, BRIAN)).toBeChecked();
  await radio(page, DEFAULT).click();
  await expect(radio(page, DEFAULT)).toBeChecked();
  await expect
    .poll(() => utterances(page))
    .toMatchObject([
      { text: SAMPLE, voice: 'Brian' },
      { text: SAMPLE, voice: 'Alice' },
    ]);
});

test('shows voices that arrive late', async ({ device }) => {
  const page = await device.launch({ voices: [] });

  await openVoices(page);
  await expectListed(page, [DEFAULT]);
  await deliverVoices(page, VOICES);
  await expectListed(page, [DEFAULT, ALICE, BRIAN, CHLOE]);
  await expect(page.getByText('Looking for voices')).toBeHidden();
});

test('says that there are no voices, until one is installed', async ({
  device,
}) => {
  const page = await device.launch({ voices: [] });
  await openVoices(page);
  await expect(page.getByText(NO_VOICES)).toBeVisible();
  await deliverVoices(page, [VOICES[1]]);
  await expectListed(page, [DEFAULT, BRIAN]);
  await expect(page.getByText(NO_VOICES)).toBeHidden();
});

test('neither lists nor uses a network voice, even the browser’s default', async ({
  device,
}) => {
  const cloud = {
    name: 'Cloud',
    lang: 'en-GB',
    default: true,
    localService: false,
  };
  const page = await device.launch({ voices: [cloud, VOICES[2], VOICES[1]] });
  await openVoices(page);
  await expectListed(page, [DEFAULT, BRIAN, CHLOE]);
  await goBack(page);
  await expectTestToSpeak(page, { voice: 'Brian' });
});

test('stays silent and says why when every voice needs a network', async ({
  device,
}) => {
  const page = await device.launch({
    voices: [{ ...VOICES[0], localService: false }],
  });
  await openSettings(page);
  await button(page, 'Test').click();
  await expect(page.getByText(NO_VOICES)).toBeVisible();
  expect(await utterances(page)).toEqual([]);
});

test('speaks with the default and says so when the saved voice has gone', async ({
  device,
}) => {
  let page = await device.launch();
  await openVoices(page);
  await radio(page, CHLOE).click();
  await expect(radio(page, CHLOE)).toBeChecked();

  page = await device.reopen({ voices: VOICES.slice(0, 2) });
  await openSettings(page);
  const notice = page.getByText('The saved voice is no longer available');
  await expect(notice).toBeVisible();
  await expectTestToSpeak(page, { voice: 'Alice' });

  await deliverVoices(page, VOICES);
  await expect(notice).toBeHidden();
  await expectTestToSpeak(page, { voice: 'Chloé' });
});
