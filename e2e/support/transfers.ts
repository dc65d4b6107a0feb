import { randomFillSync } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';

import type { Citizen } from './citizen';
import { pdf } from './files';
import { continueTo, fillForm, startForm, submit } from './filing';
import type { Conditions, Link } from './link';
import { expect, test } from './test';

/** Files a PDF, and opens it as another phone would, with each transfer over the spoiled link. */
export async function sendAndOpen(
  citizen: Citizen,
  link: Link,
  sizeBytes: number,
  conditions: Conditions
) {
  const { page } = citizen;
  const { account, files, signIn } = citizen.words;
  const bytes = randomFillSync(pdf('scan.pdf', sizeBytes).buffer, 16);
  // On disk, as on a phone. Given bytes, Playwright spends seconds decoding them in the page.
  const path = test.info().outputPath('scan.pdf');
  await writeFile(path, bytes);

  async function overSpoiledLink(transfer: () => Promise<unknown>) {
    link.conditions = conditions;
    const measured = await link.measure(transfer);
    link.conditions = {};
    return measured;
  }

  await startForm(citizen, 'detainee');
  await fillForm.detainee(citizen);
  await continueTo(citizen, 'attachments');
  const up = await overSpoiledLink(async () => {
    await citizen.attach('documents', [path]);
    await citizen.text(files.uploaded).waitFor({ timeout: 0 });
  });
  await continueTo(citizen, 'review');
  const reference = await submit(citizen);

  await citizen.goBack();
  await citizen.openTab('Account');
  await citizen.press(account.logOut);
  await citizen.press(signIn.logIn);
  await citizen.askToLogIn(citizen.phone);
  await citizen.enterCode();
  await citizen.press(new RegExp(reference));

  async function open() {
    await citizen.press(`${files.open}: scan.pdf`);
    const [saved] = await Promise.all([
      page.waitForEvent('download', { timeout: 0 }),
      citizen.press(files.open),
    ]);
    expect((await readFile(await saved.path())).equals(bytes)).toBe(true);
  }
  const down = await overSpoiledLink(open);
  return { bytes, up, down, again: await link.measure(open, /attachments/) };
}
