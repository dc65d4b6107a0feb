import { readFile } from 'node:fs/promises';

import { icons } from '../../apps/mobile/src/theme/icons';
import { pdf, png } from '../support/files';
import { fileRequest } from '../support/filing';
import { registered, seed } from '../support/seed';
import { tap } from '../support/tap';
import { expect, test } from '../support/test';
import {
  bannerOf,
  FEED,
  rowOf,
  staysInPlace,
  unreadOnServer,
  withInquiries,
} from '../support/tracking';

test('a date of birth entered at UTC+3 reads the same at UTC-8', async ({ citizen, page }) => {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Riyadh' });
  await citizen.register();
  const reference = await fileRequest(citizen, 'travelBan');
  await citizen.sees('1 January 1990');

  await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Los_Angeles' });
  await page.reload();
  expect(await page.evaluate(() => new Date(1990, 0, 1).getTimezoneOffset())).toBe(480);
  await citizen.press(new RegExp(reference));
  await citizen.sees('1 January 1990');
});

test('a long list draws few rows, and keeps its place through an update and an opened request', async ({
  citizen,
  page,
  reviewer,
  standIn,
}) => {
  const newest = await seed(standIn.url, await registered(citizen), 60, 0);
  await page.reload();
  const rows = page.locator('[aria-label^="Detainee inquiry, R-"]');
  const older = (places) => newest.replace(/\d+$/, (n) => `${Number(n) - places}`.padStart(6, '0'));
  await expect(rowOf(citizen, older(7))).toBeAttached();
  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(rowOf(citizen, older(7))).toHaveCount(0, { timeout: 1000 });
  }).toPass();

  const rowInTheMiddle = () =>
    page.evaluate(() => document.elementFromPoint(195, 400)?.closest('button')?.ariaLabel);
  await expect.poll(rowInTheMiddle).toBeTruthy();
  const opened = await rowInTheMiddle();
  await reviewer.write(older(59), 'One more thing');
  await expect(bannerOf(citizen, older(59))).toBeVisible();
  expect(await rowInTheMiddle()).toBe(opened);

  await page.mouse.click(195, 400);
  await citizen.sees(citizen.words.tracking.timeline);
  expect(await rows.count()).toBeLessThan(20);
  await citizen.goBack();
  await expect.poll(rowInTheMiddle).toContain(/R-[\d-]+/.exec(opened ?? '')?.[0]);
});

test('a submitted image has a thumbnail, opens inside the app, and is enlarged about its middle', async ({
  citizen,
  page,
}) => {
  await citizen.register('ar');
  const { files } = citizen.words;
  await fileRequest(citizen, 'detainee', [await png('order.png')]);
  await expect(citizen.button(`${files.open}: order.png`).locator('img')).toHaveJSProperty(
    'naturalWidth',
    300
  );
  await citizen.press(`${files.open}: order.png`);
  const image = page.getByRole('img', { name: 'order.png' });
  await expect.poll(() => image.boundingBox()).toMatchObject({ width: 390, height: 260 });
  await citizen.press(files.zoomIn);
  await expect.poll(() => image.boundingBox()).toMatchObject({ x: -195, width: 780, height: 520 });
  citizen.audited = true;
  await citizen.check('zoomed');
});

test('a question stands out in the list, and shows with its file on the detail and in the chat', async ({
  citizen,
  reviewer,
}) => {
  const { tracking } = citizen.words;
  const [other, reference] = await withInquiries(citizen, ['Omar Haddad', 'Samer Haddad']);
  const chipColour = (name) => citizen.text(name).evaluate((chip) => getComputedStyle(chip).color);
  await reviewer.assign(reference, 'prisons');
  expect(await chipColour('Under review')).not.toBe(await chipColour('Submitted'));

  await reviewer.move(reference, 'needsInfo', 'Which checkpoint?', [pdf('map.pdf')]);
  await expect(rowOf(citizen, reference)).toContainText(tracking.needsReply);
  await expect(rowOf(citizen, reference)).toContainText('Samer Haddad');
  await expect(rowOf(citizen, other)).toContainText('Omar Haddad');
  await expect(rowOf(citizen, other)).not.toContainText(tracking.needsReply);

  await citizen.openTab('Notifications');
  await expect(citizen.button(/^Assigned to Prisons and Detention.*Samer Haddad/)).toBeVisible();
  await citizen.press(/^The department asks a question.*Samer Haddad/);
  await expect(citizen.button('Open: map.pdf')).toBeVisible();
  await citizen.press(tracking.reply);
  await citizen.sees('Handling department: Prisons and Detention');
  await citizen.sees('Samer Haddad');
  await citizen.sees('Which checkpoint?');
  await expect(citizen.button('Open: map.pdf')).toBeVisible();
  await reviewer.write(reference, 'Or fill in this form.', [pdf('form.pdf')]);
  await expect(citizen.button('Open: form.pdf')).toBeVisible();

  await citizen.goBack();
  await reviewer.move(reference, 'underReview');
  await reviewer.move(reference, 'rejected', 'No record was found.');
  await reviewer.move(reference, 'closed');
  await citizen.sees('Closed');
  await citizen.sees('Rejected');
  await citizen.sees(/This request closed on/);
  await expect(citizen.button('Open: map.pdf')).toBeVisible();
});

test('an answer reads as a letter, whose file opens and of which a copy can be saved', async ({
  citizen,
  page,
  request,
  reviewer,
}) => {
  const { files, letter, tracking } = citizen.words;
  await citizen.register();
  const reference = await fileRequest(citizen, 'travelBan');
  const decision = pdf('decision.pdf');
  await reviewer.assign(reference, 'legalAffairs');
  await reviewer.move(reference, 'resolved', 'The ban is lifted.', [decision]);

  const answeredAt = Date.parse((await reviewer.read(reference)).updatedAt);
  const day = (days) =>
    new Date(answeredAt + days * 86_400_000).toLocaleDateString('en-GB', { dateStyle: 'long' });
  const { nameEn } = await (await request.get('/authority')).json();
  const parts = [
    nameEn,
    'Legal Affairs',
    'Layla Haddad',
    day(0),
    'The ban is lifted.',
    'decision.pdf',
    letter.next,
    day(30),
  ];
  await expect(citizen.text(tracking.answer).locator('..')).toHaveText(
    new RegExp(parts.join('.*'))
  );
  await citizen.sees('Resolved');

  async function downloadBy(button, confirmation) {
    await citizen.press(button);
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      citizen.press(confirmation),
    ]);
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }
  expect((await downloadBy('Open: decision.pdf', files.open)).bytes).toEqual(decision.buffer);
  const copy = await downloadBy(tracking.saveCopy, tracking.save);
  expect([copy.name, copy.bytes.toString('latin1', 0, 5)]).toEqual([`${reference}.pdf`, '%PDF-']);
});

/** Runs in the page: what in this part of it is green, or a tick. */
function signsOfSuccess(root, ticks) {
  const isGreen = (colour) => {
    const [red, green, blue] = colour.match(/\d+/g)?.map(Number) ?? [];
    return green > red + 5 && green > blue + 5;
  };
  return [...root.querySelectorAll('*')]
    .filter((part) => {
      const { color, backgroundColor, borderColor, fill, stroke } = getComputedStyle(part);
      const colours = [color, backgroundColor, borderColor, fill, stroke];
      return part.checkVisibility() && (colours.some(isGreen) || ticks.includes(part.textContent));
    })
    .map((part) => part.outerHTML);
}

test("a detainee's answer has no green, tick or word of success anywhere", async ({
  citizen,
  page,
  reviewer,
}) => {
  const ticks = [icons.check, icons['check-circle-outline']].map((code) =>
    String.fromCodePoint(code)
  );
  async function expectNeutral(part) {
    await expect(part).toContainText(/answer/i);
    expect(await part.evaluate(signsOfSuccess, ticks)).toEqual([]);
    expect(await part.innerText()).not.toMatch(/resolved|success/i);
  }
  const screen = () => page.getByRole('heading', { level: 1 }).locator('../../..');
  const [reference] = await withInquiries(citizen);
  await reviewer.assign(reference, 'prisons');
  await page.route('**/attachments/*', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal' } })
  );
  await reviewer.move(reference, 'resolved', 'He died in 2014.', [
    pdf('certificate.pdf'),
    await png('record.png'),
  ]);
  await expectNeutral(rowOf(citizen, reference));
  await citizen.openTab('Notifications');
  await expectNeutral(citizen.button(/^The official answer/));
  await citizen.press(/^The official answer/);
  await citizen.sees('He died in 2014.');
  await expectNeutral(screen());
  await citizen.press(/record\.png/);
  await citizen.sees(citizen.words.app.retry);
  expect(await screen().evaluate(signsOfSuccess, ticks)).toEqual([]);
  await citizen.goBack();
  await citizen.press(citizen.words.tracking.openChat);
  await citizen.sees(/^Handling department: /);
  await expectNeutral(screen());

  await reviewer.move(reference, 'closed');
  await citizen.goBack();
  await citizen.goBack();
  await citizen.openTab('Requests');
  await expect(rowOf(citizen, reference)).toHaveAccessibleName(/Answered, Closed/);
  await expectNeutral(rowOf(citizen, reference));
});

test('an answer that arrives above what is being read moves nothing, and waits to be seen', async ({
  citizen,
  page,
  reviewer,
}) => {
  const [reference] = await withInquiries(citizen);
  await reviewer.assign(reference, 'prisons');
  await tap(rowOf(citizen, reference));
  await expect.poll(() => unreadOnServer(reviewer, reference)).toBe(0);
  const reading = citizen.text('Taken at a checkpoint.');
  await page.setViewportSize({ width: 390, height: 568 });
  await page.mouse.wheel(0, 2000);
  await expect(reading).toBeInViewport();

  await staysInPlace(reading, async () => {
    await reviewer.move(reference, 'resolved', 'He was released in May.');
    await citizen.sees('1 unread update');
  });
  expect(await unreadOnServer(reviewer, reference)).toBe(1);
  await citizen.press('1 unread update');
  await expect(citizen.text('He was released in May.')).toBeInViewport();
  await expect.poll(() => unreadOnServer(reviewer, reference)).toBe(0);
});

async function rewriteFeed(page, rewrite) {
  await page.route(FEED, async (route) => {
    const json = await (await route.fetch()).json();
    rewrite(json);
    await route.fulfill({ json });
  });
}

test('a service, status or kind from a newer server shows as a plain row', async ({
  citizen,
  page,
  reviewer,
}) => {
  const { meaning, step } = citizen.words;
  await rewriteFeed(page, ({ requests, notifications }) => {
    for (const request of requests) {
      Object.assign(request, { type: 'pension', status: 'onAppeal' });
      Object.assign(request.events.at(-1), { toStatus: 'onAppeal' });
    }
    for (const notification of notifications) notification.kind = 'appointment';
  });
  const [reference] = await withInquiries(citizen);
  await reviewer.assign(reference, 'prisons');
  await reviewer.write(reference, 'Come on Sunday.');
  await expect(rowOf(citizen, reference)).toContainText('onAppeal');
  await citizen.openTab('Notifications');
  const rows = citizen.button(new RegExp(`^${step.unknown}`));
  await expect(rows).toHaveCount(2);
  await tap(rows.first());
  await citizen.sees(meaning.unknown);
  await citizen.sees('Taken at a checkpoint.');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a request of which the copy has only a summary shows no more than that', async ({
  citizen,
  page,
  reviewer,
}) => {
  const { meaning, tracking } = citizen.words;
  await rewriteFeed(page, ({ requests }) => {
    for (const request of requests) Object.assign(request, { events: [], fields: {} });
  });
  const [reference] = await withInquiries(citizen);
  await reviewer.assign(reference, 'prisons');
  await reviewer.move(reference, 'resolved', 'He was released in May.');
  await tap(rowOf(citizen, reference));
  await citizen.sees(meaning.resolved);
  for (const heading of [tracking.answer, tracking.timeline, tracking.submitted]) {
    await expect(citizen.text(heading)).toHaveCount(0);
  }
  await citizen.goBack();
  await expect(rowOf(citizen, reference)).toHaveAccessibleName(/2 unread updates/);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a screen that cannot be drawn offers Back and Retry', async ({ citizen, page, reviewer }) => {
  const { app, crash } = citizen.words;
  let broken = true;
  await rewriteFeed(page, ({ requests }) => {
    for (const { events } of broken ? requests : []) events[0].at = 'not a time';
  });
  const [reference] = await withInquiries(citizen);
  await tap(rowOf(citizen, reference));
  await citizen.sees(crash.title);
  await citizen.goBack();
  await tap(rowOf(citizen, reference));

  broken = false;
  await reviewer.assign(reference, 'prisons');
  await citizen.hears(reference);
  await citizen.press(app.retry);
  await citizen.sees('Assigned to Prisons and Detention');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a second tab says so, and offers only Retry', async ({ citizen, context }) => {
  await citizen.register();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText(citizen.words.app.otherTab).first()).toBeVisible();
  await expect(second.getByRole('button')).toHaveText([citizen.words.app.retry]);
});
