import { addSession, card, expect, test } from './support';

/** Inverts the first byte of SQLite's header, which follows the browser storage's own 4096 bytes. */
async function flipHeaderByte() {
  async function* files(folder) {
    for await (const entry of folder.values()) {
      yield* entry.kind === 'file' ? [entry] : files(entry);
    }
  }
  for await (const handle of files(await navigator.storage.getDirectory())) {
    const bytes = new Uint8Array(await (await handle.getFile()).arrayBuffer());
    if (bytes.length > 4096) {
      bytes[4096] = 255 - bytes[4096];
      const writer = await handle.createWritable();
      await writer.write(bytes);
      await writer.close();
    }
  }
}

test('a damaged file gets a clear message, and is whole once mended', async ({
  device,
  page,
}) => {
  await addSession(page, { title: 'Maths', hours: 1 });
  const url = page.url();
  // A page of the same origin that does not open the database.
  const path = (
    await page.locator('link[rel=icon]').getAttribute('href')
  ).slice(1);
  async function flipAndOpen() {
    const tab = await device.reopen({ path });
    await tab.evaluate(flipHeaderByte);
    await tab.goto(url);
    return tab;
  }
  await expect(
    (await flipAndOpen()).getByText('Your data could not be read'),
  ).toBeVisible();
  await expect(card(await flipAndOpen(), 'Maths')).toBeVisible();
});
