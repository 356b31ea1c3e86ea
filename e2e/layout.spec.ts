import AxeBuilder from '@axe-core/playwright';
import { fillHall, tour } from './hall';
import { addSession, button, cards, expect, openDetail, test } from './support';

const SIZES = [
  [320, 568],
  [390, 844],
  [844, 390],
  [1180, 820],
];
const LONGEST = {
  title: 'W'.repeat(60),
  group: 'Group '.repeat(10),
  hours: 12,
  extra: 600,
};

/** Text that is cut short or runs off the side, and controls too small for a thumb. */
const faults = page =>
  page.evaluate(() =>
    [
      ...document.querySelectorAll(
        '[dir=auto], input, [role=button], [role=radio], [role=switch]',
      ),
    ]
      .filter(each => each.checkVisibility() && !each.closest('[inert]'))
      .filter(each => {
        const { left, right, width, height } = each.getBoundingClientRect();
        const isText = !each.matches('input, [role]');
        return (
          left < -0.5 ||
          right > innerWidth + 0.5 ||
          (isText
            ? each.scrollWidth > each.clientWidth + 1
            : !each.matches('[role=heading], [role=alert]') &&
              Math.min(width, height) < 47.5)
        );
      })
      .map(each => each.textContent || each.ariaLabel),
  );

/** The width of a clock's text, and the height of a digit's ink. */
const measure = clock =>
  clock.evaluate(async element => {
    await document.fonts.ready;
    const pen = document.createElement('canvas').getContext('2d');
    const { fontSize, fontFamily } = getComputedStyle(element);
    pen.font = `${fontSize} ${fontFamily}`;
    return {
      width: pen.measureText(element.textContent).width,
      height: pen.measureText('1').actualBoundingBoxAscent,
    };
  });

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing serious on any screen in the ${colorScheme} theme`, async ({
    device,
  }) => {
    const page = await device.launch({ colorScheme, permission: 'denied' });
    await fillHall(page);
    await tour(page, 'Maths P1', async screen => {
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .analyze();
      const serious = violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
      expect.soft(serious, screen).toEqual([]);
    });
  });
}

test('nothing clips with the longest clock and title, at any size', async ({
  page,
}) => {
  const session = await addSession(page, LONGEST);
  await expect(session.getByTestId('session-clock')).toHaveText('22:00:00');
  for (const [width, height] of SIZES) {
    await page.setViewportSize({ width, height });
    await tour(page, LONGEST.title, screen =>
      expect.poll(() => faults(page), `${screen} at ${width}`).toEqual([]),
    );
  }
});

test('nothing clips with text at 200%', async ({ device }) => {
  const page = await device.launch({ viewport: { width: 320, height: 568 } });
  await addSession(page, LONGEST);
  await tour(page, LONGEST.title, async screen => {
    await page.evaluate(() => {
      for (const each of document.querySelectorAll(
        '[dir=auto]:not([data-doubled]):not([role=timer] *)',
      )) {
        each.style.fontSize = `${
          2 * parseFloat(getComputedStyle(each).fontSize)
        }px`;
        each.dataset.doubled = '';
      }
    });
    expect.soft(await faults(page), screen).toEqual([]);
  });
});

test('clocks are large, and the grid has the right columns', async ({
  page,
}) => {
  await fillHall(page);
  const columns = () =>
    cards(page).evaluateAll(
      all => new Set(all.map(each => each.getBoundingClientRect().x)).size,
    );
  for (const [index, [width, height]] of SIZES.entries()) {
    await page.setViewportSize({ width, height });
    await expect.poll(columns).toBe([1, 1, 2, 3][index]);
  }
  await page.setViewportSize({ width: 390, height: 844 });
  await expect.poll(columns).toBe(1);
  expect(
    (await measure(page.getByTestId('session-clock').first())).height,
  ).toBeGreaterThanOrEqual(60);

  await openDetail(page, 'Maths P1');
  await button(page, 'Display').click();
  for (const [width, height] of SIZES.slice(2)) {
    await page.setViewportSize({ width, height });
    await expect
      .poll(
        async () =>
          (await measure(page.getByTestId('display-clock'))).width / width,
      )
      .toBeGreaterThan(0.9);
  }
});
