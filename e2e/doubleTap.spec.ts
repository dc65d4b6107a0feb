import type { Locator } from '@playwright/test';

import { pdf } from './support/files';
import { continueTo, fillForm, startForm } from './support/filing';
import { aimAt } from './support/tap';
import { expect, test } from './support/test';

test.use({ hasTouch: true });

const BETWEEN_TAPS_MS = 175;
const FINGER_RESTS_MS = 200;

/** Taps where each control is now. The taps carry their own times, however slow the machine is. */
async function tapQuickly(first: Locator, ...others: Locator[]) {
  const page = first.page();
  const spots = [];
  for (const control of [first, ...others]) spots.push(await aimAt(control));
  await page.waitForTimeout(1000);
  const devTools = await page.context().newCDPSession(page);
  const start = Date.now();
  for (const [index, spot] of spots.entries()) {
    const downAt = start + index * (FINGER_RESTS_MS + BETWEEN_TAPS_MS);
    const touch = (type, touchPoints, at) =>
      devTools.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: at / 1000 });
    await touch('touchStart', [spot], downAt);
    await page.waitForTimeout(FINGER_RESTS_MS);
    await touch('touchEnd', [], downAt + FINGER_RESTS_MS);
    await page.waitForTimeout(BETWEEN_TAPS_MS);
  }
  // Or the test's next press could count as one more of these.
  await page.waitForTimeout(1000);
}

const tapTwice = (control: Locator) => tapQuickly(control, control);

test('each quick tap on Next turns a slide', async ({ citizen, page }) => {
  await page.goto('/');
  await citizen.press('English');
  await tapTwice(citizen.button(citizen.words.signIn.next));
  await citizen.sees(/3 of \d/);
});

test.describe('in a form', () => {
  test.beforeEach(({ citizen }) => citizen.register());

  test('two taps on Continue skip no step, and on Back to review file nothing', async ({
    citizen,
  }) => {
    const { app, field, files, filing } = citizen.words;
    const change = `${filing.change}: ${field.detainee.motherName}`;
    await startForm(citizen, 'detainee');
    await fillForm.detainee(citizen);
    await tapTwice(citizen.button(app.continue));
    await citizen.sees(files.rules);

    await continueTo(citizen, 'review');
    await citizen.press(change);
    await tapTwice(citizen.button(filing.backToReview));
    await expect(citizen.button(change)).toBeVisible();
  });

  test('two taps on Start over leave its question open, on every card', async ({
    citizen,
    page,
  }) => {
    const { field, filing, service } = citizen.words;
    for (const [type, label] of [
      ['complaint', field.complaint.incidentPlace],
      ['travelBan', field.travelBan.motherName],
      ['detainee', field.detainee.motherName],
    ] as const) {
      await startForm(citizen, type);
      await citizen.type(label, 'Kept');
      await citizen.goBack();
      await tapTwice(citizen.button(`${filing.startOver}: ${service[type].name}`));
      await citizen.sees(filing.startOverBody);
      await page.touchscreen.tap(5, 5);
      await expect(citizen.text(filing.startOverBody)).toHaveCount(0);
    }
  });

  test('two taps on Remove take one file', async ({ citizen }) => {
    const { files } = citizen.words;
    await startForm(citizen, 'detainee');
    await fillForm.detainee(citizen);
    await continueTo(citizen, 'attachments');
    await citizen.attach('documents', [pdf('a.pdf', 2000), pdf('b.pdf', 3000)]);
    await expect(citizen.text(files.uploaded)).toHaveCount(2);
    await tapTwice(citizen.button(`${files.remove}: a.pdf`));
    await expect(citizen.text(/^[ab]\.pdf$/)).toHaveText(['b.pdf']);
  });

  test('two taps on a picker choose nothing', async ({ citizen }) => {
    const { app, field, form } = citizen.words;
    await startForm(citizen, 'complaint');
    await tapTwice(citizen.button(`${field.complaint.departmentId}: ${form.choose}`));
    await expect(citizen.box(app.search)).toBeVisible();
  });

  test('a quick tap elsewhere, and a quick key, both count', async ({ citizen, page }) => {
    const { child, parent } = citizen.words.choice.detainee.relationship;
    const radio = (name: string) => page.getByRole('radio', { name });
    await startForm(citizen, 'detainee');
    await tapQuickly(radio(child), radio(parent));
    await expect(radio(parent)).toBeChecked();

    await radio(parent).press('Enter');
    await radio(child).press('Enter');
    await expect(radio(child)).toBeChecked();
  });
});
