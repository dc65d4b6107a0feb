import { registered, seed } from './support/seed';
import { png } from './support/files';
import { fileRequest } from './support/filing';
import { expect, test } from './support/test';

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

test('a long list keeps its place, and draws few rows, behind an opened request', async ({
  citizen,
  page,
  standIn,
}) => {
  await seed(standIn.url, await registered(citizen), 60, 0);
  await page.reload();
  const rows = page.locator('[aria-label^="Detainee inquiry, R-"]');
  const first = await rows.first().getAttribute('aria-label');
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, 4000);
  await expect(citizen.button(first ?? '')).toHaveCount(0);

  const rowInTheMiddle = () =>
    page.evaluate(() => document.elementFromPoint(195, 400)?.closest('button')?.ariaLabel);
  await expect.poll(rowInTheMiddle).toBeTruthy();
  const opened = await rowInTheMiddle();
  await page.mouse.click(195, 400);
  await citizen.sees(citizen.words.tracking.timeline);
  expect(await rows.count()).toBeLessThan(20);
  await citizen.goBack();
  await expect.poll(rowInTheMiddle).toContain(/R-[\d-]+/.exec(opened ?? '')?.[0]);
});

test('an image opens inside the app, and is enlarged about its middle', async ({
  citizen,
  page,
}) => {
  await citizen.register('ar');
  const { files } = citizen.words;
  await fileRequest(citizen, 'detainee', [await png('order.png')]);
  await citizen.press(`${files.open}: order.png`);
  const image = page.getByRole('img', { name: 'order.png' });
  await expect.poll(() => image.boundingBox()).toMatchObject({ width: 390, height: 260 });
  await citizen.press(files.zoomIn);
  await expect.poll(() => image.boundingBox()).toMatchObject({ x: -195, width: 780, height: 520 });
  citizen.audited = true;
  await citizen.check('zoomed');
});

test('Reply shows the question, and a rejection is still named once closed', async ({
  citizen,
  reviewer,
}) => {
  const { status, tracking } = citizen.words;
  await citizen.register();
  const reference = await fileRequest(citizen, 'detainee');
  await reviewer.assign(reference, 'prisons');
  await reviewer.move(reference, 'needsInfo', 'Which checkpoint?');
  await citizen.press(tracking.reply);
  await citizen.sees('You are writing to: Prisons and Detention');
  await citizen.sees('Which checkpoint?');

  await citizen.goBack();
  await reviewer.move(reference, 'underReview');
  await reviewer.move(reference, 'rejected', 'No record was found.');
  await reviewer.move(reference, 'closed');
  await citizen.sees(status.closed);
  await citizen.sees(status.rejected);
});

test("a long chat keeps the reader's place for a new message, but not for their own", async ({
  citizen,
  context,
  page,
  reviewer,
  standIn,
}) => {
  const { app, chat, notifications, tracking } = citizen.words;
  const reference = await seed(standIn.url, await registered(citizen), 1, 70);
  await page.reload();
  await citizen.press(new RegExp(reference));
  await citizen.press(new RegExp(tracking.openChat));
  await expect(citizen.text('The last word')).toBeInViewport();

  async function scrollBackTo(text: string) {
    await page.mouse.move(195, 400);
    await expect(async () => {
      await page.mouse.wheel(0, -600);
      await expect(citizen.text(text)).toBeInViewport({ timeout: 150 });
    }).toPass({ intervals: [0] });
  }
  await scrollBackTo('Note 70');
  await reviewer.write(reference, 'One more thing');
  await citizen.sees(notifications.message);
  await expect(citizen.text('Note 70')).toBeInViewport();
  await citizen.press(notifications.message);
  await expect(citizen.text('One more thing')).toBeInViewport();
  await reviewer.write(reference, 'And another');
  await expect(citizen.text('And another')).toBeInViewport();
  await expect(citizen.button(notifications.message)).toHaveCount(0);

  await scrollBackTo('Note 70');
  await context.setOffline(true);
  await citizen.type(chat.message, 'Any news?');
  await citizen.press(chat.send);
  await expect(citizen.button(app.retry)).toBeInViewport({ ratio: 1 });
});

test('a stored page of chat follows its end when the latest page replaces it', async ({
  citizen,
  page,
  reviewer,
  standIn,
}) => {
  const { tracking } = citizen.words;
  const reference = await seed(standIn.url, await registered(citizen), 1, 70);
  async function openChat() {
    await page.goto('/');
    await citizen.press(new RegExp(reference));
    await citizen.press(new RegExp(tracking.openChat));
    await expect(citizen.text('The last word')).toBeInViewport();
    // Long enough for the page to be stored, and for the list to settle.
    await page.waitForTimeout(1000);
  }
  await openChat();
  await page.goto('about:blank');
  await reviewer.write(reference, 'One more thing');

  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/messages*', (route) => released.then(() => route.continue()));
  await openChat();
  release();
  await expect(citizen.text('One more thing')).toBeInViewport();
  await reviewer.write(reference, 'And another');
  await expect(citizen.text('And another')).toBeInViewport();
  await citizen.goBack();
  // With no count of unread messages.
  await expect(citizen.button(tracking.openChat)).toBeVisible();
});

test('a second tab says so, and offers only Retry', async ({ citizen, context }) => {
  await citizen.register();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText(citizen.words.app.otherTab).first()).toBeVisible();
  await expect(second.getByRole('button')).toHaveText([citizen.words.app.retry]);
});
