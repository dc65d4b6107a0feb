import { Citizen } from '../support/citizen';
import { fileRequest } from '../support/filing';
import { tap } from '../support/tap';
import { expect, test } from '../support/test';
import { FEED, holdCalls, openChat, rowOf, staysInPlace, withInquiries } from '../support/tracking';

const ANSWER = 'He was released in May.';

let reference = '';

test.beforeEach(async ({ citizen, page, reviewer }) => {
  await page.clock.install();
  [reference] = await withInquiries(citizen);
  await reviewer.assign(reference, 'prisons');
  await citizen.sees('Under review');
});

/** Runs the page's clock on, past timeouts and gaps between tries, until `shown` is. */
const inTime = (page, shown) =>
  expect(async () => {
    await page.clock.fastForward(16_000);
    await expect(shown.first()).toBeVisible({ timeout: 1500 });
  }).toPass({ timeout: 30_000 });

const troubles = {
  timeout: () => {},
  internal: (route) => route.fulfill({ status: 500, json: { code: 'internal' } }),
  cut: (route) => route.abort(),
};

for (const [name, trouble] of Object.entries(troubles)) {
  test(`a list whose pull after a push met "${name}" says so, and catches up by itself`, async ({
    citizen,
    page,
    reviewer,
  }) => {
    await page.route(FEED, trouble);
    await staysInPlace(rowOf(citizen, reference), async () => {
      await reviewer.move(reference, 'resolved', ANSWER);
      await inTime(page, citizen.button(citizen.words.app.retry));
    });
    await citizen.sees(/^Last updated/);

    await page.route(FEED, (route) => route.continue());
    await inTime(page, citizen.text('Answered'));
    await expect(citizen.text(/^Last updated/)).toHaveCount(0);
  });
}

test('every tracking screen says that it is offline in the same way, and nothing on it moves', async ({
  citizen,
  context,
  page,
  reviewer,
}) => {
  const { app, tracking } = citizen.words;
  async function dropLinkWhileReading(text) {
    await staysInPlace(citizen.text(text), async () => {
      await context.setOffline(true);
      await expect(citizen.button(app.retry)).toBeInViewport({ ratio: 1 });
    });
    await expect(citizen.text(app.offline)).toHaveCount(1);
    await expect(citizen.text(/^Last updated/)).toBeInViewport();
    await context.setOffline(false);
    await expect(citizen.text(/^Last updated/)).toHaveCount(0);
  }
  await reviewer.write(reference, 'Bring your ID.');
  await dropLinkWhileReading('Samer Haddad');
  await citizen.openTab('Notifications');
  await dropLinkWhileReading('New message');
  await citizen.press(/^Assigned to/);
  await dropLinkWhileReading(tracking.timeline);
  await citizen.press(/^Open chat/);
  await dropLinkWhileReading('Bring your ID.');
});

test('an open chat that failed to catch up says so, then speaks all that it missed', async ({
  citizen,
  page,
  reviewer,
}) => {
  const { app, chat, sync } = citizen.words;
  await openChat(citizen, reference);
  await citizen.sees(chat.empty);
  await page.route(FEED, troubles.internal);
  await reviewer.write(reference, 'Bring your ID.');
  await reviewer.write(reference, 'Come on Sunday.');
  await reviewer.move(reference, 'needsInfo', 'Which checkpoint?');
  await expect(citizen.text(sync.failed)).toBeInViewport();

  const release = await holdCalls(page, FEED);
  await citizen.press(app.retry);
  await citizen.sees(sync.updating);
  release();
  await Promise.all(
    ['Bring your ID.', 'Come on Sunday.', 'Which checkpoint?'].map((text) => citizen.hears(text))
  );
  await expect(citizen.text(/^Last updated/)).toHaveCount(0);
});

test('an old question is never shown as the current one while the new one loads', async ({
  citizen,
  page,
  reviewer,
}) => {
  const { meaning, sync, tracking } = citizen.words;
  const question = citizen.text(tracking.question).locator('..');
  await tap(rowOf(citizen, reference));
  await reviewer.move(reference, 'needsInfo', 'Which checkpoint?');
  await expect(question).toContainText('Which checkpoint?');
  await reviewer.move(reference, 'underReview');
  await citizen.sees(meaning.underReview);

  const release = await holdCalls(page, FEED);
  await reviewer.move(reference, 'needsInfo', 'Which year?');
  await citizen.sees(sync.updating);
  await expect(question).toHaveCount(0);
  release();
  await expect(question).toContainText('Which year?');
});

test('a second phone claims no emptiness while it loads, then follows the first', async ({
  baseURL,
  browser,
  citizen,
}) => {
  const { notifications, sync, tracking } = citizen.words;
  const second = new Citizen(await browser.newPage({ baseURL }));
  const release = await holdCalls(second.page, FEED);
  await second.launch();
  await second.press(second.words.signIn.logIn);
  await second.askToLogIn(citizen.phone);
  await second.enterCode();
  await second.sees(sync.never);
  await expect(second.text(tracking.empty)).toHaveCount(0);
  await second.openTab('Notifications');
  await second.sees(sync.never);
  await expect(second.text(notifications.empty)).toHaveCount(0);

  release();
  const tab = second.page.getByRole('tab', { name: 'Notifications' });
  await expect(tab).toHaveAccessibleName('Notifications, 1 unread update');
  await second.sees(notifications.unread);
  await tap(rowOf(citizen, reference));
  await expect(tab).toHaveAccessibleName('Notifications');
  await expect(second.text(notifications.unread)).toHaveCount(0);

  await second.openTab('Requests');
  await citizen.goBack();
  await expect(rowOf(second, await fileRequest(citizen, 'detainee'))).toBeVisible();
  await second.page.close();
});

test('an answer given during a drop is announced', async ({ citizen, context, page, reviewer }) => {
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
  await tap(rowOf(citizen, reference));
  await citizen.sees(citizen.words.tracking.timeline);
  await context.setOffline(true);
  await citizen.sees(citizen.words.app.offline);
  await reviewer.move(reference, 'resolved', ANSWER);
  await context.setOffline(false);
  await citizen.sees(ANSWER);
  await citizen.hears(reference);
});

test('a store that is slow to open shows that it is loading', async ({ citizen, page }) => {
  const loading = page.getByRole('progressbar', { name: citizen.words.app.loading });
  await page.context().route('**/*.wasm', () => {});
  await page.reload();
  await expect(loading).toBeVisible();
  await citizen.openTab('Account');
  await expect(loading).toBeVisible();
});
