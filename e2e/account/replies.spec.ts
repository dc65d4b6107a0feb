// What the sign-in and account screens do when a reply is late or never comes.
import { newPhone, PASSWORD, type Citizen } from '../support/citizen';
import { holdReply, loseReply } from '../support/replies';
import { registered } from '../support/seed';
import { CODE } from '../support/standIn';
import { expect, test } from '../support/test';

const NEW_PASSWORD = 'another horse 2';

async function typeNewPassword(citizen: Citizen) {
  const { signIn } = citizen.words;
  await citizen.type(signIn.newPassword, NEW_PASSWORD);
  await citizen.type(signIn.confirmation, NEW_PASSWORD);
  await citizen.press(signIn.savePassword);
}

async function logInWithNewPassword(citizen: Citizen) {
  const { notice, signIn, tracking } = citizen.words;
  await citizen.sees(signIn.forgot);
  await citizen.sees(notice.tryNewPassword);
  await citizen.type(signIn.phone, citizen.phone);
  await citizen.type(signIn.password, NEW_PASSWORD);
  await citizen.press(signIn.logIn);
  await citizen.enterCode();
  await citizen.sees(tracking.empty);
}

async function openInAccount(citizen: Citizen, row: string) {
  await citizen.openTab('Account');
  await citizen.press(row);
}

test('a deletion that never arrived is not confirmed when the session later ends', async ({
  citizen,
  page,
  request,
}) => {
  const { account, failure, notice, signIn, tracking } = citizen.words;
  const token = await registered(citizen);
  await openInAccount(citizen, account.deletion);
  await citizen.press(signIn.sendCode);
  await page.route('**/auth/otp/verify', (route) => route.abort(), { times: 1 });
  await citizen.enterCode(CODE, account.deleteNow);
  await citizen.sees(failure.offline);

  await request.post('/auth/logout', { headers: { authorization: `Bearer ${token}` }, data: {} });
  await citizen.sees(notice.expired);
  await citizen.askToLogIn(citizen.phone);
  await citizen.enterCode();
  await citizen.sees(tracking.empty);
});

test('a deletion whose reply was lost is confirmed once the server says so', async ({
  citizen,
  page,
}) => {
  const { account, notice, signIn } = citizen.words;
  await citizen.register();
  await openInAccount(citizen, account.deletion);
  await citizen.press(signIn.sendCode);
  await loseReply(page, '/auth/otp/verify');
  await citizen.enterCode(CODE, account.deleteNow);
  await citizen.sees(notice.deleted);
});

test('Cancel abandons the call for a deletion code', async ({ citizen, page }) => {
  const { account, app, signIn } = citizen.words;
  await citizen.register();
  await openInAccount(citizen, account.deletion);
  const reply = await holdReply(page, '/account/deletion');
  await citizen.press(signIn.sendCode);
  await reply.reached;
  await citizen.press(app.cancel);
  await reply.release();

  await citizen.press(account.profile);
  await citizen.sees(account.since);
  await page.reload();
  await openInAccount(citizen, account.profile);
  await expect(citizen.text(account.confirmDeletion)).toHaveCount(0);
});

test('going on to Forgot password abandons the log-in beneath it', async ({ citizen, page }) => {
  const { account, signIn } = citizen.words;
  await citizen.register();
  await openInAccount(citizen, account.logOut);
  await citizen.press(signIn.logIn);
  const reply = await holdReply(page, '/auth/login');
  await citizen.askToLogIn(citizen.phone);
  await reply.reached;
  await citizen.press(signIn.forgot);
  await reply.release();
  await citizen.press(signIn.sendCode);
  await citizen.sees(/if this number has an account/);
});

test('after a lost reply to a password change, Retry says that it may have changed', async ({
  citizen,
  page,
}) => {
  const { account, app, notice, signIn } = citizen.words;
  await citizen.register();
  await openInAccount(citizen, account.changePassword);
  await citizen.type(account.currentPassword, PASSWORD);
  await loseReply(page, '/auth/password/change');
  await typeNewPassword(citizen);
  await citizen.press(app.retry);
  await citizen.sees(notice.tryNewPassword);
  await citizen.press(signIn.logIn);
  await logInWithNewPassword(citizen);
});

test('after a lost reply to a password reset, Retry leads to Log in', async ({ citizen, page }) => {
  const { account, app, signIn } = citizen.words;
  await citizen.register();
  await openInAccount(citizen, account.logOut);
  await citizen.press(signIn.logIn);
  await citizen.press(signIn.forgot);
  await citizen.type(signIn.phone, citizen.phone);
  await citizen.press(signIn.sendCode);
  await citizen.enterCode();
  await loseReply(page, '/auth/password/reset/confirm');
  await typeNewPassword(citizen);
  await citizen.press(app.retry);
  await logInWithNewPassword(citizen);
});

test('after a lost reply to a right code, Retry leads to Log in with the number', async ({
  citizen,
  page,
}) => {
  const { app, notice, signIn } = citizen.words;
  await citizen.launch();
  await citizen.askToRegister();
  await loseReply(page, '/auth/otp/verify');
  await citizen.enterCode();
  await citizen.press(app.retry);
  await citizen.sees(notice.codeUsed);
  await expect(citizen.box(signIn.phone)).toHaveValue(citizen.phone);
});

test('going Back while a change is unanswered says that it may have been made', async ({
  citizen,
  page,
}) => {
  const { account, notice, signIn } = citizen.words;
  const phone = newPhone();
  await citizen.register();
  await openInAccount(citizen, account.changePhone);
  await citizen.type(account.newPhone, phone);
  await citizen.type(account.currentPassword, PASSWORD);
  await citizen.press(signIn.sendCode);
  const verified = await holdReply(page, '/auth/otp/verify');
  await citizen.enterCode();
  await verified.reached;
  await citizen.goBack();
  await citizen.goBack();
  await citizen.sees(notice.phoneMayHaveChanged);
  await citizen.press(account.profile);
  await citizen.sees(new RegExp(phone.slice(1)));

  await citizen.goBack();
  await citizen.press(account.changePassword);
  await citizen.type(account.currentPassword, PASSWORD);
  const changed = await holdReply(page, '/auth/password/change');
  await typeNewPassword(citizen);
  await changed.reached;
  await citizen.goBack();
  await citizen.sees(notice.passwordMayHaveChanged);
});
