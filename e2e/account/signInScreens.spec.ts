// Every sign-in, account and help screen, audited. SCREENSHOT_DIR keeps a picture of each.
import type { Citizen, Language } from '../support/citizen';
import { enlargeText } from '../support/largeText';
import { asRootedPhoneWithSensor } from '../support/phoneSecurity';
import { test } from '../support/test';

async function register(citizen: Citizen, language: Language) {
  await citizen.launch(language);
  const { app, signIn, tabs } = citizen.words;
  await citizen.sees(app.rooted);
  await citizen.press(app.close);
  await citizen.askToRegister(citizen.phone.slice(0, -1));
  await citizen.button(signIn.numberIsRight).waitFor();
  await citizen.check('number-question');
  await citizen.type(signIn.phone, citizen.phone);
  await citizen.press(signIn.sendCode);
  await citizen.press(tabs.Help);
  await citizen.check('help-with-code');
  await citizen.type(app.search, 'zzz');
  await citizen.check('help-no-match');
  await citizen.goBack();
  await citizen.enterCode();
  await citizen.sees(signIn.biometricsBody);
  await citizen.check('biometric-offer');
  await citizen.press(signIn.enable);
}

async function walkAccount(citizen: Citizen) {
  const { account, signIn } = citizen.words;
  await citizen.openTab('Help');
  await citizen.check('help');
  await citizen.openTab('Account');
  await citizen.sees(signIn.biometrics);
  await citizen.check('account');
  for (const row of ['profile', 'changePhone', 'changePassword', 'deletion'] as const) {
    await citizen.press(account[row]);
    await citizen.check(row);
    if (row !== 'deletion') await citizen.goBack();
  }
  await citizen.press(signIn.sendCode);
  await citizen.sees(account.codeDeletes);
  await citizen.check('confirm-deletion');
}

async function unlockByNewPassword(citizen: Citizen) {
  const { app, notice, signIn } = citizen.words;
  await citizen.page.reload();
  await citizen.button(signIn.unlock).waitFor();
  await citizen.check('unlock');
  await citizen.press(app.close);
  await citizen.press(signIn.usePassword);
  await citizen.sees(notice.usePassword);
  await citizen.check('log-in');
  await citizen.type(signIn.phone, citizen.phone);
  await citizen.press(signIn.forgot);
  await citizen.check('forgot-password');
  await citizen.press(signIn.sendCode);
  await citizen.enterCode();
  await citizen.sees(signIn.newPassword);
  await citizen.check('new-password');
}

const looks = [
  { language: 'ar', colorScheme: 'light', width: 320, large: true },
  { language: 'en', colorScheme: 'dark', width: 320, large: true },
  { language: 'ar', colorScheme: 'dark', width: 390, large: false },
  { language: 'en', colorScheme: 'light', width: 390, large: false },
] as const;

for (const { language, colorScheme, width, large } of looks) {
  test(`${language}, ${colorScheme}, ${width} wide${large ? ', 200% text' : ''}`, async ({
    citizen,
    page,
  }) => {
    test.slow();
    await page.setViewportSize({ width, height: 2 * width });
    await page.emulateMedia({ colorScheme });
    await asRootedPhoneWithSensor(page);
    citizen.audited = true;
    if (large) await enlargeText(citizen);

    await register(citizen, language);
    await walkAccount(citizen);
    await unlockByNewPassword(citizen);
  });
}
