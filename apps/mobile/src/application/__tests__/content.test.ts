import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { defaultContent } from '@complaints/contracts';

import { phone, withStandIn } from '../../test-utils';
import { eventually, withRunningApp } from '../../test-utils/runningApp';

const customs = { id: 'customs', nameAr: 'الجمارك', nameEn: 'Customs' };

const CONTENT_DIR = mkdtempSync(join(tmpdir(), 'content-'));
writeFileSync(join(CONTENT_DIR, 'departments.json'), JSON.stringify([customs]));
afterAll(() => rmSync(CONTENT_DIR, { recursive: true }));

withStandIn({ CONTENT_DIR });
const app = withRunningApp();

/** Gives a list that gains each content call's path and status. */
function watchCalls() {
  const calls = [];
  const phoneFetch = globalThis.fetch;
  globalThis.fetch = async (url, options) => {
    const response = await phoneFetch(url, options);
    const name = url.split('/').at(-1);
    if (name in defaultContent) calls.push(`${name} ${response.status}`);
    return response;
  };
  return calls;
}

test('content that the app was built with is never downloaded, nor asked for while fresh', async () => {
  const calls = watchCalls();
  await app.open();
  expect(calls).toEqual([]);
  await Promise.all([app.refreshIfStale('faq'), app.refreshIfStale('faq')]);
  await app.refreshIfStale('faq');
  expect(calls).toEqual(['faq 304']);
  expect(app.useContent.getState().faq).toEqual(defaultContent.faq);
});

test("an authority's own content is downloaded once, and is there offline after a restart", async () => {
  const calls = watchCalls();
  await app.open();
  await app.refreshIfStale('departments');

  phone.goOffline();
  await app.restart();
  await app.refreshIfStale('departments');
  await eventually(() => expect(app.useContent.getState().departments).toEqual([customs]));

  phone.goOnline();
  await app.refreshIfStale('departments');
  expect(calls).toEqual(['departments 200', 'departments 304']);
});

test('departments are asked for only when a request names a new one', async () => {
  const calls = watchCalls();
  await app.open();
  await app.learnDepartments([null, defaultContent.departments[0].id]);
  expect(calls).toEqual([]);
  await app.learnDepartments(['customs', 'abolished']);
  await app.learnDepartments(['customs', 'abolished']);
  expect(calls).toEqual(['departments 200']);
});
