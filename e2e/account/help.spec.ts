import { defaultContent } from '../../data/contracts/src';
import { expect, test } from '../support/test';

const question = (id: string) => defaultContent.faq.find((item) => item.id === id)!;

test('Help is whole and searchable on a first launch with no connection', async ({
  citizen,
  page,
}) => {
  await page.route(/\/(authority|departments|faq|tutorials|health)$/, (route) => route.abort());
  await citizen.launch('ar');
  const { app, help, tabs } = citizen.words;
  await citizen.press(tabs.Help);
  const questions = page.getByRole('button', { expanded: false });
  await expect(citizen.button(question('lostSim').questionAr)).toBeVisible();

  await citizen.type(app.search, 'reset password');
  await expect(questions.first()).toHaveAccessibleName(question('forgotPassword').questionAr);
  await citizen.type(app.search, 'زرافة');
  await citizen.sees(help.noMatches);
  await expect(citizen.text(help.contact)).toHaveCount(0);
});

test('Welcome, Log in and Verify each lead to Help and to the other language', async ({
  citizen,
}) => {
  const { signIn, tabs, tracking } = citizen.words;
  async function visitHelpAndArabic() {
    await citizen.press('العربية');
    await citizen.press('المساعدة');
    await citizen.sees(question('code').questionAr);
    await citizen.press('رجوع');
    await citizen.press('English');
  }
  await citizen.launch();
  await citizen.sees(defaultContent.authority.nameEn);
  await visitHelpAndArabic();
  await citizen.press(signIn.logIn);
  await visitHelpAndArabic();
  await citizen.goBack();
  await citizen.askToRegister();
  await citizen.sees(signIn.verifyTitle);
  await visitHelpAndArabic();

  await citizen.press(tabs.Help);
  await citizen.sees(/Never give a code to anyone/);
  await citizen.goBack();
  await citizen.enterCode();
  await citizen.sees(tracking.empty);
});
