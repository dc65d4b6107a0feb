import { pdf } from '../support/files';
import { continueTo, fileRequest, fillForm, startForm, submit } from '../support/filing';
import { tap } from '../support/tap';
import { expect, test } from '../support/test';

test.beforeEach(({ citizen }) => citizen.register());

test('the summary leads to each wrong field, and an error clears once mended', async ({
  citizen,
}) => {
  const { app, field, form, problem } = citizen.words;
  const label = field.detainee.motherName;
  await startForm(citizen, 'detainee');
  await citizen.press(app.continue);
  await citizen.sees(form.summary);
  citizen.audited = true;
  await citizen.check('errors');

  const entry = citizen.button(`${label}: ${problem.required}`);
  await tap(entry);
  await expect(citizen.box(label)).toBeFocused();
  await citizen.type(label, 'Layla');
  await expect(entry).toHaveCount(0);

  await citizen.type(field.detainee.description, '😀'.repeat(3050));
  await citizen.sees('50 too many');
});

test('Change returns to the review, and the changed answer is what is filed', async ({
  citizen,
  reviewer,
}) => {
  const { field, filing } = citizen.words;
  const label = field.travelBan.motherName;
  await startForm(citizen, 'travelBan');
  await fillForm.travelBan(citizen);
  await continueTo(citizen, 'attachments');
  await continueTo(citizen, 'review');
  await citizen.press(`${filing.change}: ${label}`);
  await expect(citizen.box(label)).toBeFocused();
  await citizen.type(label, '<b>hi</b> =1+1');
  await citizen.press(filing.backToReview);
  await citizen.sees('<b>hi</b> =1+1');
  await citizen.press(`${filing.change}: ${label}`);
  await citizen.goBack();

  const filed = await reviewer.read(await submit(citizen));
  expect(filed.fields).toMatchObject({ fullName: 'Layla Haddad', motherName: '<b>hi</b> =1+1' });
});

test('typing after Change adds to the end of a long answer', async ({ citizen, page }) => {
  const { field, filing } = citizen.words;
  const label = field.complaint.description;
  await startForm(citizen, 'complaint');
  await fillForm.complaint(citizen);
  const story = await citizen.box(label).inputValue();
  await continueTo(citizen, 'attachments');
  await continueTo(citizen, 'review');
  await citizen.press(`${filing.change}: ${label}`);
  await expect(citizen.box(label)).toBeFocused();
  await page.keyboard.type(' More.');
  await expect(citizen.box(label)).toHaveValue(`${story} More.`);
});

test('a field that the server refused keeps its error until it is changed', async ({
  citizen,
  page,
}) => {
  const { field, filing, form, problem } = citizen.words;
  const { incidentPlace, description } = field.complaint;
  const entry = (label) => citizen.button(new RegExp(`^${label}.*${problem.required}`));
  await startForm(citizen, 'complaint');
  await fillForm.complaint(citizen);
  await continueTo(citizen, 'attachments');
  await continueTo(citizen, 'review');
  await page.route('**/requests', (route) => {
    const body = route.request().postDataJSON();
    if (!body) return route.continue();
    const fields = { ...body.fields, incidentPlace: '', description: '' };
    return route.continue({ postData: { ...body, fields } });
  });
  await citizen.press(filing.submit);
  await expect(citizen.text(problem.required)).toHaveCount(2);
  await citizen.press(form.summary);

  await citizen.type(incidentPlace, 'Homs');
  await expect(entry(incidentPlace)).toHaveCount(0);
  await expect(entry(description)).toBeVisible();
  await citizen.type(description, 'It happened at the counter.');
  await expect(citizen.text(form.summary)).toHaveCount(0);
});

test('Start over asks first, then gives an empty form', async ({ citizen }) => {
  const { field, filing, service } = citizen.words;
  await startForm(citizen, 'detainee');
  await citizen.type(field.detainee.fullName, 'Samer');
  await citizen.goBack();
  await citizen.press(`${filing.startOver}: ${service.detainee.name}`);
  await citizen.press(filing.startOver);
  await expect(citizen.box(field.detainee.fullName)).toHaveValue('');
});

test('a file sent in the chat comes back under its own name', async ({
  citizen,
  page,
  reviewer,
}) => {
  const { chat, files, tracking } = citizen.words;
  const name = 'جواز السفر (١).PDF';
  await reviewer.assign(await fileRequest(citizen, 'detainee'), 'prisons');
  await citizen.press(tracking.openChat);
  await citizen.press(chat.attach);
  await citizen.attach('documents', [pdf(name)]);
  await citizen.sees(files.uploaded);
  await citizen.press(chat.send);
  await citizen.sees(chat.sent);

  await citizen.press(`${files.open}: ${name}`);
  await citizen.sees(files.leavesApp);
  const [download] = await Promise.all([page.waitForEvent('download'), citizen.press(files.open)]);
  expect(download.suggestedFilename()).toBe(name);
});

test('after a restart the list leads back to the draft', async ({ citizen, page }) => {
  const { field, filing } = citizen.words;
  await startForm(citizen, 'detainee');
  await citizen.type(field.detainee.fullName, 'Samer');
  await citizen.goBack();
  await page.reload();
  await citizen.sees(filing.draft);
  citizen.audited = true;
  await citizen.check('list-with-draft');
  await citizen.press(new RegExp(filing.draft));
  await expect(citizen.box(field.detainee.fullName)).toHaveValue('Samer');
});

test('the review still reports a file that was refused', async ({ citizen }) => {
  await startForm(citizen, 'detainee');
  await fillForm.detainee(citizen);
  await continueTo(citizen, 'attachments');
  await citizen.attach('documents', [pdf('scan.pdf', 12 * 1024 * 1024)]);
  await continueTo(citizen, 'review');
  await citizen.sees(new RegExp(citizen.words.refusal.tooLarge));
});

test('on a small screen, the refusal of an eleventh file comes into view', async ({
  citizen,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await startForm(citizen, 'detainee');
  await fillForm.detainee(citizen);
  await continueTo(citizen, 'attachments');
  await citizen.attach(
    'documents',
    Array.from({ length: 11 }, (_, n) => pdf(`${n}.pdf`, 2000 + n))
  );
  await expect(citizen.text(citizen.words.refusal.tooMany, false)).toBeInViewport({ ratio: 1 });
});
