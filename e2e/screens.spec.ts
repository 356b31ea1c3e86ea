import { fillHall } from './hall';
import {
  addSession,
  at,
  button,
  card,
  cards,
  expect,
  expectStatus,
  field,
  fillForm,
  holdAt,
  openDetail,
  outwaitDoubleTap,
  radio,
  start,
  test,
  utterances,
} from './support';

test('a double tap acts once', async ({ page }) => {
  await button(page, 'New session').click();
  await field(page, 'Title').fill('Maths');
  await field(page, 'Hours').fill('1');
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  await button(page, 'Save').dblclick({ delay: 100 });
  await expect(card(page, 'Maths')).toBeVisible();
  await button(page, 'Start').dblclick({ delay: 100 });
  await openDetail(page, 'Maths');
  await expect(page.getByTestId('detail-status')).toHaveText('Running');
  await button(page, 'Duplicate').dblclick({ delay: 100 });
  await expect(page.getByTestId('session-status')).toHaveText([
    'Running',
    'Ready',
  ]);
});

test('the form names each fault, and asks before losing what was typed', async ({
  page,
}) => {
  await button(page, 'Add a session').click();
  await field(page, 'Minutes').fill('12.5');
  await expect(page.getByText('Title is required.')).toBeVisible();
  await expect(page.getByText(/Minutes must be a whole number/)).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
  await button(page, 'Back').click();
  await page.getByTestId('confirm-cancel').click();
  await expect(field(page, 'Minutes')).toHaveValue('12.5');
  await outwaitDoubleTap(page);
  await button(page, 'Back').click();
  await page.getByTestId('confirm-accept').click();
  await expect(page.getByText('No sessions yet')).toBeVisible();
});

test('deleting all finished sessions gives the count and spares the rest', async ({
  page,
}) => {
  await fillHall(page);
  await button(page, 'Settings').click();
  await button(page, 'Delete all finished sessions').click();
  await expect(page.getByText('Delete 1 finished session?')).toBeVisible();
  await page.getByTestId('confirm-accept').click();
  await button(page, 'Back').click();
  await expect(cards(page)).toHaveCount(5);
  await expect(card(page, 'Music theory')).toHaveCount(0);
});

test('a 21st start is refused, and "Start all ready" is all or nothing', async ({
  page,
}) => {
  for (let n = 1; n <= 20; n++) {
    await addSession(page, { title: `Paper ${n}`, hours: 1 });
  }
  await button(page, 'Start all ready').click();
  await expectStatus(card(page, 'Paper 20'), 'Running');
  const last = await addSession(page, { title: 'Paper 21', hours: 1 });
  await expect(last).toBeInViewport();
  await button(page, 'Start all ready').click();
  await expect(page.getByText('Finish a session first')).toBeVisible();
  await expectStatus(last, 'Ready');
});

test('a changed device clock moves the time left, and a toast says by how much', async ({
  page,
}) => {
  const session = await addSession(page, { title: 'Maths', hours: 1 });
  await holdAt(page, '09:10');
  await start(session);
  await page.clock.runFor(2000);
  await page.clock.setSystemTime(at('09:20:02'));
  await page.clock.runFor(1000);
  await expect(page.getByText('Device time changed')).toBeVisible();
  await expect(page.getByText(/forward by 10 minutes/)).toBeVisible();
  await expect(session.getByTestId('session-clock')).toHaveText('00:49:57');
});

test('a cut in extra time that would end the session asks first', async ({
  page,
}) => {
  const session = await addSession(page, {
    title: 'Maths',
    minutes: 20,
    extra: '+50%',
  });
  await holdAt(page, '09:10');
  await start(session);
  await holdAt(page, '09:32');
  await openDetail(page, 'Maths');
  await radio(page, 'None').click();
  await page.getByTestId('confirm-cancel').click();
  await expect(page.getByTestId('detail-clock')).toHaveText('00:08:00');
  await radio(page, 'None').click();
  await page.getByTestId('confirm-accept').click();
  await expect(page.getByTestId('detail-status')).toHaveText('Finished');
  await expect(page.getByTestId('milestone-end')).toHaveText('Skipped');
});

test('custom minutes wait for Apply, and finishing early asks first', async ({
  page,
}) => {
  await start(await addSession(page, { title: 'Maths', hours: 1 }));
  await openDetail(page, 'Maths');
  await radio(page, 'Custom').click();
  await field(page, 'Extra minutes').pressSequentially('15');
  await expect(page.getByTestId('effective-duration')).toHaveText('1h00');
  await button(page, 'Apply').click();
  await expect(page.getByTestId('effective-duration')).toHaveText('1h15');
  await button(page, 'Finish early').click();
  await expect(page.getByTestId('detail-status')).toHaveText('Running');
  await page.getByTestId('confirm-accept').click();
  await expect(page.getByTestId('detail-status')).toHaveText('Finished');
});

test('an alert that is switched off is marked, and is never the next one', async ({
  page,
}) => {
  await button(page, 'New session').click();
  await fillForm(page, { title: 'Maths', hours: 1 });
  await page.getByRole('switch', { name: '30 minutes left' }).click();
  await button(page, 'Save').click();
  await expect(card(page, 'Maths')).toContainText('Next: 5 minutes left');
  await openDetail(page, 'Maths');
  await expect(page.getByTestId('milestone-m30')).toHaveText('Off · Pending');
});

test('a failed save says so and keeps what was typed', async ({ page }) => {
  await button(page, 'New session').click();
  await fillForm(page, { title: 'Maths', hours: 1 });
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      if (message.payload.sql === 'commit') {
        Worker.prototype.postMessage = postMessage;
        throw new Error('The disk is full.');
      }
      postMessage.call(this, message);
    };
  });
  await button(page, 'Save').click();
  await expect(page.getByText('The session was not saved')).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('Maths');
  await outwaitDoubleTap(page);
  await button(page, 'Save').click();
  await expect(cards(page)).toHaveCount(1);
});

test('a reopened page asks for the tap that a browser needs before it speaks', async ({
  page,
}) => {
  await start(await addSession(page, { title: 'Maths', hours: 1 }));
  await page.addInitScript(() => {
    const activation = { hasBeenActive: false };
    addEventListener('pointerdown', () => (activation.hasBeenActive = true));
    Object.defineProperty(navigator, 'userActivation', { value: activation });
  });
  await page.reload();
  await page.getByText('Spoken alerts are waiting').click();
  await expect(page.getByText('Spoken alerts are waiting')).toBeHidden();
});

test('a browser with no speech at all says so on Test', async ({ page }) => {
  await page.addInitScript(() => {
    delete window.speechSynthesis;
    delete window.SpeechSynthesisUtterance;
  });
  await page.reload();
  await button(page, 'Settings').click();
  await button(page, 'Test').click();
  await expect(page.getByText(/has no speech engine/)).toBeVisible();
});

test('a slider whose drag is interrupted saves the value that it shows', async ({
  page,
}) => {
  await button(page, 'Settings').click();
  const slider = page.getByRole('slider', { name: 'Speech rate' });
  const { x, y, width } = await slider.boundingBox();
  await page.mouse.move(x + width / 2, y + 24);
  await page.mouse.down();
  await page.mouse.move(x + 2, y + 24, { steps: 4 });
  await expect(slider).toHaveAttribute('aria-valuenow', '0.5');
  await page.evaluate(() => window.dispatchEvent(new FocusEvent('blur')));
  await page.mouse.up();
  await expect
    .poll(async () => {
      await button(page, 'Test').click();
      return (await utterances(page)).at(-1)?.rate;
    })
    .toBe(0.5);
});
