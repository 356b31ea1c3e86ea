import {
  addSession,
  button,
  expect,
  field,
  holdAt,
  radio,
  spoken,
  start,
  test,
  utterances,
} from './support';
import {
  expectTestToSpeak,
  expectValue,
  goBack,
  openSettings,
  openVoices,
  SAMPLE,
  slider,
  toggle,
} from './voiceScreens';

const wording = (page, name) => field(page, `Wording, ${name}`);

/** Makes each phrase last until it is cancelled, and logs what the engine is told. */
const holdSpeech = page =>
  page.evaluate(() => {
    window.told = [];
    speechSynthesis.speak = ({ text }) => window.told.push(text);
    speechSynthesis.cancel = () => window.told.push('cancel');
  });
const told = page => page.evaluate(() => window.told);

async function dragTo(page, name, from, to) {
  await slider(page, name).scrollIntoViewIfNeeded();
  const { x, y, width, height } = await slider(page, name).boundingBox();
  const along = share => x + 10 + (width - 20) * share;
  await page.mouse.move(along(from), y + height / 2);
  await page.mouse.down();
  await page.mouse.move(along(to), y + height / 2, { steps: 5 });
}

test('the sliders follow the keyboard and stop at their ends', async ({
  page,
}) => {
  await openSettings(page);
  for (const [name, key, value] of [
    ['Speech rate', 'ArrowRight', '1.1×'],
    ['Speech rate', 'End', '1.5×'],
    ['Speech rate', 'ArrowUp', '1.5×'],
    ['Speech rate', 'ArrowLeft', '1.4×'],
    ['Volume', 'ArrowDown', '95%'],
    ['Volume', 'Home', '0%'],
    ['Volume', 'ArrowLeft', '0%'],
  ]) {
    await slider(page, name).press(key);
    await expectValue(page, name, value);
  }
  await expectTestToSpeak(page, { rate: 1.4, volume: 0 });
});

test('the sliders show their value during a drag and save on release', async ({
  page,
}) => {
  await openSettings(page);
  await dragTo(page, 'Speech rate', 0.5, 0.2);
  await expectValue(page, 'Speech rate', '0.7×');
  await page.mouse.up();
  await dragTo(page, 'Volume', 1, 0.5);
  await page.mouse.up();
  await expectValue(page, 'Volume', '50%');
  await expectTestToSpeak(page, { rate: 0.7, volume: 0.5 });
});

test('Test speaks even with spoken alerts off', async ({ page }) => {
  await openSettings(page);
  await toggle(page, 'Spoken alerts').click();
  await expect(toggle(page, 'Spoken alerts')).not.toBeChecked();
  await expect(toggle(page, 'Notification sound')).toBeChecked();
  await button(page, 'Test').click();
  await expect
    .poll(() => utterances(page))
    .toEqual([{ text: SAMPLE, voice: 'Alice', rate: 1, volume: 1 }]);
});

test('Test shows that it is speaking, never stacks and can be stopped', async ({
  page,
}) => {
  await openSettings(page);
  await holdSpeech(page);
  await holdAt(page, '09:05');
  await button(page, 'Test').click();
  await button(page, 'Test').click();
  await expect(page.getByText('Speaking…')).toBeVisible();
  await button(page, 'Stop').click();
  await expect(page.getByText('Speaking…')).toBeHidden();
  expect(await told(page)).toEqual([SAMPLE, 'cancel', SAMPLE, 'cancel']);
});

test('Test gives way to a real alert', async ({ page }) => {
  await start(await addSession(page, { title: 'Maths', minutes: 4 }));
  await openSettings(page);
  await holdSpeech(page);
  await button(page, 'Test').click();
  await holdAt(page, '09:04:50');
  await expect
    .poll(async () => {
      await page.clock.runFor(500);
      return told(page);
    })
    .toEqual(['Maths, five minutes remaining', 'cancel', 'Maths, time is up']);
});

test('Test explains a failure inline, until it works again', async ({
  page,
}) => {
  await openSettings(page);
  await holdSpeech(page);
  await button(page, 'Test').click();
  await page.clock.fastForward(30_000);
  await expect(page.getByText('did not answer')).toBeVisible();

  await page.evaluate(() => {
    speechSynthesis.speak = phrase =>
      phrase.onerror({ error: 'synthesis-unavailable' });
  });
  await button(page, 'Test').click();
  await expect(page.getByText('no speech engine')).toBeVisible();

  await page.evaluate(() => {
    speechSynthesis.speak = phrase => phrase.onend({});
  });
  await button(page, 'Test').click();
  await expect(page.getByText('speech engine')).toBeHidden();
});

test('a wording is previewed, heard, checked, and restored by a blank', async ({
  page,
}) => {
  await addSession(page, { title: '$& <b>', group: 'Group A', hours: 1 });
  await openSettings(page);
  const end = wording(page, 'End of exam');
  await end.fill('Pens down, {TITLE}');
  const preview = page.getByText('“Pens down, $& <b>, Group A”');
  await expect(preview).toBeVisible();
  await button(page, 'Listen, End of exam').click();
  await expect.poll(() => spoken(page)).toEqual(['Pens down, $& <b>, Group A']);

  await end.fill('Pens down in {room}');
  await expect(page.getByText('Unknown placeholder {room}')).toBeVisible();
  await expect(preview).toBeVisible();

  await end.clear();
  await end.blur();
  await expect(end).toHaveValue('{title}, time is up');
  await expect(page.getByText('“$& <b>, Group A, time is up”')).toBeVisible();
  await expect(page.getByText('Unknown placeholder')).toBeHidden();
});

test('every voice setting survives a kill and is used for the next alert', async ({
  device,
}) => {
  const voice = 'French (France), Chloé';
  const wordings = Object.entries({
    '30 minutes left': '{title}, half an hour',
    '5 minutes left': '{title}, nearly done',
    'End of exam': '{title}, pens down',
  });
  let page = await device.launch();
  await start(await addSession(page, { title: 'Maths', minutes: 4 }));
  await openVoices(page);
  await radio(page, voice).click();
  await goBack(page);
  await slider(page, 'Speech rate').press('Home');
  await slider(page, 'Volume').press('ArrowLeft');
  for (const [name, text] of wordings) {
    await wording(page, name).fill(text);
  }
  await toggle(page, 'Notification sound').click();
  await toggle(page, 'Spoken alerts').click();
  await expect(toggle(page, 'Spoken alerts')).not.toBeChecked();
  await device.kill();

  page = await device.launch({ time: '09:02' });
  await openSettings(page);
  await expect(button(page, `Voice, ${voice}`)).toBeVisible();
  await expectValue(page, 'Speech rate', '0.5×');
  await expectValue(page, 'Volume', '95%');
  for (const [name, text] of wordings) {
    await expect(wording(page, name)).toHaveValue(text);
  }
  await expect(toggle(page, 'Notification sound')).not.toBeChecked();
  await expect(toggle(page, 'Spoken alerts')).not.toBeChecked();

  await toggle(page, 'Spoken alerts').click();
  await expect(toggle(page, 'Spoken alerts')).toBeChecked();
  await holdAt(page, '09:04:50');
  await expect
    .poll(() => utterances(page))
    .toEqual([
      { text: 'Maths, pens down', voice: 'Chloé', rate: 0.5, volume: 0.95 },
    ]);
});
