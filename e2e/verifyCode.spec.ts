import { expect, test } from './support/test';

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

test('a code can be sent again after 60 seconds', async ({ citizen, page, reviewer }) => {
  const { signIn, tracking } = citizen.words;
  await page.clock.install();
  await citizen.launch();
  await citizen.askToRegister();
  await expect(citizen.button(new RegExp(signIn.resend))).toBeDisabled();
  await Promise.all([page.clock.fastForward(60_000), reviewer.wait(60)]);
  await citizen.press(signIn.resend);
  await citizen.sees(signIn.resent);
  await citizen.enterCode();
  await citizen.sees(tracking.empty);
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
