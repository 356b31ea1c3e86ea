import { button, expect, utterances } from './support';

export const SAMPLE = 'Paper 2, five minutes remaining';

export const openSettings = page => button(page, 'Settings').click();
export const goBack = page => button(page, 'Back').click();
export const slider = (page, name) => page.getByRole('slider', { name });
export const toggle = (page, name) => page.getByRole('switch', { name });

export async function openVoices(page) {
  await openSettings(page);
  await button(page, 'Voice').click();
}

export const expectValue = (page, name, text) =>
  expect(slider(page, name)).toHaveAttribute('aria-valuetext', text);

/** Presses Test until it speaks as expected, since a change may still be on its way to the disk. */
export const expectTestToSpeak = (page, expected) =>
  expect
    .poll(async () => {
      await button(page, 'Test').click();
      return (await utterances(page)).at(-1);
    })
    .toMatchObject(expected);
