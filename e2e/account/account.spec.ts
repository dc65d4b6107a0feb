import { PASSWORD } from '../support/citizen';
import { continueTo, fillForm, startForm } from '../support/filing';
import { enlargeText } from '../support/largeText';
import { CODE } from '../support/standIn';
import { tap } from '../support/tap';
import { expect, test } from '../support/test';

const NEW_PASSWORD = 'كلمةسرية١٢';

for (const language of ['ar', 'en'] as const) {
  test.describe(language, () => {
    test.beforeEach(async ({ citizen }) => {
      await citizen.register(language);
      citizen.audited = true;
      await citizen.openTab('Account');
    });

    test('a forgotten password is replaced with a code', async ({ citizen }) => {
      const { account, signIn, notice, tracking } = citizen.words;
      await citizen.press(account.logOut);
      await citizen.press(signIn.logIn);
      await citizen.type(signIn.password, 'a wrong guess 1');
      await citizen.type(signIn.phone, citizen.phone);
      await citizen.press(signIn.forgot);
      await citizen.sees(signIn.forgotBody);
      await expect(citizen.box(signIn.phone)).toHaveValue(citizen.phone);
      await citizen.check('forgot-password');
      await citizen.press(signIn.sendCode);
      await citizen.enterCode();
      await citizen.type(signIn.newPassword, NEW_PASSWORD);
      await citizen.type(signIn.confirmation, NEW_PASSWORD);
      await citizen.check('new-password');
      await citizen.press(signIn.savePassword);

      await citizen.sees(notice.passwordReset);
      await expect(citizen.box(signIn.phone)).toHaveValue(citizen.phone);
      await expect(citizen.box(signIn.password)).toHaveValue('');
      await citizen.type(signIn.password, 'كلمةسرية12');
      await citizen.press(signIn.logIn);
      await citizen.enterCode();
      await citizen.sees(tracking.empty);
    });

    test('changing the password needs the old one, and a wrong one loses nothing', async ({
      citizen,
    }) => {
      const { account, signIn, notice } = citizen.words;
      await citizen.press(account.changePassword);
      await citizen.type(account.currentPassword, 'not it 1');
      await citizen.type(signIn.newPassword, NEW_PASSWORD);
      await citizen.type(signIn.confirmation, NEW_PASSWORD);
      await citizen.press(signIn.savePassword);
      await citizen.sees(account.wrongPassword);
      await citizen.type(signIn.confirmation, '');
      await citizen.type(signIn.confirmation, NEW_PASSWORD);
      await citizen.sees(account.wrongPassword);
      await citizen.check('wrong-password');

      await citizen.type(account.currentPassword, PASSWORD);
      await expect(citizen.text(account.wrongPassword)).toHaveCount(0);
      await citizen.press(signIn.savePassword);
      await citizen.sees(notice.passwordChanged);

      await citizen.openTab('Help');
      await citizen.openTab('Account');
      await citizen.sees(account.profile);
      await expect(citizen.text(notice.passwordChanged)).toHaveCount(0);
    });

    test('a confirmed deletion logs out, says what is kept, and ends the account', async ({
      citizen,
    }) => {
      const { account, signIn, notice, failure } = citizen.words;
      await citizen.press(account.deletion);
      await citizen.press(signIn.sendCode);
      await citizen.sees(account.confirmDeletion);
      await citizen.enterCode(CODE, account.deleteNow);
      await citizen.sees(notice.deleted);
      await citizen.check('deleted');

      await citizen.press(signIn.logIn);
      await citizen.askToLogIn(citizen.phone);
      await citizen.sees(failure.wrongCredentials);
      await citizen.goBack();
      await citizen.sees(signIn.welcome);
      await expect(citizen.text(notice.deleted)).toHaveCount(0);
    });
  });
}

test('the same phone or password is refused, on its field', async ({ citizen }) => {
  const { account, signIn } = citizen.words;
  await citizen.register();
  await citizen.openTab('Account');
  await citizen.press(account.changePhone);
  await citizen.type(account.newPhone, citizen.phone.replace('+', '00'));
  await citizen.type(account.currentPassword, PASSWORD);
  await citizen.press(signIn.sendCode);
  await expect(citizen.box(account.newPhone)).toHaveAccessibleDescription(account.samePhone);

  await citizen.goBack();
  await citizen.press(account.changePassword);
  for (const label of [account.currentPassword, signIn.newPassword, signIn.confirmation]) {
    await citizen.type(label, PASSWORD);
  }
  await citizen.press(signIn.savePassword);
  await citizen.sees(account.samePassword);
});

test('texts are off until switched on, and the switch shows only what the server took', async ({
  citizen,
  context,
  page,
}) => {
  const { account, app, failure } = citizen.words;
  const texts = page.getByRole('switch', { name: account.textAlerts });
  await citizen.register();
  await citizen.openTab('Account');
  await context.setOffline(true);
  await citizen.sees(app.offline);
  await texts.click();
  await citizen.sees(failure.offline);
  await expect(texts).not.toBeChecked();

  await context.setOffline(false);
  const saved = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await citizen.press(app.retry);
  expect(await (await saved).json()).toMatchObject({ textAlerts: true });
  await page.reload();
  await citizen.openTab('Account');
  await expect(texts).toBeChecked();
});

test('Log out first says that an unsent request will go at the next log-in', async ({
  citizen,
  page,
}) => {
  const { account, app, filing } = citizen.words;
  await citizen.register();
  await startForm(citizen, 'detainee');
  await fillForm.detainee(citizen);
  await continueTo(citizen, 'attachments');
  await continueTo(citizen, 'review');
  await page.route('**/requests', (route) => route.abort());
  await Promise.all([page.waitForRequest('**/requests'), citizen.press(filing.submit)]);

  await page.setViewportSize({ width: 320, height: 640 });
  await enlargeText(citizen);
  await page.reload();
  await citizen.openTab('Account');
  await citizen.press(account.logOut);
  await citizen.sees(account.logOutUnsent);
  await citizen.check('log-out-unsent');
  await citizen.press(app.cancel);
  await citizen.press(account.logOut);
  await tap(page.getByRole('dialog').getByRole('button', { name: account.logOut }));

  await page.unroute('**/requests');
  await citizen.logIn();
  await citizen.sees(/R.\d{4}.\d{6}/);
});
