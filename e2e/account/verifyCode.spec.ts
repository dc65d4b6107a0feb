import { newPhone, PASSWORD } from '../support/citizen';
import { CODE } from '../support/standIn';
import { expect, test } from '../support/test';

const MINUTE = 60_000;

test('a code can still be entered after a restart, unless the user went back', async ({
  citizen,
  page,
}) => {
  const { signIn, tracking } = citizen.words;
  await citizen.launch();
  await citizen.askToRegister();
  await citizen.sees(signIn.verifyTitle);
  await citizen.goBack();
  await page.reload();
  await citizen.askToRegister();
  await citizen.sees(signIn.verifyTitle);

  await page.reload();
  await citizen.enterCode();
  await citizen.sees(tracking.empty);
});

test('a code can be sent again after 60 seconds, which clears the old code and its error', async ({
  citizen,
  page,
  reviewer,
}) => {
  const { signIn, tracking } = citizen.words;
  await page.clock.install();
  await citizen.launch();
  await citizen.askToRegister();
  await expect(citizen.button(new RegExp(signIn.resend))).toBeDisabled();
  await citizen.enterCode('000000');
  await citizen.sees(/That code is wrong/);
  await reviewer.wait(60);
  await page.clock.fastForward(MINUTE);
  await citizen.press(signIn.resend);
  await citizen.sees(signIn.resent);
  await expect(citizen.box(signIn.code)).toHaveValue('');
  await expect(citizen.text(/That code is wrong/)).toHaveCount(0);
  await citizen.enterCode(`Your verification code: ${CODE}. Do not share it with anyone.`);
  await citizen.sees(tracking.empty);
});

test('the wait for Resend survives a clock set back an hour, and a restart', async ({
  citizen,
  page,
}) => {
  const withinAMinute = citizen.button(/^Resend code( \(([1-5]?\d|60)\))?$/);
  await page.clock.install();
  await citizen.launch();
  await citizen.askToRegister();
  await expect(withinAMinute).toBeDisabled();
  await page.clock.setSystemTime(Date.now() - 60 * MINUTE);
  await page.clock.runFor(2000);
  await expect(withinAMinute).toBeVisible();
  await page.reload();
  await expect(withinAMinute).toBeVisible();
  await page.clock.runFor(MINUTE);
  await expect(citizen.button(citizen.words.signIn.resend)).toBeEnabled();
});

test('a restart returns to the code for as long as the server would send another', async ({
  citizen,
  page,
  reviewer,
}) => {
  const { signIn } = citizen.words;
  async function reopenAfter(minutes: number) {
    await reviewer.wait(minutes * 60);
    await page.clock.fastForward(minutes * MINUTE);
    await page.reload();
  }
  await page.clock.install();
  await citizen.launch();
  await citizen.askToRegister();
  await citizen.sees(signIn.verifyTitle);
  await reopenAfter(40);
  await citizen.press(signIn.resend);
  await citizen.sees(signIn.resent);

  await reviewer.wait(30 * 60);
  await page.clock.fastForward(30 * MINUTE);
  await citizen.press(signIn.resend);
  await citizen.press(signIn.startAgain);
  await citizen.askToRegister();
  await citizen.sees(signIn.verifyTitle);
  await reopenAfter(61);
  await citizen.press(signIn.logIn);
  await citizen.sees(signIn.forgot);
});

test('a restart also returns to the code for a new number, or for a deletion', async ({
  citizen,
  page,
}) => {
  const { account, notice, signIn } = citizen.words;
  await citizen.register();
  await citizen.openTab('Account');
  await citizen.press(account.changePhone);
  await citizen.type(account.newPhone, newPhone());
  await citizen.type(account.currentPassword, PASSWORD);
  await citizen.press(signIn.sendCode);
  await citizen.sees(signIn.verifyTitle);
  await page.reload();
  await citizen.enterCode();
  await citizen.sees(notice.phoneChanged);

  await citizen.press(account.deletion);
  await citizen.press(signIn.sendCode);
  await citizen.sees(account.confirmDeletion);
  await page.reload();
  await citizen.sees(account.codeDeletes);
  await citizen.enterCode(CODE, account.deleteNow);
  await citizen.sees(notice.deleted);
});

test('a taken number offers Log in, with the number filled in', async ({ citizen }) => {
  const { account, failure, signIn } = citizen.words;
  await citizen.register();
  await citizen.openTab('Account');
  await citizen.press(account.logOut);
  await citizen.askToRegister();
  await citizen.enterCode();
  await citizen.sees(failure.phoneTaken);
  await citizen.press(signIn.logIn);
  await citizen.sees(signIn.forgot);
  await expect(citizen.box(signIn.phone)).toHaveValue(citizen.phone);
});

test("a day's lock says how long it lasts", async ({ citizen, page, request }) => {
  await citizen.launch();
  const asked = page.waitForRequest('**/auth/register');
  await citizen.askToRegister();
  const data = (await asked).postDataJSON();
  for (let codes = 0; codes < 4; codes++) {
    const { challengeId } = await (await request.post('/auth/register', { data })).json();
    for (let tries = 0; tries < 5; tries++) {
      await request.post('/auth/otp/verify', { data: { challengeId, code: '000000' } });
    }
  }
  await citizen.enterCode();
  await citizen.sees('Too many wrong codes. Try again in 24 hours.');
  await expect(citizen.button(/Resend/)).toHaveCount(0);
});

test('a number that looks mistyped is asked about first, and the citizen may insist', async ({
  citizen,
  page,
}) => {
  const { signIn } = citizen.words;
  const sentTo: string[] = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/auth/register')) sentTo.push(request.postDataJSON().phone);
  });
  await citizen.launch();
  await citizen.askToRegister('0944567891');
  await citizen.sees(signIn.isNumberRight);
  await citizen.sees(/\+1 0944567891/);
  await citizen.press(signIn.correctNumber);
  await expect(citizen.box(signIn.phone)).toBeFocused();

  await citizen.type(signIn.phone, '+963 094456789');
  await citizen.press(signIn.sendCode);
  await citizen.press(signIn.numberIsRight);
  await citizen.sees(signIn.verifyTitle);
  expect(sentTo).toEqual(['+96394456789']);
});

test('a number typed with its own code shows its own country', async ({ citizen }) => {
  const { form, signIn } = citizen.words;
  await citizen.launch();
  await citizen.press(signIn.register);
  await citizen.type(signIn.phone, '+49 0151-23456789');
  await expect(citizen.button(`${form.countryCode}: Germany`)).toBeVisible();
});

test('a code that expires after a restart can be sent again', async ({
  citizen,
  page,
  reviewer,
}) => {
  const { failure, signIn } = citizen.words;
  await citizen.launch();
  await citizen.askToRegister();
  await citizen.sees(signIn.verifyTitle);
  await page.reload();
  await reviewer.wait(301);
  await citizen.enterCode();
  await citizen.sees(failure.codeExpired);
  await expect(citizen.button(new RegExp(signIn.resend))).toBeVisible();
});
