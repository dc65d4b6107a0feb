import { continueTo, fillForm, startForm } from './support/filing';
import { expect, test } from './support/test';

test.beforeEach(({ citizen }) => citizen.register());

test('focus and speech follow a request from its form to its chat', async ({
  citizen,
  page,
  reviewer,
}) => {
  const { chat, filing, service, tabs, tracking } = citizen.words;
  const isAt = (name: string) =>
    expect(page.getByRole('heading', { level: 1, name })).toBeFocused();
  await isAt(tabs.Requests);
  await startForm(citizen, 'detainee');
  await fillForm.detainee(citizen);
  await continueTo(citizen, 'attachments');
  await isAt(service.detainee.name);
  await continueTo(citizen, 'review');
  await citizen.press(filing.submit);
  await isAt(filing.received);
  const reference = await citizen.text(/^R-\d{4}-\d{6}/).innerText();
  await citizen.hears(reference);

  await citizen.press(filing.track);
  await isAt(service.detainee.name);
  await reviewer.assign(reference, 'prisons');
  await citizen.press(tracking.openChat);
  await citizen.type(chat.message, 'Any news?');
  await citizen.press(chat.send);
  await citizen.hears(chat.sent);
  await expect(citizen.box(chat.message)).toBeFocused();
  await reviewer.write(reference, 'We are searching.');
  await citizen.hears('We are searching.');
  await citizen.goBack();
  await isAt(service.detainee.name);
});

test('a form can be worked by keyboard, and each box speaks its hint and error', async ({
  citizen,
  page,
}) => {
  const { app, choice, field, filing, form, hint, problem, service } = citizen.words;
  await startForm(citizen, 'complaint');
  const radio = page.getByRole('radio', { name: choice.complaint.subject.employee });
  await radio.press('Space');
  await expect(radio).toBeChecked();

  await citizen.button(`${field.complaint.departmentId}: ${form.choose}`).press('Enter');
  await citizen.type(app.search, 'traffic');
  await citizen.hears('Matches: 1');
  await citizen.button('Traffic').press('Enter');
  await expect(citizen.button(`${field.complaint.departmentId}: Traffic`)).toBeFocused();

  await citizen.press(app.continue);
  await expect(citizen.box(field.complaint.description)).toHaveAccessibleDescription(
    `${hint.complaint.description} ${problem.required}`
  );

  await citizen.goBack();
  await citizen.press(`${filing.startOver}: ${service.complaint.name}`);
  await expect(page.getByRole('dialog', { name: filing.startOver })).toBeVisible();
  await expect(citizen.text(filing.startOverBody)).toBeFocused();
  citizen.audited = true;
  await citizen.check('dialog');
});
