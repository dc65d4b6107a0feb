import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as httpRequest } from 'node:http';

import { expect, test } from 'vitest';

import { allPages, invalid, ok, refusal } from '../../../test-utils/client';
import { rawBytes, tempFolder } from '../../../test-utils/folders';
import { DAYS } from '../../../test-utils/samples';
import { standIn } from '../../../test-utils/servers';

const trailOf = async (staff, query) =>
  (await allPages(staff, `/admin/audit?${query}`)).items.reverse();

test('a token is shown once, stored nowhere, and stops working when it is revoked', async () => {
  const DATA_DIR = tempFolder();
  const { staff } = await standIn({ DATA_DIR });
  const rana = await staff.addReviewer('police', 'Rana Aziz');
  const listed = async (query = '') => (await ok(staff.get(`/admin/reviewers${query}`))).items;
  const account = { id: rana.id, name: 'Rana Aziz', departmentId: 'police' };

  expect(await listed()).toEqual([{ ...account, createdAt: expect.any(String), revokedAt: null }]);
  for (const secret of [rana.token, 'Rana Aziz']) {
    expect(rawBytes(DATA_DIR).includes(secret)).toBe(false);
  }
  await ok(rana.get('/admin/requests'));
  for (let call = 0; call < 2; call++) await ok(staff.delete(`/admin/reviewers/${rana.id}`));

  expect(await rana.get('/admin/requests')).toMatchObject(refusal(401, 'unauthorized'));
  expect([await listed(), await listed('?revoked=true')]).toMatchObject([[], [account]]);
  expect((await staff.delete(`/admin/reviewers/${randomUUID()}`)).status).toBe(404);
  expect(await trailOf(staff, '')).toMatchObject([
    { reviewerId: null, action: 'addReviewer', detail: rana.id },
    { reviewerId: null, action: 'revokeReviewer', detail: rana.id },
  ]);
});

test('a call that began before its reviewer was revoked is refused', async () => {
  const { underReview, staff, url } = await standIn();
  const { id, request } = await underReview();
  const rana = await staff.addReviewer('police');
  const call = httpRequest(`${url}/admin/requests/${id}/status`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${rana.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  const answered = once(call, 'response');
  await once(call, 'continue');

  await ok(staff.delete(`/admin/reviewers/${rana.id}`));
  call.end(JSON.stringify({ status: 'rejected', note: 'No.' }));

  const [answer] = await answered;
  expect(answer.resume().statusCode).toBe(401);
  expect(await ok(staff.get(`/admin/requests/${id}`))).toMatchObject(request);
});

test('a blank department does not make a reviewer of every request', async () => {
  const { staff } = await standIn();
  const add = (departmentId) => staff.post('/admin/reviewers', { name: 'Rana', departmentId });

  expect(await add('')).toMatchObject(invalid({ departmentId: 'invalid' }));
  expect(await ok(add(null))).toMatchObject({ departmentId: null });
});

test('a department reaches a case only while it is assigned to it', async () => {
  const { signUp, staff } = await standIn();
  const [owner, id] = [await signUp(), randomUUID()];
  const file = await ok(owner.upload(id));
  const { refNo, fields } = await ok(owner.submit({ id, attachmentIds: [file.id] }));
  const accused = await staff.addReviewer(fields.departmentId);
  async function expectUnreachable() {
    for (const query of ['', `refNo=${refNo}`, 'departmentId=police', 'status=submitted']) {
      expect((await ok(accused.get(`/admin/requests?${query}`))).items).toEqual([]);
    }
    for (const answer of await Promise.all([
      accused.get(`/admin/requests/${id}`),
      accused.get(`/admin/attachments/${file.id}`),
      accused.assign(id, fields.departmentId),
      accused.move(id, 'rejected'),
      accused.say(id, 'Withdraw it.'),
      accused.upload(id),
      accused.hold(id, true),
    ])) {
      expect(answer).toMatchObject(refusal(404, 'notFound'));
    }
  }

  await expectUnreachable();
  await ok(staff.assign(id, fields.departmentId));
  await ok(accused.get(`/admin/attachments/${file.id}`));
  await ok(staff.assign(id, 'police'));
  await expectUnreachable();
  expect(await accused.get('/admin/texts')).toMatchObject(refusal(403, 'forbidden'));
});

test('the trail has no refused change, pages in order, and outlives an erasure', async () => {
  const { underReview, staff, deleteAccount } = await standIn();
  const [{ owner, id }, other] = [await underReview(), await underReview()];
  const rana = await staff.addReviewer();
  await ok(rana.get(`/admin/requests/${other.id}`));
  expect((await rana.move(id, 'closed')).status).toBe(409);
  const sent = await Promise.all(Array.from({ length: 60 }, () => ok(rana.say(id, 'Her son'))));

  await deleteAccount(owner);
  await staff.wait(7 * DAYS);

  expect((await staff.get(`/admin/requests/${id}`)).status).toBe(404);
  const entry = { id: expect.any(String), at: expect.any(String), requestId: id };
  expect(await trailOf(staff, `requestId=${id}&reviewerId=${rana.id}`)).toEqual(
    sent
      .sort((a, b) => a.sentAt.localeCompare(b.sentAt))
      .map(({ id: detail }) => ({ ...entry, reviewerId: rana.id, action: 'sendMessage', detail }))
  );
  expect(await trailOf(staff, `requestId=${id}`)).toHaveLength(61);
  expect(await trailOf(staff, `reviewerId=${rana.id}`)).toHaveLength(61);
});

test('an unknown field or filter is refused by name', async () => {
  const { underReview, staff } = await standIn();
  const { id, request } = await underReview();

  for (const [name, answer] of Object.entries({
    refno: await staff.get('/admin/requests?refno=R-2027-000001'),
    full: await staff.get(`/admin/requests/${id}?full=1`),
    action: await staff.get('/admin/audit?action=assign'),
    verbose: await staff.get('/admin/health?verbose=1'),
    days: await staff.post('/admin/clock', { advanceSeconds: 1, days: 2 }),
    note: await staff.assign(id, 'traffic', { note: 'Urgent' }),
    attachments: await staff.move(id, 'resolved', 'Granted', { attachments: [] }),
    toString: await staff.say(id, 'Hello', { toString: 'x' }),
    title: await staff.upload(id, { title: 'Letter' }),
    department: await staff.post('/admin/reviewers', { name: 'Rana', department: 'police' }),
  })) {
    expect(answer).toMatchObject(invalid({ [name]: 'invalid' }));
  }
  expect((await staff.say(id, '', { text: 'Hello' })).body.fields).toEqual({
    body: 'required',
    text: 'invalid',
  });
  expect((await staff.upload(id, { fileName: '', name: 'a.pdf' })).body.fields).toEqual({
    fileName: 'required',
    name: 'invalid',
  });
  expect(await ok(staff.get(`/admin/requests/${id}`))).toMatchObject(request);
});

test('a repeated client id changes nothing, nor does assigning the same department', async () => {
  const { underReview, staff } = await standIn();
  const [{ owner, id }, other] = [await underReview(), await underReview()];
  const [same, moved, asked, said] = [1, 2, 3, 4].map(() => ({ id: randomUUID() }));
  const calls = [
    () => staff.assign(id, 'police', same),
    () => staff.assign(id, 'traffic', moved),
    () => staff.move(id, 'needsInfo', 'Which office?', asked),
    () => staff.say(id, 'Hello', said),
  ];
  const statuses = [];
  for (const call of calls) {
    statuses.push((await Promise.all([call(), call()])).map(({ status }) => status).sort());
  }
  await (await owner.connect()).say(id, 'The central one');
  const before = await ok(staff.assign(id, 'prisons'));

  for (const call of [...calls, () => staff.assign(id, 'prisons'), () => staff.say(id, '', said)]) {
    expect((await call()).status).toBe(200);
  }

  expect(statuses.flat()).toEqual([...Array(7).fill(200), 201]);
  expect(before).toMatchObject({ events: { length: 6 }, unreadCount: 5 });
  expect(await ok(owner.get(`/requests/${id}`))).toEqual(before);
  expect(await staff.say(other.id, 'Hello', said)).toMatchObject(refusal(404, 'notFound'));
});

test('a client id that another route has seen is no repeat', async () => {
  const { underReview, staff } = await standIn();
  const { id } = await underReview();
  const shared = { id: randomUUID() };

  for (let round = 0; round < 2; round++) {
    await ok(staff.assign(id, 'traffic', shared));
    await ok(staff.move(id, 'resolved', 'Granted.', shared));
    await ok(staff.say(id, 'Hello', shared));
  }

  expect(await ok(staff.get(`/admin/requests/${id}`))).toMatchObject({
    status: 'resolved',
    events: { length: 4 },
    messages: { length: 1 },
  });
});
