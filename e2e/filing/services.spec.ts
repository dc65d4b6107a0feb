import { defaultDepartments, services } from '../../data/contracts/src';
import { continueTo, fillForm, startForm, story, submit } from '../support/filing';
import { expect, test } from '../support/test';

test.use({ viewport: { width: 360, height: 640 } });

for (const language of ['ar', 'en'] as const) {
  test(`every card fits a small screen, with or without a draft, in ${language}`, async ({
    citizen,
    page,
  }) => {
    await citizen.register(language);
    const { app, filing, service } = citizen.words;
    async function expectAllInView(action: string) {
      for (const type of services) {
        await expect(citizen.button(`${action}: ${service[type].name}`)).toBeInViewport({
          ratio: 1,
        });
      }
    }
    await citizen.openTab('New');
    await expectAllInView(filing.start);

    for (const type of services) {
      await startForm(citizen, type);
      for (const item of service[type].atHand) await expect(citizen.text(item)).toBeInViewport();
      await expect(citizen.button(app.continue)).toBeInViewport({ ratio: 1 });
      await page.getByRole('textbox').last().fill('Begun');
      await citizen.goBack();
    }
    await expectAllInView(filing.continueDraft);
    await expectAllInView(filing.startOver);
  });
}

test('each form asks for every field of its service', async ({ citizen }) => {
  await citizen.register();
  const { choice, field } = citizen.words;
  for (const type of services) {
    await startForm(citizen, type);
    if (type === 'complaint') await citizen.choose(choice.complaint.subject.employee);
    for (const label of Object.values(field[type])) {
      await expect(citizen.text(label).or(citizen.text(citizen.optional(label)))).toBeVisible();
    }
    await citizen.goBack();
  }
});

test('a form that was backed out of reopens at the furthest step', async ({ citizen, page }) => {
  await citizen.register();
  const { field, files, filing } = citizen.words;
  await startForm(citizen, 'detainee');
  await fillForm.detainee(citizen);
  await continueTo(citizen, 'attachments');
  await continueTo(citizen, 'review');
  for (const earlier of [files.rules, field.detainee.fullName, filing.continueDraft]) {
    await citizen.goBack();
    await citizen.sees(earlier);
  }
  await page.reload();
  await citizen.press(new RegExp(`Samer Haddad.*${filing.draft}`));
  await citizen.sees(filing.whoSees);
});

test('when a draft’s department is removed, only that answer is flagged', async ({
  citizen,
  page,
  reviewer,
}) => {
  await citizen.register();
  const { field, filing, form, missing } = citizen.words;
  const label = field.complaint.departmentId;
  await startForm(citizen, 'complaint');
  await fillForm.complaint(citizen);
  await continueTo(citizen, 'attachments');
  await continueTo(citizen, 'review');

  const items = defaultDepartments.filter(({ id }) => id !== 'traffic');
  await page.route('**/departments', (route) => route.fulfill({ json: { items } }));
  await page.reload();
  await citizen.press(new RegExp(filing.draft));
  await citizen.sees(filing.noLongerOffered);
  for (const answer of ['An employee', '4471', '27 March 2024', story(citizen)]) {
    await citizen.sees(answer);
  }
  await expect(citizen.text(missing.answer)).toHaveCount(0);

  await citizen.press(`${filing.change}: ${label}`);
  await expect(citizen.button(`${label}: ${form.choose}`)).toBeInViewport({ ratio: 1 });
  await citizen.pick(label, 'Police');
  await citizen.press(filing.backToReview);
  const filed = await reviewer.read(await submit(citizen));
  expect(filed.fields).toMatchObject({ departmentId: 'police', employee: '4471' });
});
