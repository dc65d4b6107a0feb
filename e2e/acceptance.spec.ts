import sharp from 'sharp';

import { newPhone, PASSWORD } from './support/citizen';
import { pdf, png, sidewaysPhoto } from './support/files';
import { continueTo, fileRequest, fillForm, startForm, story, submit } from './support/filing';
import { expect, test } from './support/test';
import { keepAppFilesOffline } from './support/tracking';

// A browser has no biometrics, so the prompt between the code and Home does not appear here.
test('1. registering leads to an empty list, which a restart opens again', async ({
  citizen,
  page,
}) => {
  await citizen.register();
  await expect(citizen.button(citizen.words.filing.title)).toBeVisible();
  await page.reload();
  await citizen.sees('No requests yet');
});

test('2. five wrong codes lock the challenge, even to the right code', async ({
  citizen,
  page,
}) => {
  const { failure } = citizen.words;
  await citizen.launch();
  await citizen.askToRegister();
  for (const left of ['4', '3', '2', '1']) {
    await citizen.enterCode('000000');
    await citizen.sees(failure.wrongCode.replace('%{attemptsLeft}', left));
  }
  await citizen.enterCode('000000');
  await citizen.sees(failure.codeLocked);

  const [answer] = await Promise.all([page.waitForResponse('**/otp/verify'), citizen.enterCode()]);
  expect(answer.status()).toBe(429);
  await citizen.sees(failure.codeLocked);
  await expect(citizen.button(/^Resend code/)).toBeVisible();
});

test('3. a complaint is filed with two images, upright and without EXIF', async ({
  citizen,
  reviewer,
}) => {
  const photo = await sidewaysPhoto('photo.jpg');
  expect(await sharp(photo.buffer).metadata()).toMatchObject({ width: 600, orientation: 6 });
  await citizen.register();
  const reference = await fileRequest(citizen, 'complaint', [photo, await png('scan.png')]);
  await expect(citizen.button(/^Open: /)).toHaveCount(2);
  await citizen.goBack();
  await expect(
    citizen.button(new RegExp(`${reference}, Submitted, Not yet assigned`))
  ).toBeVisible();

  const { attachments } = await reviewer.read(reference);
  const stored = attachments.find(({ fileName }) => fileName === photo.name);
  const arrived = await sharp(await reviewer.download(stored!.id)).metadata();
  expect(arrived).toMatchObject({ width: 400, height: 600 });
  expect(arrived.exif).toBeUndefined();
});

test('4. a 12 MB file is refused, and the file picked with it is kept', async ({ citizen }) => {
  await citizen.register();
  await startForm(citizen, 'detainee');
  await fillForm.detainee(citizen);
  await continueTo(citizen, 'attachments');
  await citizen.attach('documents', [pdf('large.pdf', 12 * 1024 * 1024), pdf('small.pdf')]);
  await citizen.sees(/large\.pdf.*larger than 10 MB/);
  await citizen.sees(citizen.words.files.uploaded);
  await expect(citizen.button(/^Remove: /)).toHaveAccessibleName('Remove: small.pdf');
});

test('5. a future date of birth blocks the form until it is mended', async ({ citizen }) => {
  const { app, field, problem } = citizen.words;
  await citizen.register();
  await startForm(citizen, 'travelBan');
  await fillForm.travelBan(citizen);
  const year = String(new Date().getFullYear() + 2);
  await citizen.typeDate(field.travelBan.dateOfBirth, { day: '1', month: '1', year });
  await citizen.press(app.continue);
  await citizen.sees(problem.future);
  await citizen.sees('Step 1 of 3');

  await citizen.typeDate(field.travelBan.dateOfBirth, { day: '1', month: '1', year: '1990' });
  await expect(citizen.text(problem.future)).toHaveCount(0);
  await continueTo(citizen, 'attachments');
});

test('6. an assignment arrives as a push, which opens the request', async ({
  citizen,
  reviewer,
}) => {
  await citizen.register();
  const reference = await fileRequest(citizen, 'detainee');
  await citizen.goBack();
  await reviewer.assign(reference, 'legalAffairs');
  await expect(
    citizen.button(new RegExp(`${reference}, Under review, Legal Affairs`))
  ).toBeVisible();
  await citizen.press(`Open: Update on request ${reference}`);
  await citizen.sees(citizen.words.meaning.underReview);
  await citizen.sees('Legal Affairs');
  await citizen.sees('Assigned to Legal Affairs');
});

test('7. a reply reaches the department and resumes the review', async ({ citizen, reviewer }) => {
  const { chat, meaning, tracking } = citizen.words;
  await citizen.register();
  const reference = await fileRequest(citizen, 'detainee');
  await reviewer.assign(reference, 'prisons');
  await reviewer.move(reference, 'needsInfo', 'Where was he last seen?');
  await citizen.sees('Where was he last seen?');
  await citizen.press(tracking.reply);
  await citizen.type(chat.message, 'At the <b>north</b> checkpoint.');
  await citizen.press(chat.send);
  await citizen.sees(chat.sent);
  await citizen.sees('At the <b>north</b> checkpoint.');
  expect(await reviewer.read(reference)).toMatchObject({
    status: 'underReview',
    messages: [{ body: 'At the <b>north</b> checkpoint.' }],
  });
  await citizen.goBack();
  await citizen.sees(meaning.underReview);
});

test('8. a draft outlives an offline restart, and is sent once back online', async ({
  citizen,
  context,
  page,
}) => {
  const { app, field, filing, outbox, service } = citizen.words;
  await citizen.register();
  await startForm(citizen, 'complaint');
  await context.setOffline(true);
  await fillForm.complaint(citizen);
  await citizen.sees(app.offline);

  await keepAppFilesOffline(context);
  // Nothing on the screen says when the last keystroke has been stored.
  await page.waitForTimeout(1500);
  await page.reload();

  await citizen.openTab('New');
  await citizen.press(`${filing.continueDraft}: ${service.complaint.name}`);
  await expect(citizen.box(field.complaint.description)).toHaveValue(story(citizen));
  await continueTo(citizen, 'attachments');
  await continueTo(citizen, 'review');
  await citizen.press(filing.submit);
  await citizen.sees(outbox.offline);
  await citizen.sees(app.offline);

  await context.setOffline(false);
  await expect(citizen.text(app.offline)).toHaveCount(0);
  await submit(citizen);
});

test('9. switching to Arabic translates and mirrors every tab', async ({ citizen, page }) => {
  const firstTabPosition = async () => (await page.getByRole('tab').first().boundingBox())?.x;
  await citizen.register();
  expect(await firstTabPosition()).toBe(0);
  await citizen.switchLanguage('ar');
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await expect.poll(firstTabPosition).toBeGreaterThan(page.viewportSize()!.width / 2);

  const { account, filing, help, notifications, tracking } = citizen.words;
  for (const [tab, text] of [
    ['Requests', tracking.empty],
    ['New', filing.title],
    ['Notifications', notifications.empty],
    ['Help', help.faq],
    ['Account', account.logOut],
  ] as const) {
    await citizen.openTab(tab);
    await citizen.sees(text);
  }
});

// A browser cannot block capture: the page records what the app would ask of a phone.
test('10. Request detail asks for capture to be blocked, and Help does not', async ({
  citizen,
  page,
}) => {
  const html = page.locator('html');
  await citizen.register();
  await fileRequest(citizen, 'detainee');
  await expect(html).toHaveAttribute('data-capture-blocked', 'true');
  await citizen.goBack();
  await citizen.openTab('Help');
  await expect(html).toHaveAttribute('data-capture-blocked', 'false');
});

test('11. after a phone change, only the new number logs in', async ({ citizen }) => {
  const { account, failure, notice, signIn } = citizen.words;
  const phone = newPhone();
  await citizen.register();
  await citizen.openTab('Account');
  await citizen.press(account.changePhone);
  await citizen.type(account.newPhone, phone);
  await citizen.type(account.currentPassword, PASSWORD);
  await citizen.press(signIn.sendCode);
  await citizen.enterCode();
  await citizen.sees(notice.phoneChanged);
  await citizen.press(account.logOut);

  await citizen.press(signIn.logIn);
  await citizen.askToLogIn(citizen.phone);
  await citizen.sees(failure.wrongCredentials);
  await citizen.askToLogIn(phone);
  await citizen.enterCode();
  await citizen.sees(citizen.words.tracking.empty);
});

test('12. a closed request keeps its answer and disables the chat', async ({
  citizen,
  reviewer,
}) => {
  const { chat, failure, step, tracking } = citizen.words;
  await citizen.register();
  const reference = await fileRequest(citizen, 'detainee');
  await reviewer.assign(reference, 'prisons');
  await reviewer.move(reference, 'resolved', 'He was released in May.');
  await reviewer.move(reference, 'closed');
  await citizen.sees(step.closed);
  await citizen.sees('He was released in May.');
  await citizen.press(tracking.openChat);
  await citizen.sees(failure.chatClosed);
  await expect(citizen.box(chat.message)).not.toBeEditable();
  await expect(citizen.button(chat.send)).toBeDisabled();
});
