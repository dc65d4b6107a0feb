import type { Citizen } from '../support/citizen';
import { pdf } from '../support/files';
import { continueTo, fileRequest, fillForm, startForm } from '../support/filing';
import { expect, testOverLink as test } from '../support/test';
import { sendAndOpen } from '../support/transfers';

const TIMEOUT_MS = 15_000;

const stalled = ({ words }: Citizen) => words.outbox.stalled.replace('%{seconds}', '15');

test.beforeEach(async ({ citizen, page }) => {
  await page.clock.install();
  await citizen.register();
});

async function review(citizen: Citizen, ...files: ReturnType<typeof pdf>[]) {
  await startForm(citizen, 'detainee');
  await fillForm.detainee(citizen);
  await continueTo(citizen, 'attachments');
  if (files.length > 0) await citizen.attach('documents', files);
  await continueTo(citizen, 'review');
}

test('a file goes up and down with no tap though every connection is cut', async ({
  citizen,
  link,
}) => {
  const size = 2_000_000;
  const { up, down, again } = await sendAndOpen(citizen, link, size, { cutAfterBytes: 300_000 });
  expect(down.calls.length).toBeGreaterThan(6);
  expect(up.bytes).toBeLessThan(1.25 * size);
  expect(again.calls).toEqual([]);
});

test('a submission that hangs says so, cannot be cancelled, and is filed once', async ({
  citizen,
  page,
}) => {
  const { app, filing, outbox } = citizen.words;
  await review(citizen);
  await page.route('**/requests', () => {});
  await Promise.all([page.waitForRequest('**/requests'), citizen.press(filing.submit)]);
  await citizen.sees(outbox.notFiled);
  await page.clock.fastForward(TIMEOUT_MS);
  await citizen.sees(stalled(citizen));
  await expect(citizen.button(outbox.cancel)).toHaveCount(0);

  await page.route('**/requests', (route) => route.continue());
  await citizen.press(app.retry);
  await citizen.press(filing.track);
  await citizen.goBack();
  await expect(citizen.button(/R-\d{4}/)).toHaveCount(1);
});

test('the review, the card and the list show the same stalled upload, which Cancel takes back', async ({
  citizen,
  page,
}) => {
  const { filing, outbox } = citizen.words;
  let parts = 0;
  await page.route('**/attachments', (route) => ++parts <= 2 && route.continue());
  // The first two parts are a quarter of it.
  await review(citizen, pdf('order.pdf', 320 * 1024));
  await citizen.press(filing.submit);
  await expect.poll(() => parts).toBe(4);
  await page.clock.fastForward(TIMEOUT_MS);

  citizen.audited = true;
  const places = {
    review: () => {},
    card: () => citizen.goBack(),
    list: () => citizen.openTab('Requests'),
  };
  for (const [place, go] of Object.entries(places)) {
    await go();
    await citizen.sees(outbox.notFiled);
    await citizen.sees(stalled(citizen));
    await expect(page.getByRole('progressbar', { name: outbox.sending })).toHaveAttribute(
      'aria-valuenow',
      '25'
    );
    await citizen.check(`stalled-${place}`);
  }
  await citizen.press(outbox.cancel);
  await citizen.press(outbox.stop);
  await citizen.sees(filing.draft);
});

test('a request accepted before the link dropped is filed after a restart, and announced', async ({
  citizen,
  context,
  page,
}) => {
  const { filing, outbox } = citizen.words;
  await page.route('**/attachments', () => {});
  await review(citizen, pdf('order.pdf'));
  await citizen.press(filing.submit);
  await context.setOffline(true);
  await citizen.sees(outbox.waiting);

  await page.goto('about:blank');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await context.setOffline(false);
  await page.goto('/');
  await citizen.hears('R-20');
  await expect(citizen.text(outbox.notFiled)).toHaveCount(0);
});

test('an encrypted PDF is taken, with a line about its password', async ({ citizen }) => {
  const locked = pdf('locked.pdf');
  locked.buffer.write('trailer << /Encrypt 5 0 R >>\n%%EOF', 2000);
  await review(citizen, locked);
  await citizen.sees(citizen.words.outbox.passwordProtected);
  await citizen.sees(citizen.words.files.uploaded);
});

test('a message does not start offline, and one refused by a closed request offers no Retry', async ({
  citizen,
  context,
  page,
  reviewer,
}) => {
  const { app, chat, files, outbox, tracking } = citizen.words;
  const reference = await fileRequest(citizen, 'detainee');
  await reviewer.assign(reference, 'prisons');
  await citizen.press(tracking.openChat);
  await citizen.type(chat.message, 'Any news?');
  await context.setOffline(true);
  await citizen.sees(app.offline);
  await citizen.press(chat.send);
  await citizen.sees(outbox.offline);
  await expect(citizen.box(chat.message)).toHaveValue('Any news?');

  await context.setOffline(false);
  await expect(citizen.text(app.offline)).toHaveCount(0);
  let release;
  await page.route('**/attachments', (route) => (release = () => route.continue()));
  await citizen.press(chat.attach);
  await citizen.attach('documents', [pdf('order.pdf')]);
  await citizen.press(chat.send);
  await expect(citizen.button(outbox.cancel)).toBeVisible();
  await reviewer.move(reference, 'rejected', 'Not found.');
  await reviewer.move(reference, 'closed');
  await expect.poll(() => release).toBeDefined();
  await release();

  await citizen.sees(outbox.notSent);
  for (const label of [app.retry, outbox.edit]) await expect(citizen.button(label)).toHaveCount(0);
  await citizen.press(files.remove);
  await citizen.sees(outbox.discardBody);
});
