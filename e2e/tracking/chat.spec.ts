import { pdf } from '../support/files';
import { tap } from '../support/tap';
import { expect, test } from '../support/test';
import {
  FEED,
  holdCalls,
  keepAppFilesOffline,
  openChat,
  rowOf,
  staysInPlace,
  unreadOnServer,
  withInquiries,
} from '../support/tracking';

let reference = '';

test.beforeEach(async ({ citizen, reviewer }) => {
  [reference] = await withInquiries(citizen);
  await reviewer.assign(reference, 'prisons');
  await citizen.sees('Under review');
});

/** Scrolls half a screen at a time until a text shows, and gives the notes that went by. */
async function scrollTo(citizen, text, direction) {
  const passed = new Set();
  await citizen.page.mouse.move(195, 300);
  await expect(async () => {
    await citizen.page.mouse.wheel(0, direction === 'up' ? -320 : 320);
    for (const note of await citizen.text(/^Note \d+$/).allInnerTexts()) passed.add(note);
    await expect(citizen.text(text)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
  return passed;
}

test('93 unread messages are counted, open at the first, and are read only as they are seen', async ({
  citizen,
  reviewer,
}) => {
  const { chat } = citizen.words;
  await reviewer.writeNotes(reference, 1, 30);
  await expect(rowOf(citizen, reference)).toContainText('31');
  await openChat(citizen, reference);
  await scrollTo(citizen, 'Note 30', 'down');
  await citizen.page.mouse.wheel(0, 320);
  await expect.poll(() => unreadOnServer(reviewer, reference)).toBe(0);
  await citizen.goBack();
  await citizen.press('Open chat');
  await expect(citizen.text('Note 30')).toBeInViewport();
  await citizen.goBack();

  await reviewer.writeNotes(reference, 31, 123);
  await citizen.press('Open chat (93)');
  const prompt = citizen.button(/^\d+ unread messages$/);
  const left = parseInt(await prompt.innerText());
  await expect(citizen.text(chat.firstUnread)).toBeInViewport();
  await expect(citizen.text('Note 31')).toBeInViewport();
  await expect(citizen.text(`Note ${123 - left}`)).toBeInViewport();
  await expect(citizen.text(`Note ${125 - left}`)).not.toBeInViewport();
  await expect.poll(() => unreadOnServer(reviewer, reference)).toBe(left);

  // A reply jumps to the end, past messages that were never shown.
  await citizen.type(chat.message, 'Any news?');
  await citizen.press(chat.send);
  await expect(citizen.text(chat.sent)).toBeInViewport();
  await citizen.goBack();
  await citizen.press(`Open chat (${left})`);
  await expect(citizen.text(`Note ${124 - left}`)).toBeInViewport();
});

test('the way back to skipped messages reads only those at which it stops', async ({
  citizen,
  page,
  reviewer,
}) => {
  const { chat } = citizen.words;
  await reviewer.writeNotes(reference, 1, 40);
  await expect(rowOf(citizen, reference)).toContainText('41');
  await openChat(citizen, reference);
  const prompt = citizen.button(/^\d+ unread messages$/);
  const skipped = 41 - parseInt(await prompt.innerText());
  await citizen.type(chat.message, 'Any news?');
  await citizen.press(chat.send);
  await expect(citizen.text(chat.sent)).toBeInViewport();

  await tap(prompt);
  await expect.poll(() => unreadOnServer(reviewer, reference)).toBeLessThan(41 - skipped);
  await expect(citizen.text(`Note ${skipped}`)).toBeInViewport();
  const lastDrawn = await citizen
    .text(/^Note \d+$/)
    .evaluateAll(
      (notes, height) =>
        Math.max(
          ...notes
            .filter((note) => note.getBoundingClientRect().top < height)
            .map((note) => Number(note.textContent!.match(/\d+/)))
        ),
      page.viewportSize()!.height
    );
  await citizen.goBack();
  const left = Number((await citizen.button(/^Open chat/).innerText()).match(/\d+/));
  expect(left).toBeGreaterThanOrEqual(40 - lastDrawn);
});

test('a question that was seen in the chat alone is read', async ({ citizen, reviewer }) => {
  await reviewer.move(reference, 'needsInfo', 'Which checkpoint?');
  await reviewer.write(reference, 'Please answer soon.');
  await citizen.openTab('Notifications');
  await citizen.press(/^New message/);
  await citizen.sees('Which checkpoint?');
  await expect.poll(() => unreadOnServer(reviewer, reference)).toBe(0);
});

test('unread messages older than the newest 50 notifications are counted', async ({
  citizen,
  reviewer,
}) => {
  await reviewer.writeNotes(reference, 1, 2);
  for (let round = 0; round < 26; round++) {
    await reviewer.assign(reference, 'police');
    await reviewer.assign(reference, 'prisons');
  }
  await citizen.page.reload();
  await tap(rowOf(citizen, reference));
  await expect(citizen.button('Open chat (2)')).toBeInViewport();
});

test('arrivals never take away what is being read', async ({ citizen, page, reviewer }) => {
  await openChat(citizen, reference);
  await reviewer.write(reference, 'We have your inquiry.');
  await staysInPlace(citizen.text('We have your inquiry.'), async () => {
    const release = await holdCalls(page, FEED);
    await reviewer.writeNotes(reference, 1, 30);
    release();
    await citizen.sees(/^\d+ unread messages$/);
  });

  await scrollTo(citizen, 'Note 30', 'down');
  await page.mouse.wheel(0, 320);
  await expect.poll(() => unreadOnServer(reviewer, reference)).toBe(0);
  await scrollTo(citizen, 'Note 10', 'up');
  await staysInPlace(citizen.text('Note 10'), async () => {
    await reviewer.write(reference, 'One more thing');
    await citizen.sees('1 unread message');
  });
  expect(await unreadOnServer(reviewer, reference)).toBe(1);

  await citizen.press('1 unread message');
  await expect(citizen.text('One more thing')).toBeInViewport();
  await reviewer.write(reference, 'And another');
  await expect(citizen.text('And another')).toBeInViewport();
  await expect.poll(() => unreadOnServer(reviewer, reference)).toBe(0);
});

test('a reply stays in view when earlier messages arrive late', async ({
  citizen,
  page,
  reviewer,
}) => {
  const { chat } = citizen.words;
  await openChat(citizen, reference);
  const release = await holdCalls(page, FEED);
  await reviewer.writeNotes(reference, 1, 150);
  await citizen.type(chat.message, 'Any news?');
  await citizen.press(chat.send);
  await citizen.sees(chat.sent);

  release();
  await expect(citizen.text('Note 150')).toBeInViewport();
  await expect(citizen.text(chat.sent)).toBeInViewport();
  await citizen.sees(/^\d+ unread messages$/);
});

test('a long chat that was never opened reads whole offline, though its pulls were cut', async ({
  citizen,
  context,
  page,
  reviewer,
}) => {
  let pulls = 0;
  await page.route(FEED, (route) => (++pulls % 2 ? route.abort() : route.continue()));
  await reviewer.writeNotes(reference, 1, 130);
  await expect(rowOf(citizen, reference)).toHaveAccessibleName(/131 unread/);
  // Nothing on the screen says when the last page has been stored.
  await page.waitForTimeout(1500);

  await context.setOffline(true);
  await keepAppFilesOffline(context);
  await page.reload();
  await openChat(citizen, reference);
  await expect(citizen.text('Note 1')).toBeInViewport();
  await citizen.sees(citizen.words.app.offline);
  const passed = await scrollTo(citizen, 'Note 130', 'down');
  expect([...passed]).toEqual(
    expect.arrayContaining(Array.from({ length: 120 }, (_, index) => `Note ${index + 6}`))
  );
});

test('300 staff messages cost the app few calls, so that a reply still goes', async ({
  citizen,
  page,
  reviewer,
}) => {
  const { chat } = citizen.words;
  await openChat(citizen, reference);
  let calls = 0;
  page.on('request', () => calls++);
  const began = Date.now();
  await reviewer.writeNotes(reference, 1, 300);
  await citizen.type(chat.message, 'Any news?');
  await citizen.press(chat.send);
  await expect(citizen.text(chat.sent)).toBeInViewport();
  // A session may make ten a second.
  expect(calls).toBeLessThan(5 + (5 * (Date.now() - began)) / 1000);
});

test('a file that is too large is refused in view, before anything is sent', async ({
  citizen,
  page,
  reviewer,
}) => {
  const { chat, files } = citizen.words;
  await page.setViewportSize({ width: 360, height: 640 });
  await openChat(citizen, reference);
  await citizen.press(chat.attach);
  await expect(page.getByRole('dialog').getByRole('button', { name: files.camera })).toBeVisible();
  const small = [1, 2, 3].map((number) => pdf(`page-${number}.pdf`, 2000 + number));
  await citizen.attach('documents', [...small, pdf('large.pdf', 12 * 1024 * 1024)]);
  await expect(citizen.text(files.uploaded)).toHaveCount(3);
  await expect(citizen.text(/large\.pdf.*larger than 10 MB/)).toBeInViewport({ ratio: 1 });
  expect((await reviewer.read(reference)).messages).toEqual([]);

  await citizen.press(chat.send);
  await expect(citizen.text(chat.sent)).toBeInViewport();
  expect((await reviewer.read(reference)).messages[0]?.attachmentIds).toHaveLength(3);
});

test('the row and the detail say where a message in the outbox stands', async ({
  citizen,
  page,
  reviewer,
}) => {
  const { chat, unsent } = citizen.words;
  const release = await holdCalls(page, '**/attachments');
  await openChat(citizen, reference);
  await citizen.press(chat.attach);
  await citizen.attach('documents', [pdf('order.pdf')]);
  await citizen.sees('order.pdf');
  await citizen.press(chat.send);
  await citizen.goBack();
  await citizen.sees(unsent.waiting);
  await citizen.goBack();
  await expect(rowOf(citizen, reference)).toContainText(unsent.waiting);

  await reviewer.move(reference, 'rejected', 'No record was found.');
  await reviewer.move(reference, 'closed');
  release();
  await expect(rowOf(citizen, reference)).toContainText(unsent.refused);
});
