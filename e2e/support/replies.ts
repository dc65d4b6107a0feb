import type { Page } from '@playwright/test';

/** The next such call reaches the server, and its reply never comes back. */
export async function loseReply(page: Page, path: string) {
  await page.route(`**${path}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
}

/** The next such call reaches the server, and its reply waits for `release`. */
export async function holdReply(page: Page, path: string) {
  let arrive: (deliver: () => Promise<void>) => void;
  const reached = new Promise<() => Promise<void>>((resolve) => (arrive = resolve));
  await page.route(
    `**${path}`,
    async (route) => {
      const response = await route.fetch();
      arrive(() => route.fulfill({ response }));
    },
    { times: 1 }
  );
  return { reached, release: async () => (await reached)() };
}
