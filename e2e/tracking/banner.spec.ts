import { continueTo, fillForm, startForm } from '../support/filing';
import { INQUIRY } from '../support/seed';
import { tap } from '../support/tap';
import { expect, test } from '../support/test';
import {
  bannerOf,
  holdCalls,
  registerToFile,
  rowOf,
  staysInPlace,
  withInquiries,
} from '../support/tracking';

test('the banner lies over the screen, stays off its own request, and leads to the news', async ({
  citizen,
  reviewer,
}) => {
  const [other, reference] = await withInquiries(citizen, ['Omar Haddad', 'Samer Haddad']);
  await tap(rowOf(citizen, other));
  await reviewer.assign(other, 'prisons');
  await citizen.sees('Assigned to Prisons and Detention');
  await citizen.hears(other);
  await expect(bannerOf(citizen, other)).toHaveCount(0);

  await staysInPlace(citizen.text(citizen.words.tracking.timeline), async () => {
    await reviewer.assign(reference, 'prisons');
    await expect(bannerOf(citizen, reference)).toBeVisible();
  });
  await citizen.goBack();
  await citizen.press(citizen.words.app.close);
  await reviewer.write(reference, 'Come on Sunday.');
  await tap(bannerOf(citizen, reference));
  await expect(citizen.text('Come on Sunday.')).toBeInViewport();
  await expect(bannerOf(citizen, reference)).toHaveCount(0);
});

async function submitInquiry(citizen) {
  await startForm(citizen, 'detainee');
  await fillForm.detainee(citizen);
  await continueTo(citizen, 'attachments');
  await continueTo(citizen, 'review');
  await citizen.press(citizen.words.filing.submit);
}

test('a request refused behind another screen is announced there', async ({ citizen, page }) => {
  const { failure, notifications } = citizen.words;
  const banner = citizen.button(`Open: ${notifications.refused}`);
  const fileElsewhere = await registerToFile(citizen);
  const release = await holdCalls(page, '**/requests');
  await submitInquiry(citizen);
  await citizen.goBack();
  await citizen.openTab('Requests');
  for (let open = 0; open < 5; open++) await fileElsewhere('detainee', INQUIRY);
  await citizen.openTab('Help');
  release();
  await citizen.hears(notifications.refused);
  await tap(banner);
  await citizen.sees(failure.openLimit);
  await citizen.goBack();
  await expect(banner).toHaveCount(0);
});

test('a request filed behind another screen is announced there, and its confirmation asks about texts once', async ({
  citizen,
  page,
}) => {
  const { account, filing, offers, tracking } = citizen.words;
  const banner = citizen.button(/^Open: Your request is filed\s+R-\d{4}-\d{6}/);
  await citizen.register();
  const release = await holdCalls(page, '**/requests');
  await submitInquiry(citizen);
  await citizen.goBack();
  await citizen.openTab('Help');
  release();
  await citizen.hears('Your request is filed');
  await tap(banner);
  await citizen.sees(filing.received);
  await expect(banner).toHaveCount(0);
  await citizen.sees(/^Update on request\sR-/);
  await expect(citizen.button(tracking.saveCopy)).toBeVisible();
  await citizen.press(offers.yes);
  await citizen.sees(offers.textsOn);
  await citizen.press(filing.track);
  await citizen.goBack();
  await citizen.openTab('Account');
  await expect(page.getByRole('switch', { name: account.textAlerts })).toBeChecked();

  await submitInquiry(citizen);
  await citizen.sees(filing.received);
  await expect(banner).toHaveCount(0);
  await expect(citizen.text(offers.textTitle)).toHaveCount(0);
});
