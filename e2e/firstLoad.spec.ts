import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';

import { expect, test } from './support/test';

test('a launch screen shows before any script has arrived, and then gives way', async ({
  page,
}) => {
  let letThrough = () => {};
  const held = new Promise<void>((resolve) => (letThrough = resolve));
  await page.route('**/*.js', (route) => held.then(() => route.continue()));

  await page.goto('/', { waitUntil: 'commit' });
  const mark = page.locator('#launch img');
  await mark.evaluate((image: HTMLImageElement) => image.decode());
  await expect(mark).toBeInViewport();

  letThrough();
  await expect(page.getByRole('button', { name: 'English' })).toBeVisible();
  await expect(mark).toHaveCount(0);
});

test('the first load takes at most 1.5 MB on the wire', async ({ page, standIn }) => {
  let bytes = 0;
  const proxy = createServer((browser) => {
    const server = connect(Number(new URL(standIn.url).port), '127.0.0.1');
    pipeline(browser, server, browser, () => {});
    for (const side of [browser, server]) side.on('data', (chunk) => (bytes += chunk.length));
  });
  await once(proxy.listen(0, '127.0.0.1').unref(), 'listening');

  await page.goto(`http://127.0.0.1:${(proxy.address() as AddressInfo).port}`);
  await expect(page.getByRole('button', { name: 'English' })).toBeVisible();
  await page.waitForLoadState('networkidle');
  proxy.close();

  test.info().annotations.push({ type: 'bytes', description: String(bytes) });
  expect(bytes).toBeLessThanOrEqual(1_500_000);
});
