// Photographs every screen into build/screenshots, and copies the README's into docs/images.
import { cp } from 'node:fs/promises';
import { fillHall, tour } from '../hall';
import { test } from '../support';

const SIZES = [
  [320, 568],
  [390, 844],
  [844, 390],
  [1180, 820],
];
const FOR_README = [
  'light-1180-dashboard',
  'dark-390-detail',
  'light-390-settings',
];

for (const colorScheme of ['light', 'dark']) {
  test(`screenshots in the ${colorScheme} theme`, async ({ device }) => {
    const page = await device.launch({ colorScheme });
    await fillHall(page);
    for (const [width, height] of SIZES) {
      await page.setViewportSize({ width, height });
      await page.getByTestId('session-card').first().scrollIntoViewIfNeeded();
      await tour(page, 'Maths P1', async screen => {
        const name = `${colorScheme}-${width}-${screen}`;
        const path = `build/screenshots/${name}.png`;
        await page.screenshot({ path });
        if (FOR_README.includes(name)) {
          await cp(path, `docs/images/${name}.png`);
        }
      });
    }
  });
}
