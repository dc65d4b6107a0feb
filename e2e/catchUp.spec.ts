import { fileRequest } from './support/filing';
import { expect, test } from './support/test';

const ANSWER = 'He was released in May.';

let reference = '';

test.beforeEach(async ({ citizen, page, reviewer }) => {
  await page.clock.install();
  await citizen.register();
  reference = await fileRequest(citizen, 'detainee');
  await reviewer.assign(reference, 'prisons');
  await citizen.sees(citizen.words.meaning.underReview);
});

/** Runs the page's clock on, past timeouts and gaps between tries, until `shown` is. */
const inTime = (page, shown) =>
  expect(async () => {
    await page.clock.fastForward(16_000);
    await expect(shown.first()).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 10_000 });

const troubles = {
  timeout: () => {},
  internal: (route) => route.fulfill({ status: 500, json: { code: 'internal' } }),
};

for (const [code, trouble] of Object.entries(troubles)) {
  test(`a list that met "${code}" says so, and catches up by itself`, async ({
    citizen,
    page,
    reviewer,
  }) => {
    const { app, status } = citizen.words;
    await page.goto('about:blank');
    await reviewer.move(reference, 'resolved', ANSWER);
    await page.route('**/requests', trouble);
    await page.goto('/');
    await inTime(page, citizen.button(app.retry));
    await citizen.sees(app.outOfDate);

    await page.route('**/requests', (route) => route.continue());
    await inTime(page, citizen.text(status.resolved));
    await expect(citizen.button(app.retry)).toHaveCount(0);
  });
}

test('a list that alone cannot be fetched stays marked as out of date', async ({
  citizen,
  page,
}) => {
  await page.route('**/requests', (route) => route.abort());
  await page.reload();
  await citizen.sees(/Last updated/);
  await expect(citizen.text(citizen.words.app.offline)).toHaveCount(0);
  await expect(citizen.text(/Last updated/)).toBeVisible();
});

test('an open chat that failed to catch up says so, then speaks all that it missed', async ({
  citizen,
  context,
  page,
  reviewer,
}) => {
  const { app, chat, tracking } = citizen.words;
  await citizen.press(tracking.openChat);
  await citizen.sees(chat.empty);
  await page.route('**/messages*', troubles.internal);
  await context.setOffline(true);
  await citizen.sees(app.offline);
  await reviewer.write(reference, 'Bring your ID.');
  await reviewer.write(reference, 'Come on Sunday.');
  await reviewer.move(reference, 'needsInfo', 'Which checkpoint?');
  await context.setOffline(false);
  await citizen.hears('Which checkpoint?');
  await expect(citizen.button(chat.behind)).toBeInViewport();
  citizen.audited = true;
  await citizen.check('chat-behind');

  await page.route('**/messages*', (route) => route.continue());
  await citizen.hears('Bring your ID.');
  await citizen.hears('Come on Sunday.');
  await expect(citizen.button(chat.behind)).toHaveCount(0);
});

test('an answer given during a drop is announced', async ({ citizen, context, page, reviewer }) => {
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
  await citizen.press(new RegExp(reference));
  await citizen.sees(citizen.words.tracking.timeline);
  await context.setOffline(true);
  await citizen.sees(citizen.words.app.offline);
  await reviewer.move(reference, 'resolved', ANSWER);
  await context.setOffline(false);
  await citizen.sees(ANSWER);
  await citizen.hears(reference);
});

test('a message hidden by an unsent one stays unread until it is shown', async ({
  citizen,
  context,
  page,
  reviewer,
}) => {
  const { app, chat, notifications, tracking } = citizen.words;
  await citizen.press(tracking.openChat);
  await reviewer.write(reference, 'We have your inquiry.');
  await citizen.sees('We have your inquiry.');
  // For its first moments, the list keeps returning to the top of its last entry.
  await page.waitForTimeout(1000);
  await context.setOffline(true);
  await citizen.type(chat.message, 'Any news?\n'.repeat(40));
  await citizen.press(chat.send);
  await expect(citizen.text(chat.failed)).toBeInViewport();
  await context.setOffline(false);
  await expect(citizen.text(app.offline)).toHaveCount(0);

  const before = new Date().toISOString();
  let markedRead = false;
  page.on('request', (call) => {
    markedRead ||= call.url().endsWith('/read') && call.postDataJSON().upTo >= before;
  });
  await reviewer.write(reference, 'Bring your ID.');
  await citizen.sees(notifications.message);
  citizen.audited = true;
  await citizen.check('chat-new-message');
  expect(markedRead).toBe(false);
  await citizen.press(notifications.message);
  await expect(citizen.text('Bring your ID.')).toBeInViewport();
  await expect.poll(() => markedRead).toBe(true);
});

test('a store that is slow to open shows that it is loading', async ({ citizen, page }) => {
  const loading = page.getByRole('progressbar', { name: citizen.words.app.loading });
  await page.context().route('**/*.wasm', () => {});
  await page.reload();
  await expect(loading).toBeVisible();
  await citizen.openTab('Account');
  await expect(loading).toBeVisible();
});
