import { test as base, expect } from '@playwright/test';

import { Citizen } from './citizen';
import { openLink, type Link } from './link';
import { Reviewer } from './reviewer';
import { startStandIn, type StandIn } from './standIn';

export { expect };

export const test = base.extend<{ citizen: Citizen; reviewer: Reviewer }, { standIn: StandIn }>({
  standIn: [
    // Playwright reads a fixture's needs from this pattern, so it must be there even when empty.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const standIn = await startStandIn();
      await provide(standIn);
      await standIn.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ standIn }, provide) => provide(standIn.url),

  reviewer: ({ request }, provide) => provide(new Reviewer(request)),

  /** Every test also fails on an uncaught error, or on a request to any other host. */
  async citizen({ page, baseURL }, provide) {
    const faults: string[] = [];
    const watch = (address: string) => {
      const { host } = new URL(address);
      if (host && host !== new URL(baseURL!).host) faults.push(`A request to ${address}`);
    };
    page.on('request', (request) => watch(request.url()));
    page.on('websocket', (socket) => watch(socket.url()));
    page.on('pageerror', (error) => faults.push(error.message));
    await provide(new Citizen(page));
    expect(faults).toEqual([]);
  },
});

/** The same, with the app reaching the stand-in through `link`. */
export const testOverLink = test.extend<{ link: Link }>({
  async link({ standIn }, provide) {
    const link = await openLink(standIn.url);
    await provide(link);
    link.close();
  },
  baseURL: ({ link }, provide) => provide(link.url),
});
