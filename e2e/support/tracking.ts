import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import { expect, type BrowserContext, type Locator, type Page } from '@playwright/test';

import type { Citizen, Language } from './citizen';
import type { Reviewer } from './reviewer';
import { INQUIRY } from './seed';
import { WEB_BUILD } from './standIn';
import { tap } from './tap';

export const FEED = '**/changes*';

export const rowOf = (citizen: Citizen, reference: string) =>
  citizen.button(new RegExp(`, ${reference}, `));

export const bannerOf = (citizen: Citizen, reference: string) =>
  citizen.button(new RegExp(`^${citizen.words.files.open}: .*${reference}`));

export const unreadOnServer = async (reviewer: Reviewer, reference: string) =>
  (await reviewer.read(reference)).unreadCount;

/** Registers, and gives a way to file as from another phone, which gives the reference. */
export async function registerToFile(citizen: Citizen, language?: Language) {
  const verified = citizen.page.waitForResponse('**/auth/otp/verify', { timeout: 0 });
  await citizen.register(language);
  const headers = { authorization: `Bearer ${(await (await verified).json()).token}` };
  return async (type: string, fields: object): Promise<string> => {
    const data = { id: randomUUID(), type, fields };
    const { refNo } = await (
      await citizen.page.request.post('/requests', { headers, data })
    ).json();
    await expect(rowOf(citizen, refNo)).toBeVisible();
    return refNo;
  };
}

/** A new citizen with an inquiry about each of these people. Gives their references. */
export async function withInquiries(citizen: Citizen, names = ['Samer Haddad']) {
  const file = await registerToFile(citizen);
  const references: string[] = [];
  for (const fullName of names) references.push(await file('detainee', { ...INQUIRY, fullName }));
  return references as [string, string];
}

export async function openChat(citizen: Citizen, reference: string) {
  await tap(rowOf(citizen, reference));
  await citizen.press(new RegExp(`^${citizen.words.tracking.openChat}`));
}

/** Keeps these calls from leaving the phone until the result is called. */
export async function holdCalls(page: Page, pattern: string) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(pattern, (route) => released.then(() => route.continue()));
  return release;
}

export async function staysInPlace(part: Locator, during: () => Promise<unknown>) {
  await (await part.elementHandle())?.waitForElementState('stable');
  const before = await part.boundingBox();
  await during();
  expect(await part.boundingBox()).toEqual(before);
}

/** A phone has the app's own files without a connection. */
export async function keepAppFilesOffline(context: BrowserContext) {
  await context.route(
    ({ pathname }) => pathname === '/' || /\.\w+$/.test(pathname),
    (route) => {
      const path = decodeURIComponent(new URL(route.request().url()).pathname);
      return route.fulfill({ path: join(WEB_BUILD, path === '/' ? 'index.html' : path) });
    }
  );
}
