import {
  addSession,
  button,
  card,
  expect,
  expectStatus,
  holdAt,
  openDetail,
  outwaitDoubleTap,
  start,
} from './support';

const PAPERS = [
  {
    title: 'Maths P1',
    group: 'Year 11',
    hours: 1,
    minutes: 30,
    extra: '+25%',
    room: 'Sports hall',
    details: [['Candidates', '84']],
  },
  { title: 'Biology P2', minutes: 45 },
  { title: 'French listening', minutes: 24 },
  { title: 'History', group: 'Room 4', hours: 1, extra: 12 },
  { title: 'Music theory', minutes: 15 },
  { title: 'Chemistry P1', hours: 2 },
];

/** A hall at 09:23 with a session in each state: neutral, amber, red, paused, finished and ready. */
export async function fillHall(page) {
  for (const paper of PAPERS) {
    await addSession(page, paper);
  }
  await holdAt(page, '09:03');
  for (const { title } of PAPERS.slice(0, -1)) {
    await start(card(page, title));
  }
  await outwaitDoubleTap(page);
  await holdAt(page, '09:10');
  await button(card(page, 'History'), 'Pause').click();
  await expectStatus(card(page, 'History'), 'Paused');
  await holdAt(page, '09:23:17');
  await expectStatus(card(page, 'Music theory'), 'Finished');
  await page.clock.resume();
}

/** Calls `look` on every screen, starting and ending on the Dashboard. */
export async function tour(page, title, look) {
  const press = async name => {
    await outwaitDoubleTap(page);
    await button(page, name).last().click();
  };
  await look('dashboard');
  await openDetail(page, title);
  await expect(page.getByTestId('detail-clock')).toBeVisible();
  await look('detail');
  await press('Delete');
  await look('confirm');
  await press('Cancel');
  await press('Display');
  await look('display');
  await page.keyboard.press('Escape');
  await press('Edit');
  await look('form');
  await press('Back');
  await press('Back');
  await press('Settings');
  await look('settings');
  await press('Voice');
  await look('voices');
  await press('Back');
  await press('Back');
}
