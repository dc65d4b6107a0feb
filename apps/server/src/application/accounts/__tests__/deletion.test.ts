import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import { expect, test } from 'vitest';

import { caller, newPhone, ok, PASSWORD } from '../../../test-utils/client';
import { newsReader } from '../../../test-utils/origins';
import { DAYS, forms, pdf } from '../../../test-utils/samples';
import { standIn } from '../../../test-utils/servers';

const deleted = { code: 'unauthorized', accountDeleted: true };
const merelyOver = { code: 'unauthorized' };

test("a deleted account's tokens say so for a year, and no other token ever does", async () => {
  const { url, signUp, logIn, deleteAccount, staff } = await standIn();
  const [inDrawer, neighbour] = [await signUp(), await signUp()];
  const closedApp = await newsReader(url, inDrawer);
  await staff.wait(40 * DAYS);
  expect((await inDrawer.get('/account')).body).toEqual(merelyOver);
  const inHand = await logIn(inDrawer.user.phone);

  await deleteAccount(inHand);

  for (const days of [0, 364]) {
    await staff.wait(days * DAYS);
    expect((await inHand.get('/requests')).body).toEqual(deleted);
    expect((await inDrawer.get('/account')).body).toEqual(deleted);
    expect((await closedApp.get('/news')).body).toEqual(deleted);
    await expect(inHand.connect()).rejects.toMatchObject({
      message: 'unauthorized',
      data: deleted,
    });
    expect((await neighbour.get('/account')).body).toEqual(merelyOver);
    expect((await caller(url, 'made up').get('/account')).body).toEqual(merelyOver);
  }
  await staff.wait(2 * DAYS);
  expect((await inHand.get('/account')).body).toEqual(merelyOver);
});

/** Sends a call's headers, which admit it. What it gives sends the body. */
async function admitted(url, who, [method, path, content]) {
  const body = content instanceof FormData ? new Response(content) : Response.json(content);
  const bytes = Buffer.from(await body.arrayBuffer());
  const call = request(url + path, {
    method,
    headers: {
      ...Object.fromEntries(body.headers),
      authorization: `Bearer ${who.token}`,
      'content-length': bytes.length,
      expect: '100-continue',
    },
  });
  const answer = once(call, 'response');
  await once(call, 'continue');
  await ok(who.get('/account'));
  return async () => (call.end(bytes), json((await answer)[0]));
}

test('no write lands on a deleted account, though admitted before the deletion', async () => {
  const { url, underReview, deleteAccount, staff } = await standIn();
  const { owner, id, request: before } = await underReview();
  const spare = await ok(owner.upload(id));
  const upload = new FormData();
  upload.set('id', randomUUID());
  upload.set('fileName', 'late.pdf');
  upload.set('file', new Blob([pdf()]));
  const writes = [
    ['POST', '/requests', { id: randomUUID(), type: 'detainee', fields: forms.detainee }],
    ['POST', `/requests/${id}/attachments`, upload],
    ['POST', `/requests/${id}/read`, { kind: 'status', upTo: before.updatedAt }],
    ['DELETE', `/attachments/${spare.id}`, {}],
    ['PATCH', '/account', { locale: 'ar' }],
    ['POST', '/account/news-token', {}],
    ['POST', '/account/deletion', {}],
    ['POST', '/auth/phone/change', { phone: newPhone(), password: PASSWORD }],
    ['POST', '/auth/password/change', { oldPassword: PASSWORD, newPassword: 'another horse 2' }],
  ];
  const waiting = await Promise.all(writes.map((write) => admitted(url, owner, write)));

  await deleteAccount(owner);

  expect(await Promise.all(waiting.map((finish) => finish()))).toEqual(writes.map(() => deleted));
  expect((await ok(staff.get('/admin/requests'))).items).toMatchObject([{ id, unreadCount: 1 }]);
});
