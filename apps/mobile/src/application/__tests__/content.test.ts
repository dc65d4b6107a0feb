import { defaultContent } from '@complaints/contracts';

import { phone, withStandIn } from '../../test-utils';
import { contentFolder } from '../../test-utils/contentFolder';
import { intercept } from '../../test-utils/link';
import { eventually, withRunningApp } from '../../test-utils/runningApp';

const customs = { id: 'customs', nameAr: 'الجمارك', nameEn: 'Customs' };

withStandIn({ CONTENT_DIR: contentFolder({ departments: [customs] }) });
const app = withRunningApp();

/** Gives a list that gains each content call's path and status. */
function watchCalls() {
  const calls = [];
  intercept(/^GET \/(authority|departments|faq|tutorials)$/, async (send, { url }) => {
    const response = await send();
    calls.push(`${url.split('/').at(-1)} ${response.status}`);
    return response;
  });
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
