import { pdf } from './support/files';
import { continueTo, fileRequest, fillForm, startForm, submit } from './support/filing';
import { expect, test } from './support/test';

const LONGER_THAN_THE_TIMEOUT_MS = 16_000;

test.beforeEach(async ({ citizen, page }) => {
  await page.clock.install();
  await citizen.register();
});

test('a submission whose reply never comes times out, and Retry files it once', async ({
  citizen,
  page,
}) => {
  const { app, failure, filing } = citizen.words;
  await startForm(citizen, 'detainee');
  await fillForm.detainee(citizen);
  await continueTo(citizen, 'attachments');
  await continueTo(citizen, 'review');

  let refNo = '';
  await page.route('**/requests', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    ({ refNo } = await (await route.fetch()).json());
  });
  await citizen.press(filing.submit);
  await expect.poll(() => refNo).not.toBe('');
  await page.clock.fastForward(LONGER_THAN_THE_TIMEOUT_MS);
  await citizen.sees(`${failure.timeout} ${filing.unconfirmed}`);

  await page.route('**/requests', (route) => route.continue());
  await citizen.press(app.retry);
  await citizen.sees(refNo);
  await citizen.press(filing.track);
  await citizen.goBack();
  await expect(citizen.button(/R-\d{4}/)).toHaveCount(1);
});

test('a stalled upload fails with Retry, and then goes with the request', async ({
  citizen,
  page,
  reviewer,
}) => {
  const { app, failure, files } = citizen.words;
  await startForm(citizen, 'detainee');
  await fillForm.detainee(citizen);
  await continueTo(citizen, 'attachments');
  await page.route('**/attachments', () => {}, { times: 1 });
  await Promise.all([
    page.waitForRequest('**/attachments'),
    citizen.attach('documents', [pdf('order.pdf')]),
  ]);
  await page.clock.fastForward(LONGER_THAN_THE_TIMEOUT_MS);
  await citizen.sees(failure.timeout);

  await citizen.press(`${app.retry}: order.pdf`);
  await citizen.sees(files.uploaded);
  await continueTo(citizen, 'review');
  expect((await reviewer.read(await submit(citizen))).attachments).toHaveLength(1);
});

test('a message written offline is kept, and Retry sends it once', async ({
  citizen,
  context,
  reviewer,
}) => {
  const { app, chat, files, tracking } = citizen.words;
  const reference = await fileRequest(citizen, 'detainee');
  await reviewer.assign(reference, 'prisons');
  await citizen.press(tracking.openChat);
  await citizen.type(chat.message, 'Any news?');
  await context.setOffline(true);
  await citizen.sees(app.offline);
  await citizen.press(chat.send);
  await citizen.sees(chat.failed);

  await citizen.press(files.remove);
  await citizen.sees(chat.discardBody);
  await citizen.press(app.cancel);
  await citizen.goBack();
  await citizen.sees(tracking.unsent);

  await context.setOffline(false);
  await expect(citizen.text(app.offline)).toHaveCount(0);
  await citizen.press(tracking.openChat);
  await citizen.press(app.retry);
  await citizen.sees(chat.sent);
  expect((await reviewer.read(reference)).messages).toMatchObject([{ body: 'Any news?' }]);
});

test('a request whose detail cannot be fetched shows the status that the list knows', async ({
  citizen,
  page,
  reviewer,
}) => {
  const { app, failure, meaning, status } = citizen.words;
  const reference = await fileRequest(citizen, 'detainee');
  await citizen.goBack();
  await page.goto('about:blank');
  await reviewer.assign(reference, 'prisons');
  await reviewer.move(reference, 'resolved', 'He was released in May.');

  await page.route('**/requests/*', () => {});
  await page.goto('/');
  await citizen.press(new RegExp(status.resolved));
  await citizen.sees(meaning.resolved);
  await expect(async () => {
    await page.clock.fastForward(LONGER_THAN_THE_TIMEOUT_MS);
    await expect(citizen.text(failure.timeout)).toBeVisible({ timeout: 500 });
  }).toPass();

  // The app's own tries stay stuck, so only the pressed Retry can bring the answer.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 500));
  await page.route('**/requests/*', (route) => route.continue());
  await citizen.press(app.retry);
  await page.clock.resume();
  await citizen.sees('He was released in May.');
});

test('an answer given while the app was closed can be read offline after one look at the list', async ({
  citizen,
  context,
  page,
  reviewer,
}) => {
  const reference = await fileRequest(citizen, 'detainee');
  await page.goto('about:blank');
  await reviewer.assign(reference, 'prisons');
  await reviewer.write(reference, 'Bring your ID.');
  await reviewer.move(reference, 'resolved', 'He was released in May.');

  const fetched = page.waitForEvent('requestfinished', (call) =>
    /requests\/[^/]+$/.test(call.url())
  );
  await page.goto('/');
  await fetched;
  await context.setOffline(true);
  await citizen.press(new RegExp(reference));
  await citizen.sees('He was released in May.');
  await citizen.press(new RegExp(citizen.words.tracking.openChat));
  await citizen.sees('Bring your ID.');
});
