import { PASSWORD } from './support/citizen';
import { expect, test } from './support/test';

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
      await citizen.press(signIn.forgot);
      await citizen.type(signIn.phone, citizen.phone);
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
      await citizen.type(signIn.password, NEW_PASSWORD);
      await citizen.press(signIn.logIn);
      await citizen.enterCode();
      await citizen.sees(tracking.empty);
    });

    test('changing the password needs the old one, and a wrong one loses nothing', async ({
      citizen,
    }) => {
      const { account, signIn } = citizen.words;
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
      await citizen.sees(account.passwordChanged);
    });

    test('a confirmed deletion logs out, says what is kept, and ends the account', async ({
      citizen,
    }) => {
      const { account, signIn, notice, failure } = citizen.words;
      await citizen.press(account.deletion);
      await citizen.press(signIn.sendCode);
      await citizen.enterCode();
      await citizen.sees(notice.deleted);
      await citizen.check('deleted');

      await citizen.press(signIn.logIn);
      await citizen.askToLogIn(citizen.phone);
      await citizen.sees(failure.wrongCredentials);
    });
  });
}
